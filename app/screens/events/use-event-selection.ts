import { useNavigation } from '@react-navigation/native';
import type { EventSummary } from '@ripieno/contract/schedule/events';
import { useCallback } from 'react';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { useWide } from '../../theme/use-wide.ts';

interface EventSelection {
  /** The event of the detail pane. */
  detailId: string | undefined;
  /** The highlighted row. None in a narrow window. */
  selectedId: string | undefined;
  open(eventId: string): void;
}

/** Opens an event beside the list, through the URL's `event`, or on its own screen when narrow. */
export function useEventSelection(
  events: readonly EventSummary[],
  wantedId: string | undefined,
  now: number,
): EventSelection {
  const navigation = useNavigation<ScreenProps<'Home' | 'Project'>['navigation']>();
  const wide = useWide();
  const open = useCallback(
    (eventId: string) =>
      wide ? navigation.setParams({ event: eventId }) : navigation.navigate('Event', { eventId }),
    [navigation, wide],
  );
  const selected =
    events.find(event => event.id === wantedId) ??
    events.find(event => event.state === 'scheduled' && Date.parse(event.endsAt) > now) ??
    events[events.length - 1];
  return { detailId: selected?.id, selectedId: wide ? selected?.id : undefined, open };
}
