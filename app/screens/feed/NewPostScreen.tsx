import type { ReactNode } from 'react';
import { useUser } from '../../contexts/session.tsx';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { PostEditor } from './PostEditor.tsx';

export default function NewPostScreen({ route }: ScreenProps<'NewPost'>): ReactNode {
  const user = useUser();
  return <PostEditor authorId={route.params?.authorId ?? user.id} />;
}
