import type { CatalogPiece } from '@ripieno/contract/music/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pieceCredit } from '../../formatters/piece-credit.ts';
import { Icon } from '../../widgets/Icon.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { Row } from '../../widgets/Row.tsx';
import { SubmissionState } from './SubmissionState.tsx';
import type { PieceAdding } from './use-piece-adding.ts';

/** A piece of the catalog that one tap adds. */
export function MatchRow({
  piece,
  adding,
}: {
  piece: CatalogPiece;
  adding: PieceAdding;
}): ReactNode {
  const { t } = useTranslation('music');
  const held = adding.holds(piece.id);
  return (
    <Row
      title={piece.title}
      detail={pieceCredit(piece, t)}
      trailing={held ? <Icon name="check" tone="yes" /> : <Icon name="plus" tone="accent" />}
      onPress={held ? undefined : () => adding.pick({ catalogPieceId: piece.id })}
    >
      {piece.inLibrary && (
        <Remark icon="bookshelf">
          {t(held && adding.toProgram ? 'add.inProgram' : 'add.inLibrary')}
        </Remark>
      )}
      <SubmissionState state={piece.state} />
    </Row>
  );
}
