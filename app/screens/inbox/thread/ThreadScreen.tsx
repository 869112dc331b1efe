import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/route-table.ts';
import { useGoBack } from '../../../widgets/use-go-back.ts';
import { ThreadPane } from './ThreadPane.tsx';

export default function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { messageId } = route.params;
  return <ThreadPane key={messageId} id={messageId} onDeleted={useGoBack()} />;
}
