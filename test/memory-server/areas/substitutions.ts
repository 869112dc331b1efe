import { route } from '../route.ts';

/** Home reads this on every visit. No route of this server creates a substitution. */
export const substitutionRoutes = [
  route('GET /me/substitutions', null, () => ({ offers: [], substitutions: [] })),
];
