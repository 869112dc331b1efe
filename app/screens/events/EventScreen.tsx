import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { EventPane } from './EventPane.tsx';

export default function EventScreen({ route, navigation }: ScreenProps<'Event'>): ReactNode {
  return <EventPane {...route.params} onView={view => navigation.setParams({ view })} />;
}
