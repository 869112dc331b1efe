import { markup, type Markup } from '../html.ts';
import { groupFacts, type FactGroup } from './facts.ts';
import { DARK_STYLE, formatStyle, type ElementColors } from './mail-colors.ts';
import type { Letter, LetterButton, LetterFact, MailOptions } from './notice.ts';

// The layout uses tables, because classic Outlook applies padding to table cells only.

const FONT =
  "font-family:'Source Sans 3',-apple-system,'Segoe UI',Roboto,Arial,sans-serif;font-size:17px;line-height:1.4";

function renderTable(rows: Markup | Markup[], css = ''): Markup {
  return markup`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed;${css}">${rows}</table>`;
}

function renderCell(colors: ElementColors, css: string, content: Markup): Markup {
  return markup`<td ${formatStyle({ text: 'ink', ...colors }, `${FONT};${css}`)}>${content}</td>`;
}

function renderRow(colors: ElementColors, css: string, content: Markup): Markup {
  return markup`<tr>${renderCell(colors, css, content)}</tr>\n`;
}

function renderLines(text: string): Markup[] {
  return text.split(/\r?\n/).map((line, index) => markup`${index > 0 && markup`<br>`}${line}`);
}

function renderFactValue({ value, url }: LetterFact, index: number): Markup {
  const content = url
    ? markup`<a href="${url}" ${formatStyle({ text: 'accent' }, 'display:block;padding:10px 0')}>${value}</a>`
    : renderLines(value);
  return markup`<div style="margin-top:${index > 0 && !url ? 8 : 0}px">${content}</div>`;
}

function renderFactGroup({ label, facts }: FactGroup): Markup {
  return renderRow(
    { border: 'line' },
    'padding:8px 0;border-top:1px solid',
    markup`<div ${formatStyle({ text: 'muted' }, 'font-size:15px')}>${label}</div>${facts.map(renderFactValue)}`,
  );
}

function renderFacts(facts: LetterFact[] = []): Markup | false {
  return facts.length > 0 && renderTable(groupFacts(facts).map(renderFactGroup), 'margin-top:16px');
}

function renderCode(code: string): Markup {
  const css = 'padding:12px;font-size:34px;font-weight:600;letter-spacing:6px;text-align:center';
  return renderTable(renderRow({ fill: 'panel' }, css, markup`${code}`), 'margin-top:16px');
}

/** As in the app, a main action is filled, and an answer that is not yet chosen is outlined. */
function renderButton({ label, url, tone }: LetterButton): Markup {
  const linkStyle = formatStyle(
    { text: tone ?? 'ground' },
    'display:block;padding:11px 4px;font-weight:600;text-decoration:none',
  );
  return renderCell(
    tone ? { border: tone } : { border: 'accent', fill: 'accent' },
    'border:2px solid;border-radius:4px;text-align:center;mso-padding-alt:11px 4px',
    markup`<a href="${url}" ${linkStyle}>${label}</a>`,
  );
}

function renderButtons(buttons: LetterButton[]): Markup {
  const spacer = markup`<td width="8"></td>`;
  const cells = buttons.map((button, index) => [index > 0 && spacer, renderButton(button)]);
  return renderTable(markup`<tr>${cells}</tr>`, 'margin-top:16px;border-collapse:separate');
}

function renderSmallPrint(content: Markup | string): Markup {
  return markup`<p ${formatStyle({ text: 'muted' }, 'margin:16px 0 0;font-size:15px')}>${content}</p>`;
}

function renderHeader({ ensembleName = 'Ripieno', heading, tone }: Letter): Markup {
  return markup`<div ${formatStyle({ text: 'accent' }, 'margin-top:16px')}>${ensembleName}</div>
<h1 ${formatStyle({ text: tone ?? 'ink' }, 'margin:4px 0 0;font-size:26px;line-height:1.2;font-weight:400')}>${heading}</h1>`;
}

function renderBody({ paragraphs, facts, code, buttons, postscript, footnote }: Letter): Markup {
  return markup`${paragraphs.map(text => markup`<p style="margin:16px 0 0">${renderLines(text)}</p>`)}
${renderFacts(facts)}
${code && renderCode(code)}
${buttons && renderButtons(buttons)}
${renderFacts(postscript)}
${footnote && renderSmallPrint(footnote)}`;
}

function renderFooter({ site, unsubscribe }: MailOptions): Markup {
  const renderLink = ({ label, url }: LetterButton): Markup =>
    renderSmallPrint(markup`<a href="${url}" ${formatStyle({ text: 'muted' })}>${label}</a>`);
  return markup`${renderLink(site)}${unsubscribe && renderLink(unsubscribe)}`;
}

/** A full-width row whose content is a centered column. */
function renderSection(colors: ElementColors, content: Markup, css = 'padding:0'): Markup {
  const row = renderRow({}, 'padding:0 16px 16px;word-break:break-word', content);
  return renderRow(colors, css, renderTable(row, 'max-width:560px;margin:0 auto'));
}

export function renderMailHtml(letter: Letter, options: MailOptions): string {
  // Webmail drops the body element, so each section has its own background.
  const sections = [
    renderSection({ fill: 'panel' }, renderHeader(letter)),
    renderSection({ fill: 'ground' }, renderBody(letter)),
    renderSection(
      { fill: 'ground', border: 'line' },
      renderFooter(options),
      'border-top:1px solid',
    ),
  ];
  return markup`<!doctype html>
<html lang="${options.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${letter.subject}</title><style>${DARK_STYLE}</style></head>
<body ${formatStyle({ fill: 'ground' }, 'margin:0')}>
${renderTable(sections)}
</body></html>`.source;
}
