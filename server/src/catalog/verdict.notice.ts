import { screenPath } from '@ripieno/contract/screen-paths';
import { defineNotice } from '../platform/notices/notice.ts';
import { findSubmittedPiece } from './moderation.queries.ts';

export const verdictNotice = defineNotice<{ pieceId: string }>({
  name: 'submission_reviewed',
  category: 'requests',
  async compose({ pieceId }, { sql, recipient, t, links }) {
    const piece = await findSubmittedPiece(sql, recipient.userId, pieceId);
    if (!piece || piece.state === 'pending') return null;
    const { title, composer, state, rejectionReason } = piece;
    const path = screenPath.piece(pieceId);
    return {
      subject: t(`music:verdict.${state}.subject`, { title }),
      ensembleName: piece.ensembleName,
      heading: title,
      paragraphs: [t(`music:verdict.${state}.text`, { title, composer })],
      facts: rejectionReason ? [{ label: t('music:verdict.reason'), value: rejectionReason }] : [],
      buttons: [{ label: t('music:verdict.open'), url: links.screen(path) }],
      path,
    };
  },
});
