import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { useDevice } from '../contexts/device.tsx';
import type { GlyphProps } from '../services/device.ts';
import type { Tone } from '../theme/palettes.ts';

/** Any Material Design icon. Write names out whole: the web build ships those that it finds. */
export type IconName = GlyphProps['name'];

interface IconProps {
  name: IconName;
  tone?: Tone | 'ground';
  size?: number;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({ name, tone = 'ink', size = 24, label }: IconProps): ReactNode {
  const { Glyph } = useDevice().views;
  const theme = useTheme();
  return (
    <Glyph
      name={name}
      size={size}
      color={theme[tone]}
      accessible={!!label}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
