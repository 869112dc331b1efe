import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { getInitials } from '../../formatters/text.ts';
import { Strong } from '../../theme/primitives.ts';
import { Icon } from '../Icon.tsx';
import { Picture, PictureFrame } from './Picture.tsx';

interface AvatarProps {
  /** Null for a deleted user. */
  name: string | null;
  fileKey?: string | null;
  size?: number;
}

const Initials = styled(Strong)<{ $size: number }>`
  font-size: ${({ $size }) => Math.round($size * 0.4)}px;
  line-height: ${({ $size }) => $size}px;
`;

/** A person's or an ensemble's picture, or else their initials. It goes beside their name. */
export function Avatar({ name, fileKey, size = 48 }: AvatarProps): ReactNode {
  const round = { borderRadius: size / 2 };
  const initials = name ? (
    <Initials $size={size} allowFontScaling={false}>
      {getInitials(name)}
    </Initials>
  ) : (
    <Icon name="account-outline" tone="muted" size={size / 2} />
  );
  return fileKey ? (
    <Picture fileKey={fileKey} size={size} style={round}>
      {initials}
    </Picture>
  ) : (
    <PictureFrame aria-hidden $size={size} style={round}>
      {initials}
    </PictureFrame>
  );
}
