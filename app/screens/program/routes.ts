import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    Library: { piece?: string } | undefined;
    Piece: { pieceId: string };
    AddPiece: { ensembleId: string; projectId?: string };
    Parts: undefined;
    Part: { pieceId: string; partId: string; projectId?: string };
    Moderation: { tab?: string } | undefined;
  }
}

export const musicRoutes = {
  Library: { path: 'library', load: () => import('./LibraryScreen.tsx') },
  Piece: { path: 'pieces/:pieceId', under: 'Library', load: () => import('./PieceScreen.tsx') },
  AddPiece: {
    path: 'ensembles/:ensembleId/add-piece',
    under: 'Library',
    modal: true,
    load: () => import('../catalog/AddPieceScreen.tsx'),
  },
  Parts: { path: 'parts', load: () => import('../parts/MyPartsScreen.tsx') },
  Part: {
    path: 'pieces/:pieceId/parts/:partId',
    under: 'Parts',
    modal: true,
    load: () => import('../parts/PartScreen.tsx'),
  },
  Moderation: { path: 'moderation', load: () => import('../moderation/ModerationScreen.tsx') },
} satisfies RouteTable;
