import { randomUUID } from 'node:crypto';
import { insertPieces } from '../../server/src/catalog/catalog.queries.ts';
import { appointModerator } from '../../server/src/host/moderators.ts';
import { ok } from './client.ts';
import { tinyPdf, upload } from './files.ts';
import { bandWithProject } from './schedule.ts';
import type { TestServer } from './test-server.ts';

/** Puts `[title, composer, arranger?]` lines into the approved catalog, and gives their ids. */
export const listInCatalog = (server: TestServer, lines: string[][]) =>
  insertPieces(
    server.db,
    lines.map(([title, composer, arranger = '']) => ({ title, composer, arranger })),
    'approved',
    server.now,
  );

export async function newModerator(server: TestServer) {
  const person = await server.person();
  await appointModerator.run(server.db, person.email);
  return person;
}

/** `bandWithProject` with ways to add pieces to its program and parts to those. */
export async function bandWithMusic(server: TestServer, fields = {}) {
  const band = await bandWithProject(server, fields);
  const { admin, project } = band;
  const submit = (name = {}) =>
    admin.post(`/ensembles/${band.id}/submissions`, {
      title: 'March',
      composer: randomUUID(),
      ...name,
    });
  return {
    ...band,
    submit,
    async program(title = 'March') {
      const piece = await ok(submit({ title }));
      await ok(admin.post(`/projects/${project.id}/program`, { pieceId: piece.id }));
      return piece;
    },
    /** Gives the part of the first of the roles. */
    async handOut(piece, roles: string[] | 'score', { label = '', pages = ['Page 1'] } = {}) {
      const { fileKey } = await upload(admin, 'Part.pdf', tinyPdf(pages));
      const roleIds = roles === 'score' ? roles : roles.map(band.roleId);
      await ok(admin.post(`/pieces/${piece.id}/parts`, { fileKey, roleIds, label }));
      const { parts } = await ok(admin.get(`/pieces/${piece.id}`));
      return parts.find(part => part.fileKey === fileKey && !part.isBorrowed);
    },
  };
}
