import type { Comment, CommentPage } from '@ripieno/contract/comments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { joinFacts } from '../../formatters/facts.ts';
import { usePersonName } from '../../formatters/use-person-name.ts';
import { useSentAt } from '../../formatters/use-sent-at.ts';
import type { Pages } from '../../model/pages.ts';
import { GUTTER } from '../../theme/measures.ts';
import { Body, Detail, Grow, Inline, Padded, Strong } from '../../theme/primitives.ts';
import { LinkedText } from '../LinkedText.tsx';
import { MoreButton } from '../MoreButton.tsx';
import { QueryView } from '../QueryView.tsx';
import { CommentMenu, type CommentActions } from './CommentMenu.tsx';

const Line = styled(Inline)`
  padding: 0px 4px 0px ${GUTTER}px;
`;

const Words = styled(Grow)`
  padding: 10px 0px;
`;

const Byline = styled(Inline)`
  align-items: baseline;
  row-gap: 0px;
`;

/** The loaded comments, oldest first, below a button for earlier ones. It does not scroll by itself. */
export function CommentList({
  query,
  ...actions
}: CommentActions & { query: Pages<CommentPage> }): ReactNode {
  const { t } = useTranslation('comments');
  return (
    <>
      <MoreButton pages={query} label={t('earlier')} />
      <QueryView query={query}>
        {({ pages }) => (
          <CommentRows comments={pages.flatMap(page => page.comments).reverse()} {...actions} />
        )}
      </QueryView>
    </>
  );
}

function CommentRows({
  comments,
  ...actions
}: CommentActions & { comments: readonly Comment[] }): ReactNode {
  const { t } = useTranslation('comments');
  const personName = usePersonName();
  const sentAt = useSentAt();
  if (comments.length === 0) {
    return (
      <Padded>
        <Body $tone="muted">{t('none')}</Body>
      </Padded>
    );
  }
  return (
    <View role="list" aria-label={t('title')}>
      {comments.map(comment => (
        <Line key={comment.id} role="listitem" $top $gap={0}>
          <Words>
            <Byline $wrap>
              <Strong>{personName(comment.authorName)}</Strong>
              <Detail>
                {joinFacts(sentAt.full(comment.createdAt), comment.editedAt && t('edited'))}
              </Detail>
            </Byline>
            <LinkedText>{comment.body}</LinkedText>
          </Words>
          <CommentMenu comment={comment} {...actions} />
        </Line>
      ))}
    </View>
  );
}
