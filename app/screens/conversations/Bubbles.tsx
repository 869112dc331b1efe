import type { Comment } from '@ripieno/contract/comments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useUser } from '../../contexts/session.tsx';
import { joinFacts } from '../../formatters/facts.ts';
import { usePersonName } from '../../formatters/use-person-name.ts';
import { useSentAt } from '../../formatters/use-sent-at.ts';
import { RADIUS } from '../../theme/measures.ts';
import { Caption, Inline, Padded, Small, Stack } from '../../theme/primitives.ts';
import { CommentMenu, type CommentActions } from '../../widgets/comments/CommentMenu.tsx';
import { LinkedText } from '../../widgets/LinkedText.tsx';

const Line = styled(Inline)<{ $own: boolean }>`
  flex-direction: ${({ $own }) => ($own ? 'row-reverse' : 'row')};
`;

const Bubble = styled.View<{ $own: boolean }>`
  flex-shrink: 1;
  max-width: 480px;
  padding: 6px 10px;
  border-width: 1px;
  border-radius: ${RADIUS}px;
  border-color: ${({ theme, $own }) => ($own ? theme.accent : theme.panel)};
  background-color: ${({ theme, $own }) => ($own ? theme.ground : theme.panel)};
`;

const Day = styled(Caption)`
  padding-top: 8px;
`;

/** Private messages, oldest first: the user's own on the right, under a heading for each day. */
export function Bubbles({
  messages,
  ...actions
}: CommentActions & { messages: readonly Comment[] }): ReactNode {
  const { t } = useTranslation('comments');
  const user = useUser();
  const personName = usePersonName();
  const sentAt = useSentAt();
  const days = messages.map(message => sentAt.day(message.createdAt));
  return (
    <Padded role="log">
      {messages.map((message, index) => {
        const isOwn = message.authorId === user.id;
        return (
          <Stack key={message.id}>
            {days[index] !== days[index - 1] && <Day $center>{days[index]}</Day>}
            <Line $top $gap={0} $own={isOwn}>
              <Bubble role="group" aria-label={personName(message.authorName)} $own={isOwn}>
                <LinkedText>{message.body}</LinkedText>
                <Small>
                  {joinFacts(sentAt.time(message.createdAt), message.editedAt && t('edited'))}
                </Small>
              </Bubble>
              <CommentMenu comment={message} {...actions} />
            </Line>
          </Stack>
        );
      })}
    </Padded>
  );
}
