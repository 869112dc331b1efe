import type { SubstitutionSummary } from '@ripieno/contract/substitutions/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Body } from '../../theme/primitives.ts';
import { EventFact } from '../events/EventFact.tsx';
import { EventDates } from './EventDates.tsx';

export function SummaryFacts({ summary }: { summary: SubstitutionSummary }): ReactNode {
  const { t } = useTranslation('substitutions');
  return (
    <>
      {summary.events.length > 0 && (
        <EventFact icon="clock-outline" label={t('facts.when')}>
          <EventDates summary={summary} />
        </EventFact>
      )}
      {!!summary.city && (
        <EventFact icon="map-marker-outline" label={t('facts.town')}>
          <Body>{summary.city}</Body>
        </EventFact>
      )}
      {!!summary.note && (
        <EventFact icon="text" label={t('facts.note')}>
          <Body selectable>{summary.note}</Body>
        </EventFact>
      )}
    </>
  );
}
