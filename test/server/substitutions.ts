import { ok, type Client } from './client.ts';
import { bandWithMusic } from './music.ts';
import { announce, LYON } from './places.ts';
import type { TestServer } from './test-server.ts';

/** One week after `REHEARSAL`. */
export const NEXT_WEEK = {
  startsAt: '2027-03-09T18:30:00.000Z',
  endsAt: '2027-03-09T20:45:00.000Z',
};

/** A musician in no ensemble, with a fill-in announcement for horn in Lyon unless overridden. */
export async function createOutsider(server: TestServer, name = 'Olive Outsider', fields = {}) {
  const outsider = await server.person({ name });
  return Object.assign(outsider, { announcement: await announce(outsider, fields) });
}

/** A band in Lyon whose only Horn 3 player has answered no to `event`. */
export async function createVacancy(server: TestServer) {
  const band = await bandWithMusic(server, { city: 'Lyon' });
  await ok(band.admin.put(`/ensembles/${band.id}/listing`, { description: '', ...LYON }));
  const [event] = await band.plan();
  const absentPlayer = await band.join({ name: 'Abe Absent', role: 'Horn 3' });
  await ok(absentPlayer.post(`/events/${event.id}/rsvp`, { answer: 'no' }));

  const askPlayers = (candidates: Client[], { caller = band.admin, ...fields } = {}) =>
    caller.post('/substitutions', {
      roleId: band.roleId('Horn 3'),
      eventIds: [event.id],
      userIds: candidates.map(candidate => candidate.id),
      ...fields,
    });

  /** Asks `candidate`, who accepts. */
  async function fillVacancy(candidate: Client, fields = {}) {
    const substitution = await ok(askPlayers([candidate], fields));
    return { substitution, offer: await ok(answerOpenOffer(candidate, 'accept')) };
  }

  return { ...band, event, absentPlayer, askPlayers, fillVacancy };
}

export const listOffers = async (candidate: Client) =>
  (await ok(candidate.get('/me/substitutions'))).offers;

export const answerOffer = (candidate: Client, offer, action: string, body = {}) =>
  candidate.post(`/substitution-offers/${offer.id}/${action}`, body);

export const answerOpenOffer = async (candidate: Client, action: string) =>
  answerOffer(
    candidate,
    (await listOffers(candidate)).find(offer => offer.state === 'open'),
    action,
  );

export const takeSubjects = async (server: TestServer, recipient: Client) =>
  (await server.takeMail(recipient.email)).map(mail => mail.subject);

export async function runExpiryAt(server: TestServer, instant: string) {
  server.now = new Date(instant);
  await server.runJobs('end_substitutions');
}
