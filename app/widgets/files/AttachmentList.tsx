import { useNavigation } from '@react-navigation/native';
import type { FileInfo } from '@ripieno/contract/files/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { FORM_WIDTH, RADIUS } from '../../theme/measures.ts';
import { Inline, Stack } from '../../theme/primitives.ts';
import { Icon } from '../Icon.tsx';
import { Touchable } from '../Touchable.tsx';
import { FileLine } from './FileLine.tsx';
import { Gallery } from './Gallery.tsx';
import { MediaPlayer } from './MediaPlayer.tsx';
import { Picture } from './Picture.tsx';

const Frame = styled(Stack)`
  width: 100%;
  max-width: ${FORM_WIDTH}px;
`;

const Tiles = styled(Inline)`
  margin: -2px;
`;

const Tile = styled(Touchable)<{ $columns: number }>`
  width: ${({ $columns }) => Math.floor(1000 / $columns) / 10}%;
  padding: 2px;
`;

const Opener = styled(Touchable)`
  padding-right: 12px;
  border-radius: ${RADIUS}px;
`;

/** The picture's aspect ratio, clamped to a range that suits a list. */
export const getAspectRatio = ({ width, height }: FileInfo): number =>
  Math.min(2.5, Math.max(1, (width ?? 1) / (height ?? 1)));

/** Pictures as tiles that open a gallery, recordings as players, and other files as lines to open. */
export function AttachmentList({ files }: { files: readonly FileInfo[] }): ReactNode {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const [opened, setOpened] = useState<number>();
  const pictures = files.filter(({ kind }) => kind === 'image');
  const columns = pictures.length === 4 ? 2 : Math.min(3, pictures.length);
  if (files.length === 0) return null;

  function lineFor(file: FileInfo): ReactNode {
    const { fileKey, kind, name } = file;
    if (kind === 'image') return null;
    if (kind === 'audio' || kind === 'video') return <MediaPlayer key={fileKey} file={file} />;
    return (
      <Opener
        key={fileKey}
        aria-label={t('open', { name })}
        onPress={() => navigation.navigate('File', { fileKey })}
      >
        <FileLine file={file} trailing={<Icon name="chevron-right" tone="muted" />} />
      </Opener>
    );
  }

  return (
    <Frame>
      {columns > 0 && (
        <Tiles $wrap $gap={0}>
          {pictures.map((picture, index) => (
            <Tile
              key={picture.fileKey}
              $columns={columns}
              feedback="fade"
              aria-label={t('open', { name: picture.name })}
              onPress={() => setOpened(index)}
            >
              <Picture
                fileKey={picture.fileKey}
                style={{ aspectRatio: columns === 1 ? getAspectRatio(picture) : 1 }}
              />
            </Tile>
          ))}
        </Tiles>
      )}
      {files.map(lineFor)}
      {opened !== undefined && (
        <Gallery pictures={pictures} startAt={opened} onClose={() => setOpened(undefined)} />
      )}
    </Frame>
  );
}
