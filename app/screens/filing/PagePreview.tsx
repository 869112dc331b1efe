import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { usePagePreview } from '../../model/filing.ts';
import { PictureFrame } from '../../widgets/files/Picture.tsx';
import { Icon } from '../../widgets/Icon.tsx';

interface PagePreviewProps {
  fileId: string;
  page: number;
  /** Width over height. The page fills the width, and what does not fit is cut off below. */
  shape: number;
}

const Frame = styled(PictureFrame)<{ $shape: number }>`
  width: 100%;
  aspect-ratio: ${({ $shape }) => $shape};
  border-width: 1px;
  border-color: ${({ theme }) => theme.line};
`;

const Sheet = styled.Image<{ $shape: number }>`
  position: absolute;
  top: 0px;
  width: 100%;
  aspect-ratio: ${({ $shape }) => $shape};
`;

export function PagePreview({ fileId, page, shape }: PagePreviewProps): ReactNode {
  const { data: picture, isError } = usePagePreview(fileId, page);
  return (
    <Frame $shape={shape} aria-hidden>
      {picture ? (
        <Sheet source={{ uri: picture.uri }} $shape={picture.width / picture.height} />
      ) : (
        <Icon name={isError ? 'image-off-outline' : 'file-music-outline'} tone="muted" />
      )}
    </Frame>
  );
}
