import { DAY } from '@ripieno/contract/durations';
import { beforeEach, describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import {
  answerOpenOffer,
  answerOffer,
  createOutsider,
  createVacancy,
  listOffers,
  NEXT_WEEK,
  runExpiryAt,
  takeSubjects,
} from '../../../test/server/substitutions.ts';
import { testServer } from '../../../test/server/test-server.ts';
import { banAccount } from '../host/bans.ts';

const server = testServer();
let band;
let outsider;

beforeEach(async () => {
  band = await createVacancy(server);
  outsider = await createOutsider(server);
});

/** One role name for each ensemble that `player` belongs to. */
const listRoleNames = async player =>
  (await ok(player.get('/home'))).ensembles.map(ensemble => ensemble.roleName);

describe('expiry', () => {
  it('keeps a newcomer until the last event has ended', async () => {
    const [lastEvent] = await band.plan(NEXT_WEEK);
    await band.fillVacancy(outsider, { eventIds: [band.event.id, lastEvent.id] });

    await runExpiryAt(server, lastEvent.startsAt);
    expect(await listRoleNames(outsider)).toEqual(['Horn 3']);
    await runExpiryAt(server, lastEvent.endsAt);
    expect(await listRoleNames(outsider)).toEqual([]);
  });

  it('restores a member’s own role', async () => {
    const member = await band.join({ role: 'Horn 4', status: 'extra' });
    await band.fillVacancy(member);

    expect(await listRoleNames(member)).toEqual(['Horn 3']);
    await runExpiryAt(server, band.event.endsAt);
    expect(await listRoleNames(member)).toEqual(['Horn 4']);
  });

  it('ends access to the role’s parts', async () => {
    const member = await band.join({ role: 'Horn 4', status: 'extra' });
    const part = await band.handOut(await band.program(), ['Horn 3']);
    await band.fillVacancy(member);
    await runExpiryAt(server, band.event.endsAt);

    expect(await outcome(member.get(`/files/${part.fileKey}`))).toBe('404 not_found');
  });

  it('moves a newcomer on to their next substitution', async () => {
    const [nextEvent] = await band.plan(NEXT_WEEK);
    await band.fillVacancy(outsider);
    await band.fillVacancy(outsider, { roleId: band.roleId('Horn 2'), eventIds: [nextEvent.id] });
    await runExpiryAt(server, band.event.endsAt);

    expect(await listRoleNames(outsider)).toEqual(['Horn 2']);
  });

  it('follows a postponed event', async () => {
    await band.fillVacancy(outsider);
    await band.edit(band.event, NEXT_WEEK);
    await runExpiryAt(server, band.event.endsAt);

    expect(await listRoleNames(outsider)).toEqual(['Horn 3']);
  });

  it('restores a newcomer’s pending join request', async () => {
    await band.join({ person: outsider, role: 'Horn 1', state: 'requested' });
    await band.fillVacancy(outsider);
    await runExpiryAt(server, band.event.endsAt);

    expect((await ok(band.admin.get(`/ensembles/${band.id}/requests`))).requests).toMatchObject([
      { userId: outsider.id, roleId: band.roleId('Horn 1') },
    ]);
  });

  it('keeps a newcomer whose status an admin has set', async () => {
    await band.fillVacancy(outsider);
    const { membershipId } = await band.answerOf(band.event, outsider);
    await ok(band.admin.patch(`/members/${membershipId}`, { status: 'substitute' }));
    await runExpiryAt(server, band.event.endsAt);

    expect(await listRoleNames(outsider)).toEqual(['Horn 3']);
  });

  it('keeps a newcomer who has succeeded the last admin', async () => {
    await band.fillVacancy(outsider);
    const { membershipId } = await band.answerOf(band.event, outsider);
    await ok(band.admin.post('/me/suspend', { successors: { [band.id]: membershipId } }));
    await runExpiryAt(server, band.event.endsAt);

    expect((await ok(outsider.get(`/ensembles/${band.id}`))).permission).toBe('admin');
  });

  it('keeps a newcomer who has accepted an invitation', async () => {
    const invitation = await ok(
      band.admin.post(`/ensembles/${band.id}/invitations`, {
        email: outsider.email,
        roleId: band.roleId('Horn 1'),
      }),
    );
    await band.fillVacancy(outsider);
    await ok(outsider.post(`/invitations/${invitation.id}/accept`));
    await runExpiryAt(server, band.event.endsAt);

    expect(await listRoleNames(outsider)).toEqual(['Horn 1']);
  });
});

describe('cancelling the only event', () => {
  it('notifies the substitute and ends their membership', async () => {
    await band.fillVacancy(outsider);
    await band.cancel(band.event);
    await server.runJobs('end_substitutions');

    expect(await takeSubjects(server, outsider)).toEqual([expect.stringMatching(/^Cancelled/)]);
    expect(await listRoleNames(outsider)).toEqual([]);
  });

  it('notifies candidates who have not answered', async () => {
    await ok(band.askPlayers([outsider]));
    await band.cancel(band.event);
    await server.runJobs('end_substitutions');

    expect(await takeSubjects(server, outsider)).toEqual([
      'Riverside Winds no longer needs a substitute for Horn 3',
    ]);
  });
});

describe('withdrawing', () => {
  it('closes the pending offers and notifies their recipients', async () => {
    const { id } = await ok(band.askPlayers([outsider]));
    const [offer] = await listOffers(outsider);
    await ok(band.admin.delete(`/substitutions/${id}`));

    expect(await outcome(answerOffer(outsider, offer, 'accept'))).toBe('409 offer_closed');
    expect(await takeSubjects(server, outsider)).toEqual([
      'Riverside Winds no longer needs a substitute for Horn 3',
    ]);
  });

  it('releases the substitute and notifies them', async () => {
    const { substitution } = await band.fillVacancy(outsider);
    await ok(band.admin.delete(`/substitutions/${substitution.id}`));

    expect(await listRoleNames(outsider)).toEqual([]);
    expect(await takeSubjects(server, outsider)).toEqual([
      'Called off: Horn 3 with Riverside Winds',
    ]);
  });
});

describe.each([
  ['backing out', offer => answerOffer(outsider, offer, 'back-out')],
  ['leaving the ensemble', () => outsider.post(`/ensembles/${band.id}/leave`)],
])('%s', (_, retract) => {
  let substitution;

  beforeEach(async () => {
    const filled = await band.fillVacancy(outsider);
    substitution = filled.substitution;
    await ok(retract(filled.offer));
  });

  it('ends the membership', async () => {
    expect(await listRoleNames(outsider)).toEqual([]);
  });

  it('notifies the organizers', async () => {
    expect(await takeSubjects(server, band.admin)).toEqual([
      'Olive Outsider will not stand in as Horn 3 after all · Riverside Winds',
    ]);
  });

  it('lets another candidate fill the same search', async () => {
    const successor = await createOutsider(server);
    await ok(
      band.admin.post(`/substitutions/${substitution.id}/offers`, { userIds: [successor.id] }),
    );
    await ok(answerOpenOffer(successor, 'accept'));

    expect(await listRoleNames(successor)).toEqual(['Horn 3']);
  });
});

it('reopens the search when the substitute’s account is deleted', async () => {
  const { substitution } = await band.fillVacancy(outsider);
  await server.db.run('DELETE FROM users WHERE id = $1', [outsider.id]);

  expect(await ok(band.admin.get(`/substitutions/${substitution.id}`))).toMatchObject({
    state: 'open',
    offers: [],
  });
});

it('notifies the organizers when the substitute’s account is deleted', async () => {
  await band.fillVacancy(outsider);
  await ok(outsider.post('/me/delete'));

  expect(await takeSubjects(server, band.admin)).toEqual([
    'Deleted user will not stand in as Horn 3 after all · Riverside Winds',
  ]);
});

it('notifies the organizers when the substitute’s account is banned', async () => {
  await band.fillVacancy(outsider);
  await banAccount.run(server.db, outsider.email);
  await server.runJobs('revoke_banned_offers');

  expect(await takeSubjects(server, band.admin)).toEqual([
    'Olive Outsider will not stand in as Horn 3 after all · Riverside Winds',
  ]);
});

describe('a substitute who suspends their account', () => {
  let substitution;

  beforeEach(async () => {
    ({ substitution } = await band.fillVacancy(outsider));
    await ok(outsider.post('/me/suspend'));
  });

  it('is reported to the organizers', async () => {
    expect(await takeSubjects(server, band.admin)).toEqual([
      'Olive Outsider will not stand in as Horn 3 after all · Riverside Winds',
    ]);
  });

  it('leaves the search open and the role missing', async () => {
    const { missingRoleIds } = await ok(band.admin.get(`/events/${band.event.id}/attendance`));

    expect((await ok(band.admin.get(`/substitutions/${substitution.id}`))).state).toBe('open');
    expect(missingRoleIds).toEqual([band.roleId('Horn 3')]);
  });
});

describe('a rejected applicant who stands in', () => {
  let expectedStanding;

  const readStanding = async () => {
    const { standing, againAt } = await ok(outsider.get(`/ensembles/${band.id}/joining`));
    return { standing, againAt };
  };

  beforeEach(async () => {
    server.now = new Date(Date.parse(band.event.startsAt) - 2 * DAY);
    await ok(band.admin.patch(`/ensembles/${band.id}`, { isPublic: true }));
    const request = await ok(outsider.post(`/ensembles/${band.id}/requests`));
    await ok(band.admin.post(`/requests/${request.id}/reject`));
    const againAt = new Date(server.now.getTime() + 30 * DAY).toISOString();
    expectedStanding = { standing: 'rejected', againAt };
    server.now = new Date(server.now.getTime() + DAY);
    await band.fillVacancy(outsider);
  });

  it('keeps the waiting period after the last event', async () => {
    await runExpiryAt(server, band.event.endsAt);

    expect(await readStanding()).toEqual(expectedStanding);
  });

  it('keeps the waiting period after leaving early', async () => {
    await ok(outsider.post(`/ensembles/${band.id}/leave`));

    expect(await readStanding()).toEqual(expectedStanding);
  });
});

it('applies a member’s absence again when they back out', async () => {
  const member = await band.join({ role: 'Horn 4', status: 'extra' });
  await ok(member.post('/me/absences', { startDate: '2027-03-01', endDate: '2027-03-05' }));
  const { offer } = await band.fillVacancy(member);
  await ok(answerOffer(member, offer, 'back-out'));
  await server.runJobs();

  expect(await band.answerOf(band.event, member)).toMatchObject({ answer: 'no', via: 'away' });
});

it('moves the substitute to the successor of a deleted role', async () => {
  await band.fillVacancy(outsider);
  await ok(band.admin.delete(`/roles/${band.roleId('Horn 3')}?moveTo=${band.roleId('Horn 2')}`));

  expect(await listRoleNames(outsider)).toEqual(['Horn 2']);
  expect((await band.answerOf(band.event, outsider)).roleId).toBe(band.roleId('Horn 2'));
});
