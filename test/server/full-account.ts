import { ok } from './client.ts';
import { bandWithMessages, comment, converse, VENUE_POLL } from './messages.ts';
import { bandWithMusic } from './music.ts';
import { announce, LYON } from './places.ts';
import {
  createComment,
  createPost,
  createPublicBand,
  followEnsemble,
  followUser,
  setEnsemblePublic,
  uploadPicture,
} from './social.ts';
import { createOutsider, createVacancy, NEXT_WEEK } from './substitutions.ts';
import type { TestServer } from './test-server.ts';

/** Occurs in the account's name, its address and each personal text. */
export const MARKER = 'quirina';

async function fillProfile(user) {
  await ok(
    user.patch('/me/profile', {
      photoKey: await uploadPicture(user),
      about: MARKER,
      instruments: [{ instrument: 'horn', years: 9 }],
      entries: [{ type: 'education', title: MARKER, from: '2020-09-01' }],
    }),
  );
  await announce(user, { text: MARKER });
  await ok(user.put('/me/device-token', { token: MARKER }));
  await ok(user.patch('/me/notification-settings', { category: 'messages', email: false }));
  await ok(
    user.post('/me/absences', { startDate: '2027-04-01', endDate: '2027-04-09', note: MARKER }),
  );
}

async function actAsMember(server: TestServer, user) {
  const band = await bandWithMessages(server);
  const invitation = await ok(
    band.admin.post(`/ensembles/${band.id}/invitations`, { email: user.email, name: MARKER }),
  );
  await ok(user.post(`/invitations/${invitation.id}/accept`));
  const message = await band.send({ poll: VENUE_POLL });
  await ok(user.post(`/polls/${message.poll.id}/vote`, { option: 0 }));
  await ok(user.post(`/messages/${message.id}/read`, { upTo: message.activity }));
  await comment(user, message);
  await (await converse(user, band.horn)).say(user);
}

async function actAsSubstitute(server: TestServer, user) {
  const band = await createVacancy(server);
  const [event] = await band.plan(NEXT_WEEK);
  await band.fillVacancy(user, { eventIds: [event.id] });
}

async function actInNetwork(server: TestServer, user) {
  const band = await createPublicBand(server);
  await followEnsemble(user, band);
  await ok(user.post(`/ensembles/${band.id}/requests`, { note: MARKER }));

  const friend = await server.person({ isPrivate: false });
  await followUser(user, friend);
  await followUser(friend, user);
  await ok(user.post(`/me/followers/${friend.id}/approve`));
  const ownPost = await createPost(user, { body: MARKER, pictureKey: await uploadPicture(user) });
  const friendPost = await createPost(friend);
  await createComment(user, friendPost);
  await ok(user.put(`/posts/${friendPost.id}/reaction`, { kind: 'like' }));

  await ok(
    user.post('/reports', { subjectType: 'post', subjectId: friendPost.id, reason: 'spam' }),
  );
  await ok(friend.post('/reports', { subjectType: 'post', subjectId: ownPost.id, reason: 'spam' }));
  await ok(friend.post('/reports', { subjectType: 'profile', subjectId: user.id, reason: 'spam' }));
  await ok(user.post(`/users/${band.admin.id}/block`));
}

/** Moves the clock to the first rehearsal, to take its roll call. */
async function actAsAdmin(server: TestServer, user) {
  const band = await bandWithMusic(server, { admin: user });
  const roleId = band.roleId('Horn 1');
  await band.join({ permission: 'admin' });
  await setEnsemblePublic(band, true);
  await ok(user.put(`/ensembles/${band.id}/listing`, { description: '', ...LYON }));
  await ok(user.post(`/ensembles/${band.id}/positions`, { roleId }));
  await ok(user.post('/messages', { ensembleId: band.id, targetKind: 'all', body: 'Welcome' }));
  await createPost(user, { authorId: band.id });
  const part = await band.handOut(await band.program(), ['Horn 1']);

  const [event] = await band.plan();
  const candidate = await createOutsider(server);
  await ok(user.post('/substitutions', { roleId, eventIds: [event.id], userIds: [candidate.id] }));
  await ok(user.post(`/events/${event.id}/rsvp`, { answer: 'late', note: MARKER }));
  server.now = new Date(event.startsAt);
  await ok(
    user.put(`/events/${event.id}/roll-call`, { marks: [{ userId: user.id, presence: 'late' }] }),
  );
  return part;
}

/** A user who has used every feature, and the part that they uploaded for their ensemble. */
export async function createFullAccount(server: TestServer) {
  const user = await server.person({ name: MARKER, email: `${MARKER}@example.org` });
  await fillProfile(user);
  await actAsMember(server, user);
  await actAsSubstitute(server, user);
  await actInNetwork(server, user);
  const part = await actAsAdmin(server, user);
  await server.runJobs();
  return { user, part };
}
