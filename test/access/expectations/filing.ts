import { randomUUID } from 'node:crypto';
import { insertParts } from '../../../server/src/filing/filing.queries.ts';
import { ok } from '../../server/client.ts';
import { tinyPdf, upload } from '../../server/files.ts';
import { on, ORGANIZERS, perWorld, type Expectations } from '../world.ts';

const SCORE = { fate: 'score', roleIds: [], label: '' } as const;

const piece = perWorld(({ admin, band }) =>
  ok(admin.post(`/ensembles/${band.id}/submissions`, { title: randomUUID(), composer: 'Anon' })),
);

const readFile = perWorld(async world => {
  const { admin, server } = world;
  const { fileKey } = await upload(admin, 'Score.pdf', tinyPdf(['One', 'Two']));
  const path = `/pieces/${(await piece(world)).id}/filing`;
  const [file] = (await ok(admin.post(path, { fileKeys: [fileKey] }))).files;
  await server.db.run(`UPDATE filing_files SET state = 'read', pages = 2 WHERE id = $1`, [file.id]);
  await insertParts(server.db, file.id, [{ ...SCORE, firstPage: 1 }]);
  return file;
});

const onSecondPage = (body?: unknown) => async world => ({
  params: { id: (await readFile(world)).id, page: '2' },
  body,
});

export default {
  'GET /pieces/{id}/filing': { allowed: ORGANIZERS, call: on(piece) },
  'POST /pieces/{id}/filing': {
    allowed: ORGANIZERS,
    async call(world, caller) {
      const { fileKey } = await upload(caller === world.organizer ? caller : world.admin);
      return on(piece, { fileKeys: [fileKey] })(world);
    },
  },
  'DELETE /pieces/{id}/filing': { allowed: ORGANIZERS, call: on(piece) },
  'POST /pieces/{id}/filing/confirm': {
    allowed: ORGANIZERS,
    call: async world => on(piece, { files: [await readFile(world)] })(world),
  },
  'DELETE /filing-files/{id}': { allowed: ORGANIZERS, call: on(readFile) },
  'PUT /filing-files/{id}/parts/{page}': {
    allowed: ORGANIZERS,
    call: world =>
      onSecondPage({ fate: 'roles', roleIds: [world.band.roleId('Tuba')], label: '' })(world),
  },
  'DELETE /filing-files/{id}/parts/{page}': { allowed: ORGANIZERS, call: onSecondPage() },
  'GET /filing-files/{id}/pages/{page}': { allowed: ORGANIZERS, call: onSecondPage() },
} satisfies Expectations;
