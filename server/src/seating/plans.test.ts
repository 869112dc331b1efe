import { emptySeats, resize, seatPlayer } from '@ripieno/contract/seating/edits';
import { expect, test, vi } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { SPRING } from '../../../test/server/schedule.ts';
import { bandWithSeating, sitting } from '../../../test/server/seating.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

test('Auto-fill leaves two placed members where they are, and seats the leader before substitutes', async () => {
  const band = await bandWithSeating(server);
  const substitute = await band.join({ name: 'Abe', role: 'Flute 1', status: 'substitute' });
  const leader = await band.join({ name: 'Zoe', role: 'Tuba', isLeader: true });
  const [horn, flute] = [band.horn.membershipId, band.flute.membershipId];
  const plan = await ok(
    band.save(await band.create(), seatPlayer(seatPlayer(emptySeats([6, 6]), horn, 0), flute, 7)),
  );

  const filled = await band.fill(plan);
  const { ownId: admin } = await band.read();
  expect(sitting(filled)).toEqual([
    horn,
    leader.membershipId,
    admin,
    substitute.membershipId,
    null,
    null,
    null,
    flute,
    null,
    null,
    null,
    null,
  ]);
  expect(filled.unplaced).toEqual([]);
  expect(await band.fill(plan)).toEqual(filled);
  expect(filled).toMatchObject((await band.read()).plan);
});

test('those for whom no seat is left are listed', async () => {
  const band = await bandWithSeating(server);
  const { unplaced } = await band.fill(await ok(band.save(await band.create(), emptySeats([1]))));
  expect(unplaced.map(({ name }) => name)).toEqual([band.horn.name, band.admin.name]);
});

test('one save can swap players and move one out of a row that it removes', async () => {
  const band = await bandWithSeating(server);
  const plan = await band.fill(await band.create());
  const [first, second, third] = sitting(plan);
  const swapped = await ok(band.save(plan, seatPlayer(plan.seats, first, 1)));
  expect(sitting((await band.read()).plan)).toEqual([second, first, third]);
  await ok(band.save(swapped, seatPlayer(resize(swapped.seats, [2]), third, 1)));
  expect((await band.read()).plan).toMatchObject({
    rows: 1,
    seatsPerRow: 2,
    seats: [{ membershipId: second }, { membershipId: third }],
  });
});

test('of two saves of one version, one is refused and changes nothing', async () => {
  const band = await bandWithSeating(server);
  const plan = await band.create();
  const outcomes = await Promise.all(
    [4, 5].map(length => outcome(band.save(plan, emptySeats([length])))),
  );
  expect([...outcomes].sort()).toEqual(['200', '409 plan_changed']);
  expect((await band.read()).plan.seats).toHaveLength(4 + outcomes.indexOf('200'));
});

test('someone who leaves frees their seat, and an open editor cannot put them back', async () => {
  const band = await bandWithSeating(server);
  const plan = await band.fill(await band.create());
  const freed = sitting(plan).map(id => (id === band.horn.membershipId ? null : id));
  await ok(band.admin.delete(`/members/${band.horn.membershipId}`));
  expect(sitting((await band.read()).plan)).toEqual(freed);
  expect(sitting(await ok(band.save(plan, plan.seats)))).toEqual(freed);

  await ok(band.flute.post('/me/delete'));
  expect(sitting((await band.read()).plan).filter(Boolean)).toHaveLength(1);
});

test('a plan that is too large, has gaps or seats someone twice is refused', async () => {
  const band = await bandWithSeating(server);
  const plan = await band.create();
  const problem = async seats => (await band.save(plan, seats)).body.fields.seats;
  expect(await problem(emptySeats([...Array(20).fill(50), 1]))).toBe('The limit is 1,000.');
  expect(await problem(emptySeats([3]).slice(1))).toMatch(/row by row/);
  expect(
    await problem(emptySeats([2]).map(seat => ({ ...seat, membershipId: band.horn.membershipId }))),
  ).toMatch(/only one seat/);
  expect(await outcome(band.save(plan, emptySeats(Array(20).fill(50))))).toBe('200');
});

test('nothing of another ensemble can be seated, marked or copied', async () => {
  const [band, other] = [await bandWithSeating(server), await bandWithSeating(server)];
  await other.create();
  expect(await outcome(band.admin.post(band.path, { copyFrom: other.project.id }))).toBe(
    '404 not_found',
  );
  const plan = await band.create();
  for (const foreign of [
    { membershipId: other.horn.membershipId },
    { sectionId: other.sectionIdOf('Tuba') },
    { roleId: other.roleId('Tuba') },
  ]) {
    expect(await outcome(band.save(plan, [{ row: 0, index: 0, ...foreign }]))).toBe(
      '404 not_found',
    );
  }
  expect((await band.read()).plan).toEqual(plan);
});

test('a copy has the same seats and players, and goes with its project', async () => {
  const band = await bandWithSeating(server);
  const { layout, seats } = await band.fill(await band.create({ layout: 'column' }));
  const next = await ok(band.admin.post(`/ensembles/${band.id}/projects`, SPRING));
  const copy = () => band.admin.post(`/projects/${next.id}/seating`, { copyFrom: band.project.id });
  expect(await ok(copy())).toMatchObject({ layout, seats, projectId: next.id });
  expect(await outcome(copy())).toBe('409 plan_exists');

  await ok(band.admin.delete(`/projects/${next.id}`));
  expect((await ok(band.admin.get(`/ensembles/${band.id}/seating`))).plans).toMatchObject([
    { projectId: band.project.id, seatCount: 3 },
  ]);
});

test('an ensemble can be deleted with its plans', async () => {
  const band = await bandWithSeating(server);
  const plan = await band.fill(await band.create());
  await server.db.run('DELETE FROM ensembles WHERE id = $1', [band.id]);
  expect(await server.db.run('SELECT FROM seats WHERE plan_id = $1', [plan.id])).toBe(0);
});

test('members hear of a change', async () => {
  const band = await bandWithSeating(server);
  const socket = await band.horn.listen();
  await band.create();
  await vi.waitFor(
    () => expect(socket.events).toContainEqual({ type: 'seating.changed', ensembleId: band.id }),
    10_000,
  );
  socket.close();
});
