import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@ripieno/contract/colors';
import { Markup, markup } from '../html.ts';

const COLOR_PROPERTIES = {
  text: 'color',
  fill: 'background-color',
  border: 'border-color',
} as const;

type ColorRole = keyof typeof COLOR_PROPERTIES;
export type ElementColors = Partial<Record<ColorRole, keyof Colors>>;

/**
 * An element's `style` and `class` attributes. The light colors are inline, for mail clients that
 * drop style sheets, and the classes let `DARK_STYLE` override them.
 */
export function formatStyle(colors: ElementColors, css = ''): Markup {
  const entries = Object.entries(colors) as [ColorRole, keyof Colors][];
  const classNames = entries.map(([role, name]) => `${role}-${name}`);
  const declarations = entries.map(
    ([role, name]) => `${COLOR_PROPERTIES[role]}:${LIGHT_COLORS[name]}`,
  );
  const style = [css, ...declarations].filter(Boolean).join(';');
  return markup`class="${classNames.join(' ')}" style="${style}"`;
}

const darkRules = Object.entries(COLOR_PROPERTIES).flatMap(([role, property]) =>
  Object.entries(DARK_COLORS).map(
    ([name, color]) => `.${role}-${name}{${property}:${color}!important}`,
  ),
);

/** Gmail and classic Outlook ignore the media query. Their dark modes invert the inline colors. */
export const DARK_STYLE = new Markup(`:root{color-scheme:light dark}
@media (prefers-color-scheme:dark){
${darkRules.join('\n')}
}`);
