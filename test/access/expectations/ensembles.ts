import { linksIn, newAddress } from '../../server/test-server.ts';
import {
  ADMINS,
  EVERYONE,
  MEMBERS,
  MUSICIANS,
  onBand,
  perWorld,
  SIGNED_IN,
  type Expectations,
} from '../world.ts';

const onInvitation = ({ invitation }) => ({ params: { id: invitation.id } });

const mailedLink = perWorld(async ({ server, invited }) => {
  const [mail] = await server.takeMail(invited.email);
  return { params: { token: linksIn(mail)[0].split('/').at(-1) } };
});

export default {
  'POST /ensembles': {
    allowed: MUSICIANS,
    call: () => ({ body: { name: 'New', type: 'choir', timeZone: 'UTC' } }),
  },
  'GET /ensembles': { allowed: SIGNED_IN },
  'GET /ensembles/{id}': { allowed: MEMBERS, call: onBand() },
  'GET /ensembles/{id}/members': { allowed: MEMBERS, call: onBand() },
  'GET /ensembles/{id}/invitations': { allowed: ADMINS, call: onBand() },
  'POST /ensembles/{id}/invitations': { allowed: ADMINS, call: onBand({ email: newAddress() }) },
  'GET /invitation-links/{token}': { allowed: EVERYONE, call: mailedLink },
  'POST /invitations/{id}/accept': { allowed: ['invited'], call: onInvitation },
  'POST /invitations/{id}/decline': { allowed: ['invited'], call: onInvitation },
} satisfies Expectations;
