import type { ReactNode } from 'react';
import { glyphs } from 'virtual:fonts';
import type { GlyphProps } from '../../app/services/device.ts';

export function Glyph({ name, size, color, ...props }: GlyphProps): ReactNode {
  const codePoint = glyphs[name];
  return (
    <span
      className="glyph"
      role={props.role}
      aria-label={props['aria-label']}
      aria-hidden={props['aria-hidden']}
      data-glyph={codePoint ? String.fromCodePoint(codePoint) : '?'}
      style={{ fontSize: size, color }}
    />
  );
}
