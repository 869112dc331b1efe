import { Platform } from 'react-native';
import { css, styled } from 'styled-components/native';
import {
  FONT,
  GUTTER,
  MAX_BAR_FONT_SCALE,
  RADIUS,
  toCappedFontLength,
  toFontLength,
  TOUCH_TARGET,
} from './measures.ts';
import type { Tone } from './palettes.ts';

interface TextLook {
  $tone?: Tone;
  $center?: boolean;
  $struck?: boolean;
  $strong?: boolean;
}

// react-native-web positions text by default, which gives each one a paint layer to hit-test.
const STATIC_POSITION = Platform.select({ web: 'position: static;' });

const lettering = (
  size: number,
  line: number,
  font: string,
  tone: Tone = 'ink',
): ReturnType<typeof css<TextLook>> => css<TextLook>`
  font-family: '${({ $strong }) => ($strong ? FONT.semibold : font)}';
  font-size: ${toFontLength(size)};
  line-height: ${toFontLength(line)};
  flex-shrink: 1;
  ${STATIC_POSITION}
  color: ${({ theme, $tone = tone }) => theme[$tone]};
  ${({ $center }) => $center && 'text-align: center;'}
  ${({ $struck }) => $struck && 'text-decoration-line: line-through;'}
`;

export const Title = styled.Text.attrs({ maxFontSizeMultiplier: MAX_BAR_FONT_SCALE })<TextLook>`
  ${lettering(30, 36, FONT.regular)}
  font-size: ${toCappedFontLength(30)};
  line-height: ${toCappedFontLength(36)};
`;

/** A title that does not fit on one line. */
export const LongTitle = styled(Title)`
  font-size: ${toCappedFontLength(24)};
  line-height: ${toCappedFontLength(28)};
`;

export const RowTitle = styled.Text<TextLook>`
  ${lettering(22, 28, FONT.semibold)}
`;

export const Body = styled.Text<TextLook>`
  ${lettering(18, 24, FONT.regular)}
`;

export const Strong = styled.Text<TextLook>`
  ${lettering(18, 24, FONT.semibold)}
`;

export const Detail = styled.Text<TextLook>`
  ${lettering(15, 20, FONT.regular, 'muted')}
`;

export const Small = styled.Text<TextLook>`
  ${lettering(13, 18, FONT.regular, 'muted')}
`;

/** For the tab bar and badges, which cannot wrap. */
export const BarLabel = styled(Small).attrs({ maxFontSizeMultiplier: MAX_BAR_FONT_SCALE })`
  font-size: ${toCappedFontLength(13)};
  line-height: ${toCappedFontLength(18)};
`;

export const Caption = styled.Text<TextLook>`
  ${lettering(14, 18, FONT.semibold, 'muted')}
  letter-spacing: 1px;
  text-transform: uppercase;
`;

interface Spacing {
  $gap?: 0 | 4 | 8 | 12 | 16 | 24;
  $center?: boolean;
}

export const Stack = styled.View<Spacing>`
  gap: ${({ $gap = 8 }) => $gap}px;
  ${({ $center }) => $center && 'align-items: center;'}
`;

/** With large text it wraps by default, unless `$top` aligns an icon with a paragraph. */
export const Inline = styled.View<Spacing & { $wrap?: boolean; $spread?: boolean; $top?: boolean }>`
  flex-direction: row;
  align-items: ${({ $top }) => ($top ? 'flex-start' : 'center')};
  gap: ${({ $gap = 8 }) => $gap}px;
  ${({ theme, $top, $wrap = theme.hasLargeText && !$top }) => $wrap && 'flex-wrap: wrap;'}
  ${({ $center }) => $center && 'justify-content: center;'}
  ${({ $spread }) => $spread && 'justify-content: space-between;'}
`;

/** Takes the room that its siblings leave, and lets long text wrap inside it. */
export const Grow = styled.View`
  flex: 1;
  min-width: 0px;
`;

/** A `Grow` beside a labelled control in an `Inline`. With large text, the control wraps below. */
export const TextColumn = styled(Grow)`
  ${({ theme }) => theme.hasLargeText && 'min-width: 50%;'}
`;

export const Padded = styled(Stack)`
  padding: ${GUTTER}px;
`;

export const Ground = styled(Grow)`
  background-color: ${({ theme }) => theme.ground};
`;

export const Hairline = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.line};
`;

/** The frame around anything that takes a value. */
export const InputBox = styled.View<{ $invalid?: boolean }>`
  flex-direction: row;
  align-items: center;
  min-height: ${TOUCH_TARGET + 2}px;
  border-radius: ${RADIUS}px;
  border-width: 1px;
  border-color: ${({ theme, $invalid }) => ($invalid ? theme.danger : theme.muted)};
  background-color: ${({ theme }) => theme.ground};
`;

export const Input = styled.TextInput.attrs(({ theme }) => ({
  placeholderTextColor: theme.muted,
  keyboardAppearance: theme.isDark ? 'dark' : 'light',
}))`
  flex: 1;
  min-width: 0px;
  min-height: ${({ multiline }) => (multiline ? 120 : TOUCH_TARGET)}px;
  padding: 10px 12px;
  border-radius: ${RADIUS}px;
  font-family: '${FONT.regular}';
  font-size: ${toFontLength(18)};
  color: ${({ theme }) => theme.ink};
`;
