import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollow, useFollows, useUnfollow, type FollowTarget } from '../../model/follows.ts';
import { Button } from '../../widgets/Button.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';

export function FollowButton({
  type,
  id,
  needsApproval,
}: FollowTarget & { needsApproval?: boolean }): ReactNode {
  const { t } = useTranslation('social');
  const confirm = useConfirm();
  const follows = useFollows();
  const follow = useFollow();
  const unfollow = useUnfollow();
  const existingFollow = follows.data?.follows.find(target => target.id === id);

  if (!existingFollow) {
    return (
      <Button
        filled
        icon="plus"
        label={t(needsApproval ? 'follow.request' : 'follow.action')}
        busy={follows.isLoading || follow.isPending}
        onPress={() => follow.mutate({ type, id })}
      />
    );
  }

  const state = existingFollow.approved ? 'approved' : 'pending';

  async function confirmUnfollow(name: string): Promise<void> {
    const question = {
      title: t(`follow.${state}.question`, { name }),
      confirmLabel: t(`follow.${state}.confirm`),
    };
    if (await confirm(question)) unfollow.mutate(id);
  }

  return (
    <Button
      icon={existingFollow.approved ? 'check' : 'clock-outline'}
      label={t(`follow.${state}.label`)}
      busy={unfollow.isPending}
      onPress={() => void confirmUnfollow(existingFollow.name ?? t('unnamedUser'))}
    />
  );
}
