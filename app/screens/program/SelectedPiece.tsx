import type { ReactNode } from 'react';
import type { ProjectSubject } from '../projects/project-subject.ts';
import { PiecePane } from './PiecePane.tsx';
import { useSelectedPieceId } from './use-selected-piece-id.ts';

export default function SelectedPiece(subject: ProjectSubject): ReactNode {
  const pieceId = useSelectedPieceId(subject);
  return pieceId ? <PiecePane key={pieceId} pieceId={pieceId} /> : null;
}
