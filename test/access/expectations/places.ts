import { ok } from '../../server/client.ts';
import {
  ADMINS,
  MEMBERS,
  MUSICIANS,
  on,
  onBand,
  perWorld,
  SIGNED_IN,
  type Expectations,
} from '../world.ts';

const OFFER = { instrument: 'horn', kind: 'fill_in' };

const announcement = perWorld(({ member }) => ok(member.post('/announcements', OFFER)));

const position = perWorld(({ admin, band }) =>
  ok(admin.post(`/ensembles/${band.id}/positions`, { roleId: band.roleId('Horn 3') })),
);

const onMember = ({ member }) => ({ params: { id: member.id } });

export default {
  'GET /me/profile': { allowed: SIGNED_IN },
  'PATCH /me/profile': { allowed: SIGNED_IN, call: () => ({ body: { city: 'Lyon' } }) },
  'GET /users/{id}/profile': { allowed: MEMBERS, call: onMember },

  'GET /map': { allowed: SIGNED_IN },
  'GET /map/nearby': { allowed: SIGNED_IN },
  'GET /map/settings': { allowed: SIGNED_IN },

  'GET /me/announcements': { allowed: MUSICIANS },
  'GET /users/{id}/announcements': { allowed: MUSICIANS, call: onMember },
  'POST /announcements': { allowed: MUSICIANS, call: () => ({ body: OFFER }) },
  'PUT /announcements/{id}': { allowed: ['member'], call: on(announcement, OFFER) },
  'PATCH /announcements/{id}': { allowed: ['member'], call: on(announcement, { active: false }) },
  'POST /announcements/{id}/renew': { allowed: ['member'], call: on(announcement) },
  'DELETE /announcements/{id}': { allowed: ['member'], call: on(announcement) },

  'GET /ensembles/{id}/listing': { allowed: ADMINS, call: onBand() },
  'PUT /ensembles/{id}/listing': { allowed: ADMINS, call: onBand({ description: 'Since 1901' }) },
  'GET /ensembles/{id}/positions': { allowed: ADMINS, call: onBand() },
  'POST /ensembles/{id}/positions': {
    allowed: ADMINS,
    call: world => onBand({ roleId: world.band.roleId('Tuba') })(world),
  },
  'PATCH /positions/{id}': { allowed: ADMINS, call: on(position, { open: false }) },
  'DELETE /positions/{id}': { allowed: ADMINS, call: on(position) },
} satisfies Expectations;
