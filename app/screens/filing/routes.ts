import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    FileParts: { pieceId: string };
    Cuts: { pieceId: string; fileId: string };
  }
}

export const filingRoutes = {
  FileParts: {
    path: 'pieces/:pieceId/filing',
    under: 'Library',
    modal: true,
    load: () => import('./FilePartsScreen.tsx'),
  },
  Cuts: {
    path: 'pieces/:pieceId/filing/:fileId',
    under: 'Library',
    modal: true,
    load: () => import('./CutsScreen.tsx'),
  },
} satisfies RouteTable;
