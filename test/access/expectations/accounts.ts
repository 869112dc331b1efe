import { newAddress, PASSWORD } from '../../server/test-server.ts';
import { EVERYONE, SIGNED_IN, type Expectations } from '../world.ts';

const withRefreshToken = ({ member }) => ({ body: { refreshToken: member.session.refreshToken } });
const guessedCode = ({ member }) => ({ body: { email: member.email, code: '123456' } });
const withSuccessor = ({ band, member }) => ({
  body: { successors: { [band.id]: member.membershipId } },
});

export default {
  'GET /health': { allowed: EVERYONE },
  'GET /.well-known/assetlinks.json': { allowed: EVERYONE },
  'GET /.well-known/apple-app-site-association': { allowed: EVERYONE },
  'GET /openapi.json': { allowed: EVERYONE },
  'GET /auth/signup-policy': { allowed: EVERYONE },
  'POST /auth/signup': {
    allowed: EVERYONE,
    call: () => ({
      body: { email: newAddress(), password: PASSWORD, name: 'New', kind: 'musician' },
    }),
  },
  'POST /auth/login': {
    allowed: EVERYONE,
    call: ({ member }) => ({ body: { email: member.email, password: PASSWORD } }),
  },
  'POST /auth/refresh': { allowed: EVERYONE, call: withRefreshToken },
  'POST /auth/logout': { allowed: EVERYONE, call: withRefreshToken },
  'POST /auth/confirm': { allowed: ['unproven', ...SIGNED_IN], call: typedCode },
  'POST /auth/confirm/resend': { allowed: ['unproven', ...SIGNED_IN] },
  'POST /auth/reset/request': {
    allowed: EVERYONE,
    call: async ({ server }) => ({ body: { email: (await server.person()).email } }),
  },
  'POST /auth/reset': {
    allowed: EVERYONE,
    call: ({ member }) => ({ body: { email: member.email, password: PASSWORD, code: '123456' } }),
    gets: '400 wrong_code',
  },
  'GET /me': { allowed: ['unproven', ...SIGNED_IN] },
  'POST /auth/code/request': { allowed: EVERYONE, call: () => ({ body: { email: newAddress() } }) },
  'POST /auth/code': { allowed: EVERYONE, call: guessedCode, gets: '400 wrong_code' },
  'POST /auth/reactivate': {
    allowed: EVERYONE,
    call: ({ member }) => ({ body: { ticket: member.session.accessToken } }),
    gets: '401 not_signed_in',
  },
  'PATCH /me': { allowed: SIGNED_IN, call: () => ({ body: { name: 'Renamed' } }) },
  'PUT /me/password': {
    allowed: SIGNED_IN,
    call: () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } }),
  },
  'POST /me/email/request': {
    allowed: SIGNED_IN,
    call: () => ({ body: { currentPassword: PASSWORD, email: newAddress() } }),
  },
  'PUT /me/email': { allowed: SIGNED_IN, call: guessedCode, gets: '400 wrong_code' },
  'DELETE /me/sessions': { allowed: SIGNED_IN },
  'GET /me/export': { allowed: SIGNED_IN },
  'GET /me/handovers': { allowed: SIGNED_IN },
  'POST /me/suspend': { allowed: SIGNED_IN, call: withSuccessor },
  'POST /me/delete': { allowed: SIGNED_IN, call: withSuccessor },
  'PUT /me/device-token': { allowed: SIGNED_IN, call: () => ({ body: { token: 'a device' } }) },
  'DELETE /me/device-token': { allowed: SIGNED_IN },
} satisfies Expectations;

async function typedCode({ server }, caller) {
  if (!caller.session) return {};
  await caller.post('/auth/confirm/resend');
  const [mail] = (await server.takeMail(caller.email)).filter(({ subject }) =>
    /^\d{6}/.test(subject),
  );
  return { body: { code: mail?.subject.slice(0, 6) ?? '000000' } };
}
