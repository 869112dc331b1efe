import type { FeedPost } from '@ripieno/contract/social/posts';
import { REACTION_KINDS, type ReactionKind } from '@ripieno/contract/social/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetReaction } from '../../model/posts.ts';
import { Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import type { IconName } from '../../widgets/Icon.tsx';

const ICONS: Record<ReactionKind, IconName> = {
  like: 'thumb-up-outline',
  love: 'heart-outline',
  applause: 'hand-clap',
};

export function ReactionButtons({ post }: { post: FeedPost }): ReactNode {
  const { t } = useTranslation('social');
  const { mutate, isPending, variables } = useSetReaction(post.id);
  // Optimistic: a pending choice is displayed before the server confirms it.
  const selectedKind = isPending ? variables : post.ownReaction;
  return (
    <Inline>
      {REACTION_KINDS.map(kind => {
        const isSelected = kind === selectedKind;
        const otherUsersCount = post.reactionCounts[kind] - Number(kind === post.ownReaction);
        const total = otherUsersCount + Number(isSelected);
        return (
          <Button
            key={kind}
            quiet
            chosen={isSelected}
            icon={ICONS[kind]}
            iconOnly={total === 0}
            label={t('total', { total })}
            spokenLabel={t(`reactions.${kind}`, { total })}
            onPress={() => mutate(isSelected ? null : kind)}
          />
        );
      })}
    </Inline>
  );
}
