import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@ripieno/contract/colors';
import { Markup } from '../html.ts';

const formatCssVariables = (colors: Colors): string =>
  Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');

/** The app's two palettes and its measures, for pages that load none of the app. */
export const PAGE_STYLE = new Markup(`
:root {
  color-scheme: dark light;
  ${formatCssVariables(DARK_COLORS)}
}
@media (prefers-color-scheme: light) {
  :root {
    ${formatCssVariables(LIGHT_COLORS)}
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--ground); color: var(--ink); overflow-wrap: anywhere;
  font: 18px/1.35 'Source Sans 3', system-ui, sans-serif;
}
header { background: var(--panel); }
header > div, main { max-width: 560px; margin: 0 auto; padding: 16px; }
header p { color: var(--accent); }
main { display: grid; gap: 16px; }
h1 { font-size: 30px; line-height: 1.2; font-weight: 400; color: var(--tone, var(--ink)); }
h2, .button { font-family: inherit; font-weight: 600; }
h2 { font-size: 22px; }
p, dd { white-space: pre-line; }
.detail, dt { color: var(--muted); font-size: 15px; }
dl { border-bottom: 1px solid var(--line); }
dt { padding-top: 8px; border-top: 1px solid var(--line); }
dd { padding-bottom: 8px; }
.buttons { display: grid; grid-auto-flow: column; grid-auto-columns: 1fr; gap: 8px; }
.button {
  display: grid; place-items: center; width: 100%; min-height: 48px; padding: 4px 8px;
  border: 2px solid var(--accent); border-radius: 4px; background: none; color: var(--ink);
  font-size: 18px; text-align: center; text-decoration: none; cursor: pointer;
}
.button:hover { background: var(--panel); }
.button:active { opacity: 0.7; }
.button:focus-visible { outline: 2px solid var(--ink); outline-offset: 2px; }
.button.filled { border-color: transparent; background: var(--tone, var(--accent)); color: var(--ground); }
a.button { border-color: var(--line); }
.yes { --tone: var(--yes); }
.late { --tone: var(--late); }
.no { --tone: var(--no); }
`);
