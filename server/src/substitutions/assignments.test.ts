import { MINUTE } from '@ripieno/contract/durations';
import { beforeEach, describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { silence, upload } from '../../../test/server/files.ts';
import { bodies, inbox } from '../../../test/server/messages.ts';
import { SPRING } from '../../../test/server/schedule.ts';
import { sitting } from '../../../test/server/seating.ts';
import {
  createOutsider,
  createVacancy,
  NEXT_WEEK,
  takeSubjects,
} from '../../../test/server/substitutions.ts';
import { PUBLIC_URL, testServer } from '../../../test/server/test-server.ts';

const server = testServer();
let band;
let outsider;

beforeEach(async () => {
  band = await createVacancy(server);
  outsider = await createOutsider(server);
});

const sendMessage = (body: string, target = {}) =>
  ok(band.admin.post('/messages', { ensembleId: band.id, targetKind: 'all', body, ...target }));

async function listPartLabels(player) {
  const { folders } = await ok(player.get('/parts'));
  return folders
    .flatMap(folder => folder.pieces)
    .flatMap(piece => piece.parts.map(part => part.label));
}

async function addPieceToOtherProject() {
  const project = await ok(band.admin.post(`/ensembles/${band.id}/projects`, SPRING));
  const piece = await ok(band.submit({ title: 'Other' }));
  await ok(band.admin.post(`/projects/${project.id}/program`, { pieceId: piece.id }));
  return { project, piece };
}

describe('a newcomer', () => {
  it('becomes a substitute in the role', async () => {
    await band.fillVacancy(outsider);

    const { members } = await ok(band.admin.get(`/ensembles/${band.id}/members`));
    expect(members.find(member => member.userId === outsider.id)).toMatchObject({
      roleId: band.roleId('Horn 3'),
      status: 'substitute',
      permission: 'member',
    });
  });

  it('does not regain the permission of an earlier membership', async () => {
    await band.join({ person: outsider, state: 'removed', permission: 'admin' });
    await band.fillVacancy(outsider);

    expect((await ok(outsider.get(`/ensembles/${band.id}`))).permission).toBe('member');
  });

  it('clears the role from the event’s missing roles', async () => {
    await band.fillVacancy(outsider);

    expect(
      (await ok(band.admin.get(`/events/${band.event.id}/attendance`))).missingRoleIds,
    ).toEqual([]);
  });

  it('has only the chosen events on Home, answered yes', async () => {
    await band.plan(NEXT_WEEK);
    await band.fillVacancy(outsider);

    expect((await ok(outsider.get('/home'))).events).toMatchObject([
      { id: band.event.id, answer: 'yes' },
    ]);
  });

  it('has only the chosen events in the calendar feed', async () => {
    const [otherEvent] = await band.plan(NEXT_WEEK);
    await band.fillVacancy(outsider);

    const { url } = await ok(outsider.get('/me/calendar'));
    const feed = await ok(server.anonymous.get(url.slice(PUBLIC_URL.length)));
    expect(feed).toContain(band.event.id);
    expect(feed).not.toContain(otherEvent.id);
  });

  it('opens only the role’s parts in the chosen events’ projects', async () => {
    const piece = await band.program();
    const ownPart = await band.handOut(piece, ['Horn 3']);
    const otherRolePart = await band.handOut(piece, ['Horn 1']);
    const otherProjectPart = await band.handOut((await addPieceToOtherProject()).piece, ['Horn 3']);
    await band.fillVacancy(outsider);

    const openFile = part => outcome(outsider.get(`/files/${part.fileKey}`));
    expect(await listPartLabels(outsider)).toEqual(['Horn 3']);
    expect(await openFile(ownPart)).toBe('200');
    expect(await openFile(otherRolePart)).toBe('404 not_found');
    expect(await openFile(otherProjectPart)).toBe('404 not_found');
  });

  it('sees no other project', async () => {
    const { project } = await addPieceToOtherProject();
    await band.fillVacancy(outsider);

    expect((await ok(outsider.get(`/ensembles/${band.id}/projects`))).projects).toMatchObject([
      { id: band.project.id },
    ]);
    expect(await outcome(outsider.get(`/projects/${project.id}/program`))).toBe('404 not_found');
  });

  it('sees no other project’s piece or recording', async () => {
    const { piece } = await addPieceToOtherProject();
    const { fileKey } = await upload(band.admin, 'Take.wav', silence());
    await ok(band.admin.post(`/pieces/${piece.id}/recordings`, { fileKeys: [fileKey] }));
    await band.fillVacancy(outsider);

    expect((await ok(outsider.get(`/ensembles/${band.id}/pieces`))).pieces).toEqual([]);
    expect(await outcome(outsider.get(`/pieces/${piece.id}`))).toBe('404 not_found');
    expect(await outcome(outsider.get(`/files/${fileKey}`))).toBe('404 not_found');
  });

  it('reads only the messages sent since joining', async () => {
    const earlier = await sendMessage('Before');
    await server.advance(MINUTE);
    await band.fillVacancy(outsider);
    await sendMessage('After');

    expect(bodies(await inbox(outsider))).toEqual(['After']);
    expect(await outcome(outsider.get(`/messages/${earlier.id}`))).toBe('404 not_found');
  });
});

describe('a member who stands in', () => {
  let member;

  beforeEach(async () => {
    member = await band.join({ role: 'Horn 4', status: 'substitute' });
    await band.fillVacancy(member);
  });

  it('plays the role at the chosen events, and their own at others', async () => {
    const [otherEvent] = await band.plan(NEXT_WEEK);

    expect((await band.answerOf(band.event, member)).roleId).toBe(band.roleId('Horn 3'));
    expect((await band.answerOf(otherEvent, member)).roleId).toBe(band.roleId('Horn 4'));
  });

  it('reads their own role and status beside the substituted role', async () => {
    expect(await ok(member.get(`/ensembles/${band.id}`))).toMatchObject({
      roleName: 'Horn 3',
      ownRoleName: 'Horn 4',
      status: 'substitute',
    });
  });

  const readAttendance = event => ok(band.admin.get(`/events/${event.id}/attendance`));

  it('leaves their own role missing if nobody else holds it', async () => {
    expect(await readAttendance(band.event)).toMatchObject({
      counts: { yes: 1, no: 1 },
      missingRoleIds: [band.roleId('Horn 4')],
    });
    expect((await band.answerOf(band.event, member)).vacatedRoleId).toBe(band.roleId('Horn 4'));
  });

  it('leaves no role missing if another player holds their own', async () => {
    await band.join({ role: 'Horn 4' });

    expect((await readAttendance(band.event)).missingRoleIds).toEqual([]);
  });

  it('leaves no role missing at an event that does not involve their own', async () => {
    const sectionId = band.sections[0].id;
    await ok(band.admin.patch(`/roles/${band.roleId('Horn 3')}`, { sectionId }));
    const [sectional] = await band.plan({ ...NEXT_WEEK, sectionIds: [sectionId] });
    await band.fillVacancy(member, { eventIds: [sectional.id] });

    expect((await readAttendance(sectional)).missingRoleIds).toEqual([]);
  });

  it('is listed as unavailable for another role at that event', async () => {
    const { members } = await ok(band.admin.get(`/roles/${band.roleId('Horn 4')}/candidates`));

    expect(members).toMatchObject([{ userId: member.id, unavailableEventIds: [band.event.id] }]);
  });

  it('holds the parts of both roles', async () => {
    const piece = await band.program();
    for (const role of ['Horn 2', 'Horn 3', 'Horn 4']) await band.handOut(piece, [role]);

    expect(await listPartLabels(member)).toEqual(['Horn 3', 'Horn 4']);
  });

  it('sees each part once as an organizer', async () => {
    await ok(band.admin.patch(`/members/${member.membershipId}`, { permission: 'organizer' }));
    const piece = await band.program();
    await band.handOut(piece, ['Horn 3']);

    expect((await ok(member.get(`/pieces/${piece.id}`))).parts).toHaveLength(1);
  });

  it('receives the messages of both roles', async () => {
    for (const role of ['Horn 2', 'Horn 3', 'Horn 4'])
      await sendMessage(role, { targetKind: 'roles', targetIds: [band.roleId(role)] });

    expect(bodies(await inbox(member))).toEqual(['Horn 4', 'Horn 3']);
  });
});

describe('a substitute who answers no', () => {
  const answer = body => ok(outsider.post(`/events/${band.event.id}/rsvp`, body));

  beforeEach(async () => {
    await band.fillVacancy(outsider);
    await takeSubjects(server, band.admin);
  });

  it('is reported to the organizers once', async () => {
    await answer({ answer: 'no' });
    await answer({ answer: 'no', note: 'Ill' });

    expect(await takeSubjects(server, band.admin)).toEqual([
      'Olive Outsider cannot stand in as Horn 3 on Tuesday 2 March · Riverside Winds',
    ]);
  });

  it('is not reported after changing back to yes', async () => {
    await answer({ answer: 'no' });
    await answer({ answer: 'yes' });

    expect(await takeSubjects(server, band.admin)).toEqual([]);
  });
});

describe('seating', () => {
  let plan;

  const readChart = event => ok(band.admin.get(`/events/${event.id}/seating`));
  const runAutoFill = () => ok(band.admin.post(`/seating/${plan.id}/autofill`));

  beforeEach(async () => {
    await band.join({ role: 'Horn 1' });
    plan = await ok(band.admin.post(`/projects/${band.project.id}/seating`));
    plan = await runAutoFill();
  });

  it('shows the substitute in the absent player’s seat', async () => {
    await band.fillVacancy(outsider);

    const chart = await ok(outsider.get(`/events/${band.event.id}/seating`));
    const expected = sitting(plan).map(id =>
      id === band.absentPlayer.membershipId ? chart.ownId : id,
    );
    expect(sitting(chart.plan)).toContain(chart.ownId);
    expect(sitting(chart.plan)).toEqual(expected);
  });

  it('leaves the plan and other events unchanged, even after Auto-fill', async () => {
    const [otherEvent] = await band.plan(NEXT_WEEK);
    const expected = await readChart(otherEvent);
    await band.fillVacancy(outsider);

    expect(await runAutoFill()).toEqual(plan);
    expect((await readChart(otherEvent)).plan).toEqual(expected.plan);
  });

  it('restores the absent player when the substitute answers no', async () => {
    await band.fillVacancy(outsider);
    await ok(outsider.post(`/events/${band.event.id}/rsvp`, { answer: 'no' }));

    expect(sitting((await readChart(band.event)).plan)).toEqual(sitting(plan));
  });
});
