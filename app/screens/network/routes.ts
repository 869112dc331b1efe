import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    Network: { tab?: string } | undefined;
    Map: undefined;
    Profile: { userId: string };
    EditProfile: undefined;
    NewAnnouncement: undefined;
    EditAnnouncement: { announcementId: string };
    Positions: { ensembleId: string };
    EditListing: { ensembleId: string };
  }
}

export const networkRoutes = {
  Network: { path: 'network', load: () => import('./NetworkScreen.tsx') },
  Map: { path: 'map', load: () => import('../map/MapScreen.tsx') },
  Profile: {
    path: 'people/:userId',
    under: 'Network',
    load: () => import('../profiles/ProfileScreen.tsx'),
  },
  EditProfile: {
    path: 'profile/edit',
    modal: true,
    load: () => import('../profiles/EditProfileScreen.tsx'),
  },
  NewAnnouncement: {
    path: 'announcements/new',
    under: 'Network',
    modal: true,
    load: () => import('../announcements/NewAnnouncementScreen.tsx'),
  },
  EditAnnouncement: {
    path: 'announcements/:announcementId/edit',
    under: 'Network',
    modal: true,
    load: () => import('../announcements/EditAnnouncementScreen.tsx'),
  },
  Positions: {
    path: 'ensembles/:ensembleId/positions',
    under: 'Network',
    load: () => import('../positions/PositionsScreen.tsx'),
  },
  EditListing: {
    path: 'ensembles/:ensembleId/listing',
    under: 'Network',
    modal: true,
    load: () => import('../map/EditListingScreen.tsx'),
  },
} satisfies RouteTable;
