import { screenPath } from '@ripieno/contract/screen-paths';
import { defineNotice } from '../platform/notices/notice.ts';

interface NewParts {
  pieceId: string;
  fileKeys: string[];
  /** The player lost a file that they may have printed. */
  replaces: boolean;
}

interface HeldPart {
  id: string;
  label: string;
  pages: number;
  title: string;
  ensemble: string;
}

export const newPartsNotice = defineNotice<NewParts>({
  name: 'new_parts',
  category: 'messages',
  async compose({ pieceId, fileKeys, replaces }, { sql, recipient, t, links }) {
    const parts = await sql.rows<HeldPart>(
      `SELECT v.id, v.label, v.pages, p.title, e.name AS ensemble
       FROM visible_parts v JOIN pieces p ON p.id = v.piece_id JOIN ensembles e ON e.id = v.ensemble_id
       WHERE v.user_id = $1 AND v.is_own AND v.piece_id = $2 AND v.file_key = ANY($3)
       ORDER BY v.label`,
      [recipient.userId, pieceId, fileKeys],
    );
    const [first] = parts;
    if (!first) return null;
    const { title, ensemble } = first;
    const change = replaces ? 'replaced' : 'added';
    const path = screenPath.part(pieceId, first.id);
    return {
      subject: t(`music:parts.${change}.subject`, { title, ensemble }),
      heading: title,
      paragraphs: [t(`music:parts.${change}.text`, { ensemble })],
      facts: parts.map(({ label, pages }) => ({
        label: label || t('music:parts.score'),
        value: t('music:parts.pages', { count: pages }),
      })),
      buttons: [{ label: t('music:parts.open'), url: links.screen(path) }],
      path,
    };
  },
});
