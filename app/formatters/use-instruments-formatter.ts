import type { ProfileInstrument } from '@ripieno/contract/places/profiles';
import { useTranslation } from 'react-i18next';
import { joinFacts } from './facts.ts';
import { useInstrumentNames } from './use-instrument-names.ts';

/** Returns a formatter that gives "Horn, 12 years · Piano". */
export function useInstrumentsFormatter(): (instruments: readonly ProfileInstrument[]) => string {
  const { t } = useTranslation('ensembles');
  const instrumentNames = useInstrumentNames();
  return instruments =>
    joinFacts(
      ...instruments.map(({ instrument, years }) => {
        const name = instrumentNames.name(instrument);
        return years ? t('requests.years', { name, count: years }) : name;
      }),
    );
}
