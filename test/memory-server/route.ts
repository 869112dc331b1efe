import type { Language } from '@ripieno/contract/languages';
import type { IncomingMessage } from 'node:http';
import type * as z from 'zod';
import type { Account, SignIn } from './areas/accounts.ts';
import type { World } from './world.ts';

type Address = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface OpenCall<Body> {
  world: World;
  body: Body;
  /** For a body that is not JSON. */
  request: IncomingMessage;
  params: Record<string, string>;
  query: URLSearchParams;
  language: Language;
}

export interface Call<Body = unknown> extends OpenCall<Body> {
  user: Account;
  signIn: SignIn;
}

export interface Route {
  /** Such as `POST /events/:id/rsvp`. Faults and the request log name a route by it. */
  address: Address;
  isOpen: boolean;
  input: z.ZodType | null;
  /** Returns the JSON reply, a Blob for any other kind, or nothing for a 204. */
  handle(call: Call): unknown;
}

/** Marks the reply of a route that creates something. */
export class Created {
  constructor(readonly body: unknown) {}
}

export function route<Body>(
  address: Address,
  input: z.ZodType<Body> | null,
  handle: (call: Call<Body>) => unknown,
): Route {
  return { address, isOpen: false, input, handle };
}

export function openRoute<Body>(
  address: Address,
  input: z.ZodType<Body> | null,
  handle: (call: OpenCall<Body>) => unknown,
): Route {
  return { address, isOpen: true, input, handle };
}

export function matchRoute(routes: Route[], request: string) {
  for (const candidate of routes) {
    const pattern = candidate.address.replaceAll('.', '\\.').replace(/:(\w+)/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(request);
    if (match) return { route: candidate, params: { ...match.groups } };
  }
  return undefined;
}
