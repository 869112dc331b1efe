import { screenPath } from '@ripieno/contract/screen-paths';
import { defineNotice } from '../platform/notices/notice.ts';
import { listOwnPartsInFiles } from './parts.queries.ts';

interface NewParts {
  pieceId: string;
  fileKeys: string[];
  /** The player lost a file that they may have printed. */
  replaces: boolean;
}

export const newPartsNotice = defineNotice<NewParts>({
  name: 'new_parts',
  category: 'messages',
  async compose({ pieceId, fileKeys, replaces }, { sql, recipient, t, links }) {
    const parts = await listOwnPartsInFiles(sql, recipient.userId, pieceId, fileKeys);
    const [first] = parts;
    if (!first) return null;
    const { title, ensembleName: ensemble } = first;
    const change = replaces ? 'replaced' : 'added';
    const path = screenPath.part(pieceId, first.id);
    const facts = parts.map(({ label, pages }) => ({
      label: t('music:parts.yours', { count: parts.length }),
      value: `${label || t('music:parts.score')} · ${t('music:parts.pages', { count: pages })}`,
    }));
    return {
      subject: t(`music:parts.${change}.subject`, { title, ensemble }),
      ensembleName: ensemble,
      heading: title,
      paragraphs: [t(`music:parts.${change}.text`, { ensemble })],
      summary: facts.map(({ value }) => value).join('\n'),
      facts,
      buttons: [{ label: t('music:parts.open'), url: links.screen(path) }],
      path,
    };
  },
});
