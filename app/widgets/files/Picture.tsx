import type { ReactNode } from 'react';
import { Image, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';
import { usePictureUri } from '../../model/files.ts';
import { RADIUS } from '../../theme/measures.ts';
import { Icon } from '../Icon.tsx';

interface PictureProps {
  fileKey: string;
  /** For screen readers, unless a text beside the picture says the same. */
  label?: string;
  /** The side of a square. Otherwise `style` gives the size. */
  size?: number;
  style?: StyleProp<ViewStyle>;
  /** Shown until the picture has come, and if it does not. */
  children?: ReactNode;
}

export const PictureFrame = styled.View<{ $size?: number }>`
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${RADIUS}px;
  background-color: ${({ theme }) => theme.line};
  ${({ $size }) => $size && `width: ${$size}px; height: ${$size}px;`}
`;

/** The thumbnail of a stored image, cropped to its frame. */
export function Picture({ fileKey, label, size, style, children }: PictureProps): ReactNode {
  const { data: uri, isError } = usePictureUri(fileKey);
  const standIn = children ?? (
    <Icon name={isError ? 'image-off-outline' : 'image-outline'} tone="muted" />
  );
  return (
    <PictureFrame
      $size={size}
      style={style}
      accessible={!!label}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
      ) : (
        standIn
      )}
    </PictureFrame>
  );
}
