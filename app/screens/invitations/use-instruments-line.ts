import { instrumentName } from '@ripieno/contract/instruments/names';
import { pickLanguage } from '@ripieno/contract/languages';
import type { ProfileInstrument } from '@ripieno/contract/places/profiles';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';

/** "Horn, 12 years · Piano". */
export function useInstrumentsLine(): (instruments: readonly ProfileInstrument[]) => string {
  const { t, i18n } = useTranslation('ensembles');
  return instruments =>
    joinFacts(
      ...instruments.map(({ instrument, years }) => {
        const name = instrumentName(instrument, pickLanguage([i18n.language]));
        return years ? t('requests.years', { name, count: years }) : name;
      }),
    );
}
