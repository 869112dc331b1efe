import type { RouteTable } from '../../navigation/route-table.ts';

declare module '../../navigation/route-table.ts' {
  interface ScreenParams {
    Feed: undefined;
    Post: { postId: string };
    NewPost: { authorId?: string } | undefined;
    EditPost: { postId: string };
    PublicPage: { ensembleId: string };
    Following: undefined;
    Followers: undefined;
    FollowRequests: undefined;
    BlockedUsers: undefined;
  }
}

export const feedRoutes = {
  Feed: { path: 'feed', load: () => import('./FeedScreen.tsx') },
  Post: { path: 'posts/:postId', under: 'Network', load: () => import('./PostScreen.tsx') },
  NewPost: {
    path: 'posts/new',
    under: 'Network',
    modal: true,
    load: () => import('./NewPostScreen.tsx'),
  },
  EditPost: {
    path: 'posts/:postId/edit',
    under: 'Network',
    modal: true,
    load: () => import('./EditPostScreen.tsx'),
  },
  PublicPage: {
    path: 'ensembles/:ensembleId/page',
    access: 'open',
    under: 'Network',
    load: () => import('../public-pages/PublicPageScreen.tsx'),
  },
  Following: {
    path: 'following',
    under: 'Network',
    load: () => import('../follows/FollowingScreen.tsx'),
  },
  Followers: {
    path: 'followers',
    under: 'Network',
    load: () => import('../follows/FollowersScreen.tsx'),
  },
  FollowRequests: {
    path: 'follow-requests',
    under: 'Network',
    load: () => import('../follows/FollowersScreen.tsx'),
  },
  BlockedUsers: {
    path: 'blocked',
    under: 'Account',
    load: () => import('../follows/BlockedUsersScreen.tsx'),
  },
} satisfies RouteTable;
