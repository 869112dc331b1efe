import { filingSchema } from '@ripieno/contract/filing/schemas';
import { submissionQueueSchema } from '@ripieno/contract/music/catalog';
import { partGridSchema, pieceDetailSchema } from '@ripieno/contract/music/parts';
import { pieceSchema } from '@ripieno/contract/music/pieces';
import { randomUUID } from 'node:crypto';
import { findAccount } from '../../memory-server/areas/accounts.ts';
import { storeFile } from '../../memory-server/areas/files.ts';
import type { Fixture, ScreenCase } from '../support/screen-case.ts';

async function createPart({ server, admin, ensemble, project }: Fixture) {
  const { api } = admin;
  const name = { title: 'Finlandia', composer: 'Jean Sibelius' };
  const piece = await api.create(pieceSchema, `/ensembles/${ensemble.id}/submissions`, name);
  await api.tell(`POST /projects/${project.id}/program`, { pieceId: piece.id });
  const { fileKey } = storeFile(server.world, admin.user.id, 'Part.pdf', Buffer.from('%PDF'));
  const [role] = ensemble.sections[0].roles;
  await api.tell(`POST /pieces/${piece.id}/parts`, { fileKey, roleIds: [role.id] });
  const { parts } = await api.ask(pieceDetailSchema, `GET /pieces/${piece.id}`);
  return { piece, role, fileKey, pieceId: piece.id, partId: parts[0].id };
}

async function stubFiling(fixture: Fixture) {
  const { pieceId, fileKey, role } = await createPart(fixture);
  const part = {
    fate: 'roles',
    roleIds: [role.id],
    label: '',
    firstPage: 1,
    lastPage: 2,
    doubt: null,
  };
  const file = {
    id: randomUUID(),
    fileKey,
    name: 'Set.pdf',
    state: 'read',
    failure: null,
    pages: 2,
    pagesRead: 2,
    revision: 1,
    parts: [part],
  };
  fixture.server.stubRoute('GET /pieces/:id/filing', filingSchema, { files: [file] });
  return { pieceId, fileId: file.id };
}

export const musicCases: ScreenCase[] = [
  {
    path: '/projects/:projectId?tab=program',
    expectedText: 'Ready to use, not yet in the catalog',
    setUp: createPart,
  },
  {
    path: '/projects/:projectId?tab=parts',
    expectedText: /Finlandia/,
    async setUp(fixture) {
      const { piece, role } = await createPart(fixture);
      fixture.server.stubRoute('GET /projects/:id/part-grid', partGridSchema, {
        roles: [{ ...role, players: 1 }],
        pieces: [{ ...piece, cells: ['own'] }],
      });
    },
  },
  { path: '/library', expectedText: 'Jean Sibelius', setUp: createPart },
  { path: '/pieces/:pieceId', expectedText: 'Piccolo', setUp: createPart },
  { path: '/ensembles/:ensembleId/add-piece', expectedText: 'Search the catalog' },
  {
    path: '/parts',
    expectedText: 'Finlandia',
    setUp: async fixture => ({ ...(await createPart(fixture)), as: fixture.player }),
  },
  { path: '/pieces/:pieceId/parts/:partId', expectedText: /Finlandia/, setUp: createPart },
  { path: '/files/:fileKey', expectedText: 'Part.pdf', setUp: createPart },
  { path: '/pieces/:pieceId/filing', expectedText: /Piccolo/, setUp: stubFiling },
  { path: '/pieces/:pieceId/filing/:fileId', expectedText: /Set\.pdf/, setUp: stubFiling },
  {
    path: '/moderation',
    expectedText: 'Nothing is waiting',
    async setUp({ server, admin }) {
      findAccount(server.world, admin.user.email).isModerator = true;
      server.stubRoute('GET /submissions', submissionQueueSchema, { submissions: [], waiting: 0 });
      return { as: { ...admin, user: { ...admin.user, isModerator: true } } };
    },
  },
];
