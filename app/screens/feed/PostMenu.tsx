import { useNavigation } from '@react-navigation/native';
import type { FeedPost } from '@ripieno/contract/social/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletePost } from '../../model/posts.ts';
import { Button } from '../../widgets/Button.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { Menu, type MenuItem } from '../../widgets/Menu.tsx';
import { useSafetyActions } from '../../widgets/reports/use-safety-actions.tsx';

export function PostMenu({ post }: { post: FeedPost }): ReactNode {
  const { t } = useTranslation(['social', 'comments']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deletePost = useDeletePost();
  const safety = useSafetyActions({
    subjectType: 'post',
    subjectId: post.id,
    authorId: post.authorType === 'user' ? post.authorId : null,
    authorName: post.authorName,
  });

  async function confirmDelete(): Promise<void> {
    const question = {
      title: t('post.deleteQuestion'),
      text: t('post.deleteEffect'),
      confirmLabel: t('comments:delete'),
    };
    if (await confirm({ ...question, danger: true })) deletePost.mutate(post.id);
  }

  const manageItems: MenuItem[] = [
    {
      icon: 'pencil-outline',
      label: t('comments:edit'),
      onPress: () => navigation.navigate('EditPost', { postId: post.id }),
    },
    {
      icon: 'delete-outline',
      tone: 'danger',
      label: t('comments:delete'),
      onPress: () => void confirmDelete(),
    },
  ];
  const label = t('post.menu', { name: post.authorName });
  return (
    <>
      <Menu
        label={label}
        items={post.canManage ? manageItems : safety.items}
        trigger={openMenu => (
          <Button
            bare
            iconOnly
            icon="dots-horizontal"
            label={label}
            busy={deletePost.isPending}
            onPress={openMenu}
          />
        )}
      />
      {safety.dialog}
    </>
  );
}
