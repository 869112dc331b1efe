import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pieceCredit } from '../../formatters/piece-credit.ts';
import { useProgram } from '../../model/program.ts';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { Row } from '../../widgets/Row.tsx';
import { PieceNumber } from './PieceNumber.tsx';

/** On a phone, further rows start below the viewport, so they render after the first frame. */
const INITIAL_ROW_COUNT = 2;

/** The project's program among an event's details. Nothing while there is none. */
export function EventProgram({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('music');
  const navigation = useNavigation();
  const pieces = useProgram(projectId).data?.pieces ?? [];
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  if (pieces.length === 0) return null;
  return (
    <>
      <GroupHeading>{t('program.title')}</GroupHeading>
      {pieces.slice(0, rowLimit).map((piece, index) => (
        <Row
          key={piece.id}
          leading={<PieceNumber>{index + 1}</PieceNumber>}
          title={piece.title}
          detail={pieceCredit(piece, t)}
          onPress={() => navigation.navigate('Piece', { pieceId: piece.id })}
        />
      ))}
    </>
  );
}
