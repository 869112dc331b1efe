import type { Piece } from '@ripieno/contract/music/pieces';
import { screenPath } from '@ripieno/contract/screen-paths';
import { defineNotice } from '../platform/notices/notice.ts';

export const verdictNotice = defineNotice<{ pieceId: string }>({
  name: 'submission_reviewed',
  category: 'requests',
  async compose({ pieceId }, { sql, recipient, t, links }) {
    const piece = await sql.first<Piece>(
      `SELECT p.* FROM pieces p JOIN active_members m USING (ensemble_id)
       WHERE p.id = $1 AND m.user_id = $2`,
      [pieceId, recipient.userId],
    );
    if (!piece || piece.state === 'pending') return null;
    const { title, composer, state, rejectionReason } = piece;
    const path = screenPath.piece(pieceId);
    return {
      subject: t(`music:verdict.${state}.subject`, { title }),
      heading: title,
      paragraphs: [t(`music:verdict.${state}.text`, { title, composer })],
      facts: rejectionReason ? [{ label: t('music:verdict.reason'), value: rejectionReason }] : [],
      buttons: [{ label: t('music:verdict.open'), url: links.screen(path) }],
      path,
    };
  },
});
