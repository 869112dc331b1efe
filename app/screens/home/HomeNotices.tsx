import type { Home } from '@ripieno/contract/schedule/home';
import { memo, type ReactNode } from 'react';
import { ConfirmBanner } from '../accounts/ConfirmBanner.tsx';
import { ReceivedInvitations } from '../invitations/ReceivedInvitations.tsx';
import { OwnRequests } from '../requests/OwnRequests.tsx';
import { HomeSubstitutions } from '../substitutions/HomeSubstitutions.tsx';

/** What waits for the user, above their events. */
export const HomeNotices = memo(function HomeNotices({
  invitations,
  ownRequests,
}: Pick<Home, 'invitations' | 'ownRequests'>): ReactNode {
  return (
    <>
      <ConfirmBanner />
      <ReceivedInvitations invitations={invitations} />
      <HomeSubstitutions />
      <OwnRequests requests={ownRequests} />
    </>
  );
});
