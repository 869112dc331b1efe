import { myPartsSchema, pieceDetailSchema } from '@ripieno/contract/music/parts';
import { pieceListSchema } from '@ripieno/contract/music/pieces';
import { expect, test } from 'vitest';
import { fileForm, tinyPdf } from '../server/files.ts';
import { bandWithPiece } from './support/music.ts';
import { onBothServers } from './support/servers.ts';

onBothServers(server => {
  test('a player gets the program, and only their own part of it', async () => {
    const { admin, player, ensemble, project, piece, handOut } = await bandWithPiece(server);
    const [own, other] = ensemble.sections[0].roles;
    const form = fileForm('Part.pdf', await tinyPdf());
    const [ownKey, otherKey] = [await handOut(own, form), await handOut(other, form)];

    for (const path of [`/projects/${project.id}/program`, `/ensembles/${ensemble.id}/pieces`])
      expect(await player.api.ask(pieceListSchema, `GET ${path}`)).toEqual({ pieces: [piece] });
    expect((await player.api.ask(myPartsSchema, 'GET /parts')).folders).toMatchObject([
      { theme: project.theme, pieces: [{ parts: [{ label: own.name, fileKey: ownKey }] }] },
    ]);
    expect(await player.api.refusalCode(`GET /files/${otherKey}`)).toBe('not_found');
    expect((await admin.api.ask(pieceDetailSchema, `GET /pieces/${piece.id}`)).parts).toHaveLength(
      2,
    );
  });
});
