import type { ReactNode } from 'react';
import { useRemovePiece } from '../../model/pieces.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { PiecePane } from './PiecePane.tsx';

export default function PieceScreen({ route }: ScreenProps<'Piece'>): ReactNode {
  const { pieceId } = route.params;
  const goBack = useGoBack();
  const removal = useRemovePiece();

  // Leaves first, so that the screen does not ask again for a piece that is gone.
  function remove(): void {
    goBack();
    removal.mutate(pieceId);
  }

  return <PiecePane pieceId={pieceId} onRemove={remove} />;
}
