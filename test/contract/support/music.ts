import { fileInfoSchema } from '@ripieno/contract/files/schemas';
import { pieceSchema } from '@ripieno/contract/music/pieces';
import { foundBand, type Stage } from './scenes.ts';

/** `foundBand` with Finlandia in its program. `handOut` uploads a form with a PDF for a role. */
export async function bandWithPiece(stage: Stage) {
  const band = await foundBand(stage);
  const { api } = band.admin;
  const name = { title: 'Finlandia', composer: 'Jean Sibelius' };
  const piece = await api.create(pieceSchema, `/ensembles/${band.ensemble.id}/submissions`, name);
  await api.tell(`POST /projects/${band.project.id}/program`, { pieceId: piece.id });

  async function handOut(role: { id: string }, form: FormData) {
    const { fileKey } = await api.create(fileInfoSchema, '/uploads', form);
    await api.tell(`POST /pieces/${piece.id}/parts`, { fileKey, roleIds: [role.id] });
    return fileKey;
  }

  return { ...band, piece, handOut };
}
