import { useNavigation } from '@react-navigation/native';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { PublicPage } from '@ripieno/contract/social/public-pages';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { useAdmittedUserId, useSession } from '../../contexts/session.tsx';
import { useFollow } from '../../model/follows.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { InlineSignIn } from '../accounts/InlineSignIn.tsx';
import { FollowButton } from '../follows/FollowButton.tsx';

export function PublicPageActions({
  page,
  canJoin,
}: {
  page: PublicPage;
  canJoin: boolean;
}): ReactNode {
  const { t } = useTranslation(['social', 'places']);
  const navigation = useNavigation();
  const isAnonymous = !useSession().user;
  const isSignedIn = useAdmittedUserId() !== null;
  const canPost = useEnsembleChoice().ensembles.some(
    ({ id, permission }) => id === page.id && permits(permission, 'organizer'),
  );
  const { mutate: follow } = useFollow();
  // What an anonymous visitor chose. It runs once they have signed in.
  const [deferredAction, setDeferredAction] = useState<'follow' | 'join'>();

  useEffect(() => {
    if (!isSignedIn) return;
    if (deferredAction === 'follow') follow({ type: 'ensemble', id: page.id });
    if (deferredAction === 'join') navigation.navigate('RequestToJoin', { ensembleId: page.id });
  }, [isSignedIn, deferredAction, follow, navigation, page.id]);

  function requestMembership(): void {
    if (isAnonymous) setDeferredAction('join');
    else navigation.navigate('RequestToJoin', { ensembleId: page.id });
  }

  return (
    <>
      <ButtonRow>
        {isAnonymous && (
          <Button
            filled
            icon="plus"
            label={t('follow.action')}
            onPress={() => setDeferredAction('follow')}
          />
        )}
        {isSignedIn && <FollowButton type="ensemble" id={page.id} />}
        {(isAnonymous || canJoin) && (
          <Button
            icon="account-plus-outline"
            label={t('places:nearby.askToJoin')}
            onPress={requestMembership}
          />
        )}
        {canPost && (
          <Button
            icon="pencil-outline"
            label={t('post.new')}
            onPress={() => navigation.navigate('NewPost', { authorId: page.id })}
          />
        )}
      </ButtonRow>
      {isAnonymous && deferredAction && <InlineSignIn purpose={deferredAction} />}
    </>
  );
}
