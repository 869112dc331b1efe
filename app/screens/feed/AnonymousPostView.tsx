import type { FeedPost } from '@ripieno/contract/social/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useDevice } from '../../contexts/device.tsx';
import { useSentAt } from '../../formatters/use-sent-at.ts';
import { getPostPath } from '../../model/posts.ts';
import { FORM_WIDTH, RADIUS } from '../../theme/measures.ts';
import { Detail, Hairline, Padded } from '../../theme/primitives.ts';
import { getAspectRatio } from '../../widgets/files/AttachmentList.tsx';
import { LinkedText } from '../../widgets/LinkedText.tsx';

const Thumbnail = styled.Image<{ $aspectRatio: number }>`
  width: 100%;
  max-width: ${FORM_WIDTH}px;
  aspect-ratio: ${({ $aspectRatio }) => $aspectRatio};
  border-radius: ${RADIUS}px;
`;

/** A read-only post for visitors without an account. Its picture comes from an open route. */
export function AnonymousPostView({ post }: { post: FeedPost }): ReactNode {
  const { t } = useTranslation('social');
  const { serverUrl } = useDevice();
  const sentAt = useSentAt();
  return (
    <>
      <Padded role="article">
        <Detail>{sentAt.full(post.createdAt)}</Detail>
        {!!post.body && <LinkedText>{post.body}</LinkedText>}
        {post.picture && (
          <Thumbnail
            accessible
            aria-label={t('post.picture')}
            source={{ uri: `${serverUrl}${getPostPath(post.id)}/thumbnail` }}
            $aspectRatio={getAspectRatio(post.picture)}
          />
        )}
      </Padded>
      <Hairline />
    </>
  );
}
