import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { APP_BASE, screenPath } from '@ripieno/contract/screen-paths';
import { id } from '@ripieno/contract/values';
import { Database, type Sql } from '../platform/database.ts';
import { WEB_CLIENT_FOLDER } from '../platform/folders.ts';
import { markup } from '../platform/html.ts';
import { truncateText } from '../platform/truncate-text.ts';
import { findPublicSummary } from './public-pages.queries.ts';

const DESCRIPTION_LENGTH = 200;

/** Adds Open Graph tags to `html`. Returns it unchanged unless `ensembleId` is a public ensemble's. */
export async function addLinkPreview(sql: Sql, html: string, ensembleId: string): Promise<string> {
  const ensemble = id.safeParse(ensembleId).success && (await findPublicSummary(sql, ensembleId));
  if (!ensemble) return html;
  const summary = [ensemble.city, ensemble.description].filter(Boolean).join(' · ');
  const tags = markup`<meta property="og:type" content="website">
<meta property="og:site_name" content="Ripieno">
<meta property="og:title" content="${ensemble.name}">
<meta property="og:description" content="${truncateText(summary.replace(/\s+/g, ' '), DESCRIPTION_LENGTH)}">`;
  // A replacement string would expand `$&` and the like in the ensemble's text.
  return html.replace('<title>', titleTag => tags.source + titleTag);
}

/** Chat apps run no script when they preview a link, so the server puts the tags in the page. */
export function serveLinkPreviews(app: NestFastifyApplication): void {
  const fastify = app.getHttpAdapter().getInstance();
  const db = app.get(Database);
  const path = APP_BASE + screenPath.publicPage(':ensembleId');
  fastify.get<{ Params: { ensembleId: string } }>(path, async ({ params }, reply) => {
    const html = await readFile(join(WEB_CLIENT_FOLDER, 'index.html'), 'utf8');
    const page = await addLinkPreview(db, html, params.ensembleId);
    return reply.type('text/html; charset=utf-8').send(page);
  });
}
