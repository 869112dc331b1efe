import type { Home } from '@ripieno/contract/schedule/home';
import type { ReactNode } from 'react';
import { ConfirmBanner } from '../accounts/ConfirmBanner.tsx';
import { ReceivedInvitations } from '../invitations/ReceivedInvitations.tsx';
import { OwnRequests } from '../requests/OwnRequests.tsx';
import { HomeSubstitutions } from '../substitutions/HomeSubstitutions.tsx';

/** What waits for the user, above their events. */
export function HomeNotices({ home }: { home: Home }): ReactNode {
  return (
    <>
      <ConfirmBanner />
      <ReceivedInvitations invitations={home.invitations} />
      <HomeSubstitutions />
      <OwnRequests requests={home.ownRequests} />
    </>
  );
}
