import type { Rates } from '@ripieno/contract/attendance/grid';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';

/** Returns a formatter that gives "Came 90% · Said yes 85%", without the rates that are null. */
export function useRatesFormatter(): (rates: Rates) => string {
  const { t } = useTranslation('attendance');
  return ({ presenceRate, yesRate }) =>
    joinFacts(
      presenceRate !== null && t('grid.presenceRate', { rate: presenceRate }),
      yesRate !== null && t('grid.yesRate', { rate: yesRate }),
    );
}
