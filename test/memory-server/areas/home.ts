import { permits } from '@ripieno/contract/ensembles/terms';
import type { Home, HomeEnsemble } from '@ripieno/contract/schedule/home';
import { route } from '../route.ts';
import type { World } from '../world.ts';
import { membershipsOf, membersOf, summarizeEnsemble, type Membership } from './ensembles.ts';
import { describeReceived, invitationsTo, openInvitations } from './invitations.ts';
import { countUnreadMessages } from './messages.ts';
import { notificationsOf } from './notifications.ts';
import { events, maySee, projects, soonestFirst, summarizeEvent } from './schedule.ts';

function nextSteps(world: World, { ensemble, permission }: Membership) {
  const steps: HomeEnsemble['nextSteps'] = [];
  if (!permits(permission, 'organizer')) return steps;
  const isOurs = (row: { ensembleId: string }) => row.ensembleId === ensemble.id;
  if (!projects(world).some(isOurs)) steps.push('project');
  if (!events(world).some(isOurs)) steps.push('events');
  const isAlone = membersOf(world, ensemble.id).length === 1;
  const hasInvited = openInvitations(world).some(invitation => invitation.ensemble === ensemble);
  if (permission === 'admin' && isAlone && !hasInvited) steps.push('invite');
  return steps;
}

const comingEvents = (world: World, member: Membership) =>
  events(world)
    .filter(event => maySee(event, member) && Date.parse(event.endsAt) > world.now())
    .map(event => summarizeEvent(world, event, member));

export const homeRoutes = [
  route('GET /home', null, ({ world, user }): Home => {
    const places = membershipsOf(world, user);
    return {
      ensembles: places.map(member => ({
        ...summarizeEnsemble(member),
        nextSteps: nextSteps(world, member),
        requestCount: 0,
      })),
      ownRequests: [],
      events: places.flatMap(member => comingEvents(world, member)).sort(soonestFirst),
      unreadNotifications: notificationsOf(world, user.id).filter(({ isRead }) => !isRead).length,
      unreadMessages: countUnreadMessages(world, user),
      unreadConversations: 0,
      invitations: user.emailConfirmed
        ? invitationsTo(world, user.email).map(describeReceived)
        : [],
    };
  }),
];
