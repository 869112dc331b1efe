import { expect, test } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithMusic, listInCatalog, newModerator } from '../../../test/server/music.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

const found = async (band, q: string) =>
  (await ok(band.admin.get(`/ensembles/${band.id}/catalog?q=${q}`))).pieces;

test('a submission is seen by its ensemble alone, until a moderator corrects and approves it', async () => {
  const [band, other] = [await bandWithMusic(server), await bandWithMusic(server)];
  const moderator = await newModerator(server);
  const { catalogPieceId } = await ok(band.submit({ title: 'harbor lihgts', composer: 'Novella' }));
  expect(await found(band, 'harbor')).toMatchObject([{ state: 'pending', inLibrary: true }]);
  expect(await found(other, 'harbor')).toEqual([]);
  const take = () => other.admin.post(`/ensembles/${other.id}/pieces`, { catalogPieceId });
  expect(await outcome(take())).toBe('404 not_found');

  const approve = () =>
    moderator.post(`/submissions/${catalogPieceId}/approve`, {
      title: 'Quayside Lights',
      composer: 'Nina Novella',
    });
  await ok(approve());
  expect(await found(other, 'quaysde')).toMatchObject([
    { title: 'Quayside Lights', inLibrary: false },
  ]);
  expect(await outcome(take())).toBe('201');
  expect(await server.takeMail(band.admin.email)).toMatchObject([
    { subject: 'In the catalog: Quayside Lights' },
  ]);
  expect(await outcome(approve())).toBe('409 already_reviewed');
});

test('a duplicate is refused, but another arrangement is not', async () => {
  const { submit } = await bandWithMusic(server);
  await listInCatalog(server, [['Pavane, op. 50', 'Gabriel Fauré']]);
  const name = { title: 'PAVANE op 50', composer: 'gabriel  faure' };
  expect((await submit(name)).body.message).toBe(
    '“Pavane, op. 50” by Gabriel Fauré is already listed.',
  );
  const twice = [1, 2].map(() => outcome(submit({ ...name, arranger: 'Nina Novella' })));
  expect((await Promise.all(twice)).sort()).toEqual(['201', '409 piece_exists']);
});

test('two ensembles that submit one piece wait on one review, unknown to each other', async () => {
  const first = await bandWithMusic(server, { name: 'First Band' });
  const second = await bandWithMusic(server, { name: 'Second Band' });
  const moderator = await newModerator(server);
  const name = { title: 'Twin Polka', composer: 'Anon' };
  const theirs = await ok(first.submit(name));
  const ours = await ok(second.submit(name));
  expect(ours).toEqual({ ...theirs, id: ours.id, ensembleId: second.id });

  const waiting = async () =>
    (await ok(moderator.get('/submissions'))).submissions.filter(
      ({ title }) => title === name.title,
    );
  expect(await waiting()).toMatchObject([{ ensembleNames: ['First Band', 'Second Band'] }]);
  await ok(first.admin.delete(`/pieces/${theirs.id}`));
  expect(await waiting()).toMatchObject([{ ensembleNames: ['Second Band'] }]);
  await ok(second.admin.delete(`/pieces/${ours.id}`));
  expect(await waiting()).toEqual([]);
});

test('a rejected piece stays usable in its ensemble, which learns the reason', async () => {
  const [band, other] = [await bandWithMusic(server), await bandWithMusic(server)];
  const moderator = await newModerator(server);
  const name = { title: 'Warmup', composer: 'Our conductor' };
  const piece = await ok(band.submit(name));
  await ok(
    moderator.post(`/submissions/${piece.catalogPieceId}/reject`, { reason: 'Not a <piece>' }),
  );

  const [mail] = await server.takeMail(band.admin.email);
  expect(mail.html).toContain('Not a &lt;piece&gt;');
  await ok(band.admin.post(`/projects/${band.project.id}/program`, { pieceId: piece.id }));
  expect((await ok(band.admin.get(`/projects/${band.project.id}/program`))).pieces).toMatchObject([
    { state: 'rejected', rejectionReason: 'Not a <piece>' },
  ]);
  expect(await outcome(band.submit(name))).toBe('409 piece_exists');
  expect(await found(other, 'warmup')).toEqual([]);
  expect(await ok(other.submit(name))).toMatchObject({ state: 'pending', rejectionReason: null });
});

test('a submission corrected to a listed piece becomes that piece, unless a library holds both', async () => {
  const band = await bandWithMusic(server);
  const moderator = await newModerator(server);
  const [listedId] = await listInCatalog(server, [['Finlandia', 'Jean Sibelius']]);
  const merge = ({ catalogPieceId }) =>
    moderator.post(`/submissions/${catalogPieceId}/approve`, {
      title: 'finlandia',
      composer: 'Jean Sibelius',
    });
  const piece = await band.program('Finnlandia');
  await ok(merge(piece));
  expect((await ok(band.admin.get(`/projects/${band.project.id}/program`))).pieces).toMatchObject([
    { id: piece.id, catalogPieceId: listedId, title: 'Finlandia', state: 'approved' },
  ]);
  expect((await merge(await band.program('Finlandya'))).body.message).toMatch(/cannot be merged/);
});
