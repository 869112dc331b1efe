import type { Piece } from '@ripieno/contract/music/pieces';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useDropPiece, useMovePiece } from '../../model/program.ts';
import { Detail, Inline, Padded } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { Row } from '../../widgets/Row.tsx';
import { PieceNumber } from './PieceNumber.tsx';

/** The program with buttons that move each piece or take it off. */
export function ProgramOrder({
  projectId,
  pieces,
}: {
  projectId: string;
  pieces: Piece[];
}): ReactNode {
  const { t } = useTranslation('music');
  const move = useMovePiece(projectId);
  const drop = useDropPiece(projectId);
  const [lastMove, setLastMove] = useState('');

  // At either end the button stays enabled and does nothing, or it would lose the keyboard's focus.
  function moveTo({ id, title }: Piece, order: number): void {
    if (order < 0 || order >= pieces.length) return;
    move({ pieceId: id, order });
    setLastMove(t('program.moved', { title, number: order + 1 }));
  }

  function takeOff({ id, title }: Piece): void {
    drop.mutate(id, {
      onSuccess: () => Toast.show({ type: 'info', text1: t('program.dropped', { title }) }),
    });
  }

  return (
    <>
      {pieces.map((piece, index) => (
        <Row
          key={piece.id}
          leading={<PieceNumber>{index + 1}</PieceNumber>}
          title={piece.title}
          trailing={
            <Inline $gap={4}>
              <Button
                iconOnly
                icon="arrow-up"
                quiet={index === 0}
                label={t('program.up', { title: piece.title })}
                onPress={() => moveTo(piece, index - 1)}
              />
              <Button
                iconOnly
                icon="arrow-down"
                quiet={index === pieces.length - 1}
                label={t('program.down', { title: piece.title })}
                onPress={() => moveTo(piece, index + 1)}
              />
              <Button
                iconOnly
                icon="playlist-remove"
                tone="danger"
                label={t('program.drop', { title: piece.title })}
                onPress={() => takeOff(piece)}
              />
            </Inline>
          }
        />
      ))}
      <Padded role="status" aria-live="polite">
        <Detail>{lastMove}</Detail>
      </Padded>
    </>
  );
}
