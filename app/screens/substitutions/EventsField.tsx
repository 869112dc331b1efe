import type { EventSummary } from '@ripieno/contract/schedule/events';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { eventName } from '../../formatters/event-name.ts';
import { Detail } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { FieldFrame } from '../../widgets/fields/FieldFrame.tsx';
import { CheckboxRow } from './CheckboxRow.tsx';
import { useCheckboxField } from './use-checkbox-field.ts';
import { useEventTimeFormatter } from '../../formatters/use-event-time-formatter.ts';

interface EventsFieldProps {
  events: readonly EventSummary[];
  /** The events that are listed before the user expands the list. */
  suggestedIds: readonly string[];
  timeZone: string;
}

export function EventsField({ events, suggestedIds, timeZone }: EventsFieldProps): ReactNode {
  const { t } = useTranslation('substitutions');
  const { t: translateSchedule } = useTranslation('schedule');
  const formatTime = useEventTimeFormatter(timeZone);
  const { error, getCheckboxProps } = useCheckboxField(
    'eventIds',
    events.map(event => event.id),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const isAlwaysVisible = ({ id }: EventSummary): boolean =>
    suggestedIds.includes(id) || getCheckboxProps(id).checked;
  const visibleEvents = isExpanded ? events : events.filter(isAlwaysVisible);
  const firstOtherEvent = events.find(event => !isAlwaysVisible(event));
  const firstOtherRow = useRef<View>(null);

  // Expanding unmounts the button that has the keyboard focus.
  useEffect(() => {
    if (isExpanded) firstOtherRow.current?.focus();
  }, [isExpanded]);

  return (
    <FieldFrame label={t('find.events')} error={error}>
      <View role="group" aria-label={t('find.events')}>
        {visibleEvents.map(event => (
          <CheckboxRow
            key={event.id}
            ref={event === firstOtherEvent ? firstOtherRow : undefined}
            title={eventName(event, translateSchedule)}
            {...getCheckboxProps(event.id)}
          >
            <Detail>{formatTime(event)}</Detail>
          </CheckboxRow>
        ))}
      </View>
      {visibleEvents.length < events.length && (
        <Button bare icon="plus" label={t('find.moreEvents')} onPress={() => setIsExpanded(true)} />
      )}
    </FieldFrame>
  );
}
