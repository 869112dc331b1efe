import type { Role } from '@ripieno/contract/ensembles/schemas';
import { reviewFiling, type Review } from '@ripieno/contract/filing/review';
import type { DraftFile } from '@ripieno/contract/filing/schemas';
import type { PieceDetail } from '@ripieno/contract/music/parts';
import type { ReactNode } from 'react';
import { useEnsemble } from '../../model/ensembles.ts';
import { useFiling } from '../../model/filing.ts';
import { usePiece } from '../../model/pieces.ts';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';

export interface Draft extends Review {
  piece: PieceDetail;
  roles: Role[];
  files: DraftFile[];
}

interface WithDraftProps {
  pieceId: string;
  title: string;
  children(draft: Draft): ReactNode;
}

export function WithDraft({ pieceId, title, children }: WithDraftProps): ReactNode {
  const piece = usePiece(pieceId);
  const filing = useFiling(pieceId);
  const ensemble = useEnsemble(piece.data?.ensembleId);
  if (!piece.data || !filing.data || !ensemble.data)
    return <WaitingScreen title={title} queries={[piece, filing, ensemble]} />;

  const { files } = filing.data;
  const roles = ensemble.data.sections.flatMap(section => section.roles);
  return children({
    piece: piece.data,
    roles,
    files,
    ...reviewFiling(files, roles, piece.data.parts),
  });
}
