import { randomUUID } from 'node:crypto';
import { Signer } from '../../../server/src/platform/tokens.ts';
import { EVERYONE, SIGNED_IN, type Expectations } from '../world.ts';

async function mailedLink({ server, member }) {
  const claims = { userId: member.id, category: 'attendance' };
  return {
    params: { token: await server.app.get(Signer).sign('unsubscribe', claims, new Date('2028')) },
  };
}

export default {
  'GET /me/notifications': { allowed: SIGNED_IN },
  'GET /me/notifications/{id}/alert': {
    allowed: SIGNED_IN,
    call: () => ({ params: { id: randomUUID() } }),
  },
  'POST /me/notifications/read': { allowed: SIGNED_IN, call: () => ({ body: { upTo: 1 } }) },
  'GET /me/notification-settings': { allowed: SIGNED_IN },
  'PATCH /me/notification-settings': {
    allowed: SIGNED_IN,
    call: () => ({ body: { category: 'messages', push: false } }),
  },
  'GET /unsubscribe/{token}': { allowed: EVERYONE, call: mailedLink },
  'POST /unsubscribe/{token}': { allowed: EVERYONE, call: mailedLink },
  'POST /unsubscribe/{token}/undo': { allowed: EVERYONE, call: mailedLink },
} satisfies Expectations;
