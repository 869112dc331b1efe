import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pieceCredit } from '../../formatters/piece-credit.ts';
import { useEnsemble } from '../../model/ensembles.ts';
import { useFolderPiece } from '../../model/parts.ts';
import { usePiece } from '../../model/pieces.ts';
import { useIsOnline } from '../../model/use-is-online.ts';
import { Body, Padded } from '../../theme/primitives.ts';
import { useConfirm } from '../../widgets/confirm.tsx';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { Menu } from '../../widgets/Menu.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { ConfirmBanner } from '../accounts/ConfirmBanner.tsx';
import { OwnPart } from '../parts/OwnPart.tsx';
import { PieceSheets } from '../parts/PieceSheets.tsx';
import { Recordings } from './Recordings.tsx';

interface PiecePaneProps {
  pieceId: string;
  /** Offers organizers to remove the piece from the library. */
  onRemove?(): void;
}

/** A piece with its parts and recordings, as a screen or beside a list. */
export function PiecePane({ pieceId, onRemove }: PiecePaneProps): ReactNode {
  const { t } = useTranslation('music');
  const confirm = useConfirm();
  const query = usePiece(pieceId);
  const isOnline = useIsOnline();
  const folderPiece = useFolderPiece(pieceId);
  // The offline sync stores an organizer's own parts, but not their view of all parts.
  const piece = query.data ?? (isOnline ? undefined : folderPiece);
  const ensemble = useEnsemble(piece?.ensembleId);
  if (!piece || !ensemble.data)
    return <WaitingScreen title={t('piece.title')} queries={[query, ensemble]} />;
  const { title, state } = piece;
  const organizes = query.data !== undefined && permits(ensemble.data.permission, 'organizer');

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: t('piece.removeQuestion', { title }),
      text: t('piece.removeText'),
      confirmLabel: t('part.remove'),
      danger: true,
    });
    if (agreed) onRemove?.();
  }

  const menu = (
    <Menu
      label={t('piece.more')}
      items={[
        {
          label: t('piece.remove'),
          icon: 'delete-outline',
          tone: 'danger',
          onPress: () => void askToRemove(),
        },
      ]}
    />
  );

  return (
    <Screen
      title={title}
      subtitle={pieceCredit(piece, t)}
      actions={organizes && onRemove && menu}
      onRefresh={query.refetch}
    >
      {organizes && <ConfirmBanner />}
      {organizes && state !== 'approved' && (
        <Padded>
          <Notice>{t(`state.${state}Text`, { reason: piece.rejectionReason ?? '' })}</Notice>
        </Padded>
      )}
      {organizes ? (
        <>
          <Recordings mayChange piece={piece} />
          <GroupHeading>{t('grid.title')}</GroupHeading>
          <PieceSheets piece={piece} ensemble={ensemble.data} />
        </>
      ) : (
        <>
          <GroupHeading>{t('piece.yourParts')}</GroupHeading>
          <Padded $gap={16}>
            {piece.parts.map(part => (
              <OwnPart key={part.id} part={part} zone={ensemble.data.timeZone} />
            ))}
            {piece.parts.length === 0 && <Body $tone="muted">{t('piece.noOwnPart')}</Body>}
          </Padded>
          <Recordings piece={piece} />
        </>
      )}
    </Screen>
  );
}
