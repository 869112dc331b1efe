import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { PostEditor } from './PostEditor.tsx';
import { PostLoader } from './PostLoader.tsx';

export default function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactNode {
  return (
    <PostLoader postId={route.params.postId}>
      {post => <PostEditor post={post} authorId={post.authorId} />}
    </PostLoader>
  );
}
