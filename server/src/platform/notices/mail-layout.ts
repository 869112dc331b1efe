import { LIGHT_COLORS } from '@ripieno/contract/colors';
import type { Language } from '@ripieno/contract/languages';
import { markup, type Markup } from '../html.ts';
import type { Letter, LetterButton, LetterFact } from './notice.ts';

// Styles are inline and the layout uses tables, because mail clients drop style sheets.

const FONT = "'Source Sans 3','Segoe UI',Helvetica,Arial,sans-serif";

function withLineBreaks(text: string): Markup[] {
  return text.split(/\r?\n/).map((line, index) => markup`${index > 0 && markup`<br>`}${line}`);
}

function factRow({ label, value, url }: LetterFact): Markup {
  const content = url
    ? markup`<a href="${url}" style="color:${LIGHT_COLORS.accent}">${value}</a>`
    : withLineBreaks(value);
  const cell = `padding:8px 0;border-top:1px solid ${LIGHT_COLORS.line};vertical-align:top`;
  return markup`<tr>
<td style="${cell};padding-right:16px;width:25%;color:${LIGHT_COLORS.muted};word-break:normal">${label}</td>
<td style="${cell}">${content}</td></tr>`;
}

function buttonCell({ label, url, tone }: LetterButton, index: number): Markup {
  return markup`<td style="padding-left:${index > 0 ? 8 : 0}px"><a href="${url}" style="display:block;padding:12px 4px;border-radius:4px;background:${LIGHT_COLORS[tone ?? 'accent']};color:${LIGHT_COLORS.ground};font-weight:600;text-align:center;text-decoration:none">${label}</a></td>`;
}

export function letterAsHtml(
  letter: Letter,
  language: Language,
  unsubscribe?: LetterButton,
): string {
  const { subject, heading, paragraphs, facts, code, buttons, footnote } = letter;
  const table = 'width:100%;margin:16px 0;border-collapse:collapse;font-size:18px';
  return markup`<!doctype html>
<html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${subject}</title></head>
<body style="margin:0;padding:16px 8px;background:${LIGHT_COLORS.panel}">
<div style="max-width:520px;margin:0 auto;padding:24px 20px;background:${LIGHT_COLORS.ground};color:${LIGHT_COLORS.ink};font:18px/1.4 ${FONT};word-break:break-word">
<div style="color:${LIGHT_COLORS.accent};font-size:20px">Ripieno</div>
<h1 style="margin:8px 0 16px;font-size:28px;line-height:1.2;font-weight:400">${heading}</h1>
${paragraphs.map(paragraph => markup`<p style="margin:0 0 12px">${withLineBreaks(paragraph)}</p>`)}
${facts && markup`<table role="presentation" style="${table}">${facts.map(factRow)}</table>`}
${code && markup`<p style="margin:16px 0;padding:12px;background:${LIGHT_COLORS.panel};font-size:34px;font-weight:600;letter-spacing:6px;text-align:center">${code}</p>`}
${buttons && markup`<table role="presentation" style="${table};table-layout:fixed"><tr>${buttons.map(buttonCell)}</tr></table>`}
${footnote && markup`<p style="margin:16px 0 0;color:${LIGHT_COLORS.muted};font-size:15px">${footnote}</p>`}
${unsubscribe && markup`<p style="margin:16px 0 0;font-size:15px"><a href="${unsubscribe.url}" style="color:${LIGHT_COLORS.muted}">${unsubscribe.label}</a></p>`}
</div></body></html>`.source;
}

const linkLine = ({ label, url }: LetterButton): string => `${label}: ${url}`;

export function letterAsText(letter: Letter, unsubscribe?: LetterButton): string {
  const blocks = [
    letter.heading,
    ...letter.paragraphs,
    letter.facts
      ?.map(({ label, value, url }) => `${label}: ${value}${url ? ` ${url}` : ''}`)
      .join('\n'),
    letter.code,
    letter.buttons?.map(linkLine).join('\n'),
    letter.footnote,
    unsubscribe && linkLine(unsubscribe),
  ];
  return blocks.filter(Boolean).join('\n\n');
}
