import type { Language } from '@ripieno/contract/languages';
import { APP_BASE } from '@ripieno/contract/screen-paths';
import type { FastifyReply } from 'fastify';
import { markup, type Markup } from '../html.ts';
import { groupFacts } from '../notices/facts.ts';
import type { LetterFact, Tone } from '../notices/notice.ts';
import { PAGE_STYLE } from './page-style.ts';

export const POST_ON_OPEN_SCRIPT = '/pages/post-on-open.js';

/** A page that the server draws itself, for links in mail that must work without signing in. */
export interface Page {
  status?: number;
  language: Language;
  /** Shown above the heading. */
  ensembleName?: string;
  heading: string;
  tone?: Tone;
  content: Markup;
}

interface PostButton {
  label: string;
  action: string;
  /** Fills the button with this colour. */
  fill?: Tone | 'accent';
  /** For one of several options. */
  chosen?: boolean;
  /** A script presses it as the page opens, and adds the field `by=script`. */
  postsOnOpen?: boolean;
}

export function postButton({ label, action, fill, chosen, postsOnOpen }: PostButton): Markup {
  const pressed = chosen !== undefined && markup` aria-pressed="${String(chosen)}"`;
  return markup`<form method="post" action="${action}">
<button class="button${fill && ` filled ${fill}`}"${pressed}>${label}</button>
${postsOnOpen && markup`<script src="${POST_ON_OPEN_SCRIPT}"></script>`}</form>`;
}

export function linkButton(label: string, url: string): Markup {
  return markup`<a class="button" href="${url}">${label}</a>`;
}

export function factList(facts: LetterFact[]): Markup {
  const groups = groupFacts(facts).map(
    group =>
      markup`<dt>${group.label}</dt>${group.facts.map(({ value }) => markup`<dd>${value}</dd>`)}`,
  );
  return markup`<dl>${groups}</dl>`;
}

export function sendPage(
  reply: FastifyReply,
  { status = 200, language, ensembleName = 'Ripieno', heading, tone, content }: Page,
): void {
  const page = markup`<!doctype html>
<html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><meta name="robots" content="noindex">
<title>${heading} · Ripieno</title><link rel="icon" href="data:,">
<link rel="stylesheet" href="${APP_BASE}/fonts.css"><style>${PAGE_STYLE}</style></head>
<body><header><div><p>${ensembleName}</p><h1 class="${tone}">${heading}</h1></div></header>
<main>${content}</main></body></html>`;
  void reply.status(status).type('text/html; charset=utf-8').send(page.source);
}
