import { beforeEach, describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { block, suspend } from '../../../test/server/places.ts';
import {
  answerOpenOffer,
  answerOffer,
  createOutsider,
  createVacancy,
  listOffers,
  NEXT_WEEK,
  takeSubjects,
} from '../../../test/server/substitutions.ts';
import { linksIn, testServer } from '../../../test/server/test-server.ts';

const server = testServer();
let band;
let outsider;

beforeEach(async () => {
  band = await createVacancy(server);
  outsider = await createOutsider(server);
});

describe('asking', () => {
  it('shows the candidate the dates, town and role, and not the venue', async () => {
    await ok(band.askPlayers([outsider]));

    const [offer] = await listOffers(outsider);
    const [mail] = await server.takeMail(outsider.email);
    expect(offer).toMatchObject({
      roleName: 'Horn 3',
      city: 'Lyon',
      events: [{ startsAt: band.event.startsAt }],
    });
    expect(mail.text).toMatch(/Horn 3.*Lyon.*2 March 2027/s);
    expect(JSON.stringify([offer, mail])).not.toContain(band.event.venue);
  });

  it('mails the venue to the candidate who accepts', async () => {
    await band.fillVacancy(outsider);

    expect(await server.takeMail(outsider.email)).toMatchObject([
      { text: expect.stringContaining(band.event.venue) },
    ]);
  });

  it('mails a candidate once when they are asked twice', async () => {
    const { id } = await ok(band.askPlayers([outsider, outsider]));
    await ok(band.admin.post(`/substitutions/${id}/offers`, { userIds: [outsider.id] }));

    expect(await takeSubjects(server, outsider)).toEqual([
      'Can you stand in as Horn 3 with Riverside Winds?',
    ]);
  });

  it('refuses a second open search for the same role and event', async () => {
    await ok(band.askPlayers([outsider]));

    expect(await outcome(band.askPlayers([outsider]))).toBe('409 substitution_exists');
  });

  it('refuses a cancelled event', async () => {
    await band.cancel(band.event);

    expect(await outcome(band.askPlayers([outsider]))).toBe('409 substitution_event_closed');
  });

  it('refuses another ensemble’s event', async () => {
    const eventIds = [(await createVacancy(server)).event.id];

    expect(await outcome(band.askPlayers([outsider], { eventIds }))).toBe('404 not_found');
  });

  it('hides an offer once the candidate blocks its sender', async () => {
    await ok(band.askPlayers([outsider]));
    await block(server, outsider, band.admin);

    expect(await listOffers(outsider)).toEqual([]);
    expect(await takeSubjects(server, outsider)).toEqual([]);
  });
});

describe('approval of an organizer’s request', () => {
  let organizer;
  let member;
  let substitution;

  const submitDecision = (action: string) =>
    ok(band.admin.post(`/substitutions/${substitution.id}/${action}`, { userIds: [outsider.id] }));

  beforeEach(async () => {
    organizer = await band.join({ permission: 'organizer' });
    member = await band.join({ role: 'Horn 4', status: 'substitute' });
    substitution = await ok(band.askPlayers([member, outsider], { caller: organizer }));
  });

  it('is not needed for a member', async () => {
    expect(await listOffers(member)).toHaveLength(1);
  });

  it('is requested from the admin before an outsider learns anything', async () => {
    expect(await takeSubjects(server, band.admin)).toEqual([
      expect.stringMatching(/^Approval needed/),
    ]);
    expect(await takeSubjects(server, outsider)).toEqual([]);
    expect(await listOffers(outsider)).toEqual([]);
  });

  it('sends only the offers that the admin names', async () => {
    const addedLater = await createOutsider(server);
    await ok(
      organizer.post(`/substitutions/${substitution.id}/offers`, { userIds: [addedLater.id] }),
    );
    await submitDecision('approve');

    expect(await takeSubjects(server, outsider)).toHaveLength(1);
    expect(await takeSubjects(server, addedLater)).toEqual([]);
  });

  it('skips an outsider who has deleted their announcement meanwhile', async () => {
    await ok(outsider.delete(`/announcements/${outsider.announcement.id}`));

    expect((await submitDecision('approve')).offers).toContainEqual({
      userId: outsider.id,
      name: outsider.name,
      state: 'not_sent',
    });
  });

  it('notifies only the organizer of a rejection', async () => {
    await submitDecision('reject');

    expect(await takeSubjects(server, organizer)).toEqual([expect.stringMatching(/^Not approved/)]);
    expect(await takeSubjects(server, outsider)).toEqual([]);
  });

  it('lapses silently when a member accepts first', async () => {
    await ok(answerOpenOffer(member, 'accept'));

    expect(await takeSubjects(server, outsider)).toEqual([]);
  });

  it('cannot be bypassed by a removed member who accepts an earlier offer', async () => {
    const [offer] = await listOffers(member);
    await ok(band.admin.delete(`/members/${member.membershipId}`));

    expect(await outcome(answerOffer(member, offer, 'accept'))).toBe('404 not_found');
  });
});

describe('answering', () => {
  it('assigns the role to exactly one of six simultaneous acceptances', async () => {
    const candidates = await Promise.all(Array.from({ length: 6 }, () => createOutsider(server)));
    await ok(band.askPlayers(candidates));
    const offers = (await Promise.all(candidates.map(listOffers))).flat();

    const outcomes = await Promise.all(
      candidates.map((candidate, index) =>
        outcome(answerOffer(candidate, offers[index], 'accept')),
      ),
    );

    expect(outcomes.toSorted()).toEqual(['200', ...Array(5).fill('409 offer_filled')]);
    const { members } = await ok(band.admin.get(`/ensembles/${band.id}/members`));
    expect(members.filter(member => member.isTemporary)).toMatchObject([
      { userId: candidates[outcomes.indexOf('200')].id },
    ]);
  });

  it('has a constraint against two accepted offers', async () => {
    const { id } = await ok(band.askPlayers([outsider, await createOutsider(server)]));

    await expect(
      server.db.run(
        `UPDATE substitution_offers SET state = 'accepted' WHERE substitution_id = $1`,
        [id],
      ),
    ).rejects.toThrow('one_accepted_offer');
  });

  it('notifies the substitute, the other candidates and the organizers of an acceptance', async () => {
    const other = await createOutsider(server);
    await ok(band.askPlayers([outsider, other]));
    await ok(answerOpenOffer(outsider, 'accept'));

    expect(await takeSubjects(server, outsider)).toEqual([
      'You are standing in as Horn 3 with Riverside Winds',
    ]);
    expect(await takeSubjects(server, other)).toEqual([
      'Riverside Winds has found a substitute for Horn 3',
    ]);
    expect(await takeSubjects(server, band.admin)).toEqual([
      'Olive Outsider will stand in as Horn 3 · Riverside Winds',
    ]);
  });

  it('notifies the organizers only when the last candidate declines', async () => {
    const other = await createOutsider(server);
    await ok(band.askPlayers([outsider, other]));

    await ok(answerOpenOffer(outsider, 'decline'));
    expect(await takeSubjects(server, band.admin)).toEqual([]);
    await ok(answerOpenOffer(other, 'decline'));
    expect(await takeSubjects(server, band.admin)).toEqual([
      'Still nobody for Horn 3 · Riverside Winds',
    ]);
  });

  it('refuses an acceptance of dates that have since moved', async () => {
    await ok(band.askPlayers([outsider]));
    const [offer] = await listOffers(outsider);
    await band.edit(band.event, NEXT_WEEK);

    expect(await outcome(answerOffer(outsider, offer, 'accept', { version: offer.version }))).toBe(
      '409 offer_changed',
    );
  });

  it('refuses an acceptance once the last event has started', async () => {
    await ok(band.askPlayers([outsider]));
    const [offer] = await listOffers(outsider);
    server.now = new Date(band.event.startsAt);

    expect(await outcome(answerOffer(outsider, offer, 'accept'))).toBe('409 offer_closed');
  });

  it('refuses a second role at the same event', async () => {
    await band.fillVacancy(outsider);
    await ok(band.askPlayers([outsider], { roleId: band.roleId('Horn 2') }));

    expect(await outcome(answerOpenOffer(outsider, 'accept'))).toBe('409 already_substituting');
  });
});

describe('the email’s buttons', () => {
  let yesPath;
  let noPath;

  beforeEach(async () => {
    await ok(band.askPlayers([outsider], { note: '<b>Fee</b> paid' }));
    [yesPath, noPath] = linksIn((await server.takeMail(outsider.email))[0]);
  });

  it('write nothing on GET or HEAD, and run no script', async () => {
    for (const path of [yesPath, noPath]) {
      await server.anonymous.send('HEAD', path);
      expect(await ok(server.anonymous.get(path))).not.toContain('<script');
    }
    expect(await listOffers(outsider)).toMatchObject([{ state: 'open' }]);
  });

  it('show the note as text', async () => {
    const html = await ok(server.anonymous.get(yesPath));

    expect(html).toContain('Fee');
    expect(html).not.toContain('<b>');
  });

  it('accept through the page’s form', async () => {
    const [, action] = (await ok(server.anonymous.get(yesPath))).match(/action="([^"]+)"/);

    expect(await ok(server.anonymous.post(action, new URLSearchParams()))).toContain(
      'The place is yours',
    );
    expect(await band.answerOf(band.event, outsider)).toMatchObject({
      answer: 'yes',
      via: 'email',
    });
  });

  it('show the new dates instead of accepting those that have moved', async () => {
    const [, action] = (await ok(server.anonymous.get(yesPath))).match(/action="([^"]+)"/);
    await band.edit(band.event, NEXT_WEEK);

    const { status, body } = await server.anonymous.post(action, new URLSearchParams());
    expect(status).toBe(409);
    expect(body).toMatch(/dates have changed.*9 March 2027/s);
  });

  it('decline', async () => {
    expect(await ok(server.anonymous.post(noPath))).toContain('You said no');
    expect(await listOffers(outsider)).toEqual([]);
  });

  it('do not undo an acceptance', async () => {
    await ok(server.anonymous.post(yesPath));
    await server.anonymous.post(noPath);

    expect(await listOffers(outsider)).toMatchObject([{ state: 'accepted' }]);
  });

  it('refuse a suspended account', async () => {
    await suspend(server, outsider);

    expect((await server.anonymous.post(yesPath)).status).toBe(403);
  });

  it('refuse a truncated token', async () => {
    expect((await server.anonymous.post(yesPath.slice(0, -5))).status).toBe(404);
  });
});
