import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    FindPlayer: { eventId: string; roleId: string };
    Substitution: { substitutionId: string };
    AskMorePlayers: { substitutionId: string };
    SubstitutionOffer: { offerId: string };
  }
}

export const substitutionRoutes = {
  FindPlayer: {
    path: 'events/:eventId/find-player/:roleId',
    modal: true,
    load: () => import('./FindPlayerScreen.tsx'),
  },
  Substitution: {
    path: 'substitutions/:substitutionId',
    load: () => import('./SubstitutionScreen.tsx'),
  },
  AskMorePlayers: {
    path: 'substitutions/:substitutionId/ask',
    modal: true,
    load: () => import('./AskMorePlayersScreen.tsx'),
  },
  SubstitutionOffer: {
    path: 'substitution-offers/:offerId',
    load: () => import('./OfferScreen.tsx'),
  },
} satisfies RouteTable;
