import type { FileInfo } from '@ripieno/contract/files/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fileFacts } from '../../formatters/files.ts';
import { useFileInfo } from '../../model/files.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { ZoomablePictures } from '../../widgets/files/Gallery.tsx';
import { MediaPlayer } from '../../widgets/files/MediaPlayer.tsx';
import { PdfReader } from '../../widgets/files/PdfReader.tsx';
import { SaveButton } from '../../widgets/files/SaveButton.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';

function OpenedFile({ file }: { file: FileInfo }): ReactNode {
  const { t } = useTranslation('files');
  const heading = { title: file.name, subtitle: fileFacts(file, t) };
  switch (file.kind) {
    case 'pdf':
      return <PdfReader file={file} {...heading} />;
    case 'image':
      return (
        <Screen layout="fill" {...heading} actions={<SaveButton iconOnly file={file} />}>
          <ZoomablePictures pictures={[file]} index={0} />
        </Screen>
      );
    case 'document':
      return (
        <Screen {...heading}>
          <EmptyState
            icon="file-document-outline"
            title={t('noPreview.title')}
            text={t('noPreview.text')}
          >
            <SaveButton filled file={file} />
          </EmptyState>
        </Screen>
      );
    default:
      return (
        <Screen layout="form" title={t(`kinds.${file.kind}`)}>
          <MediaPlayer file={file} />
        </Screen>
      );
  }
}

export default function FileScreen({ route }: ScreenProps<'File'>): ReactNode {
  const { t } = useTranslation('files');
  const query = useFileInfo(route.params.fileKey);
  if (query.data) return <OpenedFile key={query.data.fileKey} file={query.data} />;
  return <WaitingScreen title={t('file')} queries={[query]} />;
}
