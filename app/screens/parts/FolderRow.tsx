import type { Folder, PieceDetail } from '@ripieno/contract/music/parts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsembleTimeZone } from '../../contexts/ensemble-choice.tsx';
import { pieceCredit } from '../../formatters/piece-credit.ts';
import { Detail } from '../../theme/primitives.ts';
import { NarrowStack } from '../../widgets/columns.ts';
import { MediaPlayer } from '../../widgets/files/MediaPlayer.tsx';
import { Icon } from '../../widgets/Icon.tsx';
import { Row } from '../../widgets/Row.tsx';
import { PieceNumber } from '../program/PieceNumber.tsx';
import { OwnPart } from './OwnPart.tsx';
import { useSavedKeys } from './use-saved-keys.ts';

export interface FolderEntry {
  key: string;
  folder: Folder;
  piece: PieceDetail;
  number: number;
}

interface FolderRowProps {
  entry: FolderEntry;
  open: boolean;
  onToggle(): void;
}

function SavedMark({ piece: { parts } }: { piece: PieceDetail }): ReactNode {
  const { t } = useTranslation('music');
  const saved = useSavedKeys();
  if (parts.length === 0) return <Detail>{t('mine.noPart')}</Detail>;
  return parts.every(({ fileKey }) => saved.has(fileKey)) ? (
    <Icon name="check-circle-outline" tone="yes" label={t('mine.saved')} />
  ) : (
    <Icon name="cloud-download-outline" tone="muted" label={t('mine.notSaved')} />
  );
}

export function FolderRow({ entry, open, onToggle }: FolderRowProps): ReactNode {
  const zone = useEnsembleTimeZone(entry.folder.ensembleId);
  const { t } = useTranslation('music');
  const { folder, piece, number } = entry;
  const unfolds = piece.parts.length + piece.recordings.length > 0;
  return (
    <Row
      leading={folder.projectId && <PieceNumber>{number}</PieceNumber>}
      title={piece.title}
      detail={pieceCredit(piece, t)}
      trailing={<SavedMark piece={piece} />}
      expanded={unfolds ? open : undefined}
      onPress={unfolds ? onToggle : undefined}
      footer={
        open &&
        unfolds && (
          <NarrowStack $gap={12}>
            {piece.parts.map(part => (
              <OwnPart
                key={part.id}
                part={part}
                zone={zone}
                projectId={folder.projectId ?? undefined}
              />
            ))}
            {piece.recordings.map(({ id, file }) => (
              <MediaPlayer key={id} file={file} />
            ))}
          </NarrowStack>
        )
      }
    />
  );
}
