import type { SubstitutionSummary } from '@ripieno/contract/substitutions/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { Body, Detail, Stack } from '../../theme/primitives.ts';
import { useEventTimeFormatter } from '../../formatters/use-event-time-formatter.ts';

export function EventDates({
  summary: { events, timeZone },
}: {
  summary: SubstitutionSummary;
}): ReactNode {
  const { t } = useTranslation('schedule');
  const dates = useDates();
  const formatTime = useEventTimeFormatter(timeZone);
  return (
    <Stack $gap={4}>
      {events.map(event => (
        <View key={event.id}>
          <Body>{formatTime(event)}</Body>
          <Detail>
            {joinFacts(
              t(`types.${event.type}`),
              event.callAt && t('event.call', { time: dates.time(event.callAt, timeZone) }),
            )}
          </Detail>
        </View>
      ))}
    </Stack>
  );
}
