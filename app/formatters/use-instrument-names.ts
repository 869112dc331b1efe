import { familyName, instrumentName } from '@ripieno/contract/instruments/names';
import { familyOf, type Instrument } from '@ripieno/contract/instruments/terms';
import { pickLanguage } from '@ripieno/contract/languages';
import type { ProfileInstrument } from '@ripieno/contract/places/profiles';
import { useTranslation } from 'react-i18next';
import { joinFacts } from './facts.ts';

interface InstrumentNames {
  name(instrument: Instrument): string;
  family(instrument: Instrument): string;
  /** Such as "12 years · Advanced". */
  skill(played: ProfileInstrument): string;
}

export function useInstrumentNames(): InstrumentNames {
  const { t, i18n } = useTranslation('places');
  const language = pickLanguage([i18n.language]);
  return {
    name: instrument => instrumentName(instrument, language),
    family: instrument => familyName(familyOf(instrument), language),
    skill: ({ years, level }) =>
      joinFacts(
        typeof years === 'number' && t('profile.years', { count: years }),
        level && t(`levels.${level}`),
      ),
  };
}
