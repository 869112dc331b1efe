import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFetchAhead } from '../../model/persistent-files.ts';
import { useMyParts } from '../../model/parts.ts';
import { usePiece } from '../../model/pieces.ts';
import { neighbourIn, type OpenPart } from '../../model/sheets.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { PdfReader } from '../../widgets/files/PdfReader.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';

/** The viewer. One of the user's own parts opens from their folder alone, and turns on through it. */
export default function PartScreen({ route, navigation }: ScreenProps<'Part'>): ReactNode {
  const { t } = useTranslation('music');
  const { pieceId, partId, projectId } = route.params;
  const [fromEnd, setFromEnd] = useState(false);
  const mine = useMyParts();
  const holders = mine.data?.folders.filter(({ pieces }) =>
    pieces.some(({ parts }) => parts.some(({ id }) => id === partId)),
  );
  const folder = holders?.find(held => held.projectId === projectId) ?? holders?.[0];
  const other = usePiece(folder || mine.isPending ? undefined : pieceId);
  const piece = folder?.pieces.find(({ id }) => id === pieceId) ?? other.data;
  const part = piece?.parts.find(({ id }) => id === partId);
  const [previous, next] = ([-1, 1] as const).map(step =>
    folder?.projectId && piece && part ? neighbourIn(folder, { piece, part }, step) : undefined,
  );

  useFetchAhead(next?.part.fileKey);

  function show(shown: OpenPart, atEnd = false): void {
    setFromEnd(atEnd);
    navigation.setParams({ pieceId: shown.piece.id, partId: shown.part.id });
  }

  if (!piece) return <WaitingScreen title={t('part.title')} queries={[mine, other]} />;
  if (!part) {
    return (
      <Screen title={piece.title}>
        <EmptyState
          icon="file-remove-outline"
          title={t('viewer.gone.title')}
          text={t('viewer.gone.text')}
          action={{
            label: t('viewer.gone.action'),
            onPress: () => navigation.replace('Piece', { pieceId }),
          }}
        />
      </Screen>
    );
  }

  const alternatives = piece.parts.filter(
    ({ id, roleId }) => roleId === part.roleId && id !== partId,
  );
  return (
    <PdfReader
      file={part.file}
      title={piece.title}
      subtitle={part.label || t('score')}
      fromEnd={fromEnd}
      nextTitle={next?.piece.title}
      onPastEnd={next && (() => show(next))}
      onBeforeStart={previous && (() => show(previous, true))}
      menuItems={alternatives.map(alternative => ({
        label: t('part.openNamed', { label: alternative.label || t('score') }),
        icon: 'swap-horizontal',
        onPress: () => show({ piece, part: alternative }),
      }))}
    />
  );
}
