import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { ConversationPane } from './ConversationPane.tsx';

export default function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { conversationId } = route.params;
  return <ConversationPane key={conversationId} id={conversationId} />;
}
