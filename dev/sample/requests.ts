import { DAY } from '@ripieno/contract/durations';
import { randomToken } from '../../server/src/platform/tokens.ts';
import { saveJoinToken } from '../../server/src/requests/join-links.queries.ts';
import { saveRequest } from '../../server/src/requests/requests.queries.ts';
import { roleId, WIND_BAND } from './ensembles.ts';
import { PLAYERS } from './people.ts';
import { NETWORK_MUSICIANS } from './places.ts';
import { insertRows, type Sample } from './sample.ts';

const REQUESTS = [
  {
    userId: NETWORK_MUSICIANS[2],
    role: 'Oboe 2',
    note: 'I moved here this summer and miss playing in a band. May I come to a rehearsal?',
  },
  { userId: PLAYERS.at(-1), role: 'Clarinet 3', note: '' },
];

/** What waits for the wind band's admin: two requests, and two invitations that went wrong. */
export async function seedRequests({ tx }: Sample): Promise<void> {
  const inDays = (days: number): Date => new Date(Date.now() + days * DAY);
  await saveJoinToken(tx, WIND_BAND, randomToken());
  for (const [index, { userId = '', role, note }] of REQUESTS.entries())
    await saveRequest(
      tx,
      userId,
      WIND_BAND,
      { note, roleId: await roleId(tx, WIND_BAND, role) },
      inDays(index - 3),
    );
  const invitation = { ensemble_id: WIND_BAND, role_id: await roleId(tx, WIND_BAND, 'Bassoon 2') };
  await insertRows(tx, 'invitations', [
    {
      ...invitation,
      name: 'Paul Pizzicato',
      email: 'paul@example.invalid',
      mail_failed: true,
      expires_at: inDays(9),
    },
    {
      ...invitation,
      name: 'Rita Ritardando',
      email: 'rita@example.org',
      mail_failed: false,
      expires_at: inDays(-2),
    },
  ]);
}
