// These lists are always empty. A test that needs content overrides them with stubRoute.
import { route } from '../route.ts';

export const feedRoutes = [
  route('GET /feed', null, () => ({ posts: [], next: null })),
  route('GET /feed/concerts', null, () => ({ events: [] })),
  route('GET /authors/:id/posts', null, () => ({ posts: [], next: null })),
  route('GET /me/follows', null, () => ({ follows: [] })),
  route('GET /me/followers', null, () => ({ followers: [], next: null })),
];
