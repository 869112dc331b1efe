import type { FileInfo } from '@ripieno/contract/files/schemas';
import type { FileKind } from '@ripieno/contract/files/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';
import { fileFacts } from '../../formatters/files.ts';
import { TOUCH_TARGET } from '../../theme/measures.ts';
import { Detail, Inline, Strong, TextColumn } from '../../theme/primitives.ts';
import { Icon, type IconName } from '../Icon.tsx';
import { Picture, PictureFrame } from './Picture.tsx';

const FILE_ICONS: Record<FileKind, IconName> = {
  pdf: 'file-pdf-box',
  image: 'image-outline',
  audio: 'music-note',
  video: 'video-outline',
  document: 'file-document-outline',
};

const Line = styled(Inline)`
  min-height: ${TOUCH_TARGET}px;
`;

/** An image's thumbnail, or the icon of any other kind of file. */
export function FileMark({ file }: { file?: FileInfo }): ReactNode {
  if (file?.kind === 'image') return <Picture fileKey={file.fileKey} size={TOUCH_TARGET} />;
  return (
    <PictureFrame $size={TOUCH_TARGET}>
      <Icon name={file ? FILE_ICONS[file.kind] : 'file-outline'} />
    </PictureFrame>
  );
}

interface FileLineProps {
  file?: FileInfo;
  /** Shown while there is no `file`. */
  name?: string;
  /** More lines below the name. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function FileLine({ file, name, children, trailing }: FileLineProps): ReactNode {
  const { t } = useTranslation('files');
  const { hasLargeText } = useTheme();
  return (
    <Line $gap={12}>
      <FileMark file={file} />
      <TextColumn>
        <Strong numberOfLines={hasLargeText ? undefined : 2}>{file?.name ?? name}</Strong>
        {file && <Detail>{fileFacts(file, t)}</Detail>}
        {children}
      </TextColumn>
      <Inline $gap={0}>{trailing}</Inline>
    </Line>
  );
}
