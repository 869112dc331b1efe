import { pickLanguage } from '@ripieno/contract/languages';
import type { PushPayload } from '@ripieno/contract/notifications';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type * as z from 'zod';
import { PUSH_ROUTE } from '../../dev/push-route.ts';
import { expireAccessTokens, findSignIn, requireCaller } from './areas/accounts.ts';
import { notify } from './areas/notifications.ts';
import { Faults } from './faults.ts';
import { Refusal, refuse, validate } from './refusal.ts';
import { Created, matchRoute, openRoute, type Call, type Route } from './route.ts';
import { routes } from './routes.ts';
import { World } from './world.ts';

interface LoggedRequest {
  /** Such as `GET /events/42`. */
  requestLine: string;
  /** The route that matched, if any. */
  address?: string;
  /** Missing while the request waits. */
  status?: number;
}

export type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;

async function send(response: ServerResponse, result: unknown): Promise<void> {
  if (result === undefined) return void response.writeHead(204).end();
  if (result instanceof Blob) {
    const bytes = Buffer.from(await result.arrayBuffer());
    return void response.writeHead(200, { 'content-type': result.type }).end(bytes);
  }
  const { status, body } =
    result instanceof Refusal
      ? result
      : result instanceof Created
        ? { status: 201, body: result.body }
        : { status: 200, body: result };
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/** Ripieno's API without a database, on a free loopback port. */
export async function startMemoryServer() {
  const world = new World();
  const faults = new Faults(world.sockets);
  const log: LoggedRequest[] = [];
  const stubs: Route[] = [];

  async function answer(request: IncomingMessage, logged: LoggedRequest): Promise<unknown> {
    const { pathname, searchParams: query } = new URL(request.url!, world.url);
    const { route, params } =
      matchRoute([...stubs, ...routes], `${request.method} ${pathname}`) ?? refuse('not_found');
    logged.address = route.address;
    await faults.applyTo(route.address);

    const accessToken = request.headers.authorization?.replace('Bearer ', '');
    const caller = route.isOpen ? {} : requireCaller(world, accessToken, route.address);
    const body =
      route.input &&
      validate(route.input, await json(request).catch(() => refuse('unreadable_request')));
    const language = pickLanguage(request.headers['accept-language']?.split(',') ?? []);
    return route.handle({ world, request, body, params, query, language, ...caller } as Call);
  }

  const http = createServer(async (request, response) => {
    if (faults.isUnreachable) return void request.socket.destroy();
    const logged: LoggedRequest = { requestLine: `${request.method} ${request.url}` };
    log.push(logged);
    const result = await answer(request, logged).catch(error =>
      error instanceof Refusal ? error : new Refusal('server_error', error.stack),
    );
    await send(response, result);
    logged.status = response.statusCode;
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  world.url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  const lastMailed = async (email: string) => world.mailed.get(email)!;

  return {
    url: world.url,
    world,
    faults,
    mailedCode: lastMailed,
    mailedInviteToken: lastMailed,
    setTime: (instant: string) => world.setTime(instant),
    expireAccessTokens: () => expireAccessTokens(world),
    notify: (userId: string, payload: PushPayload) => notify(world, userId, payload),
    /** Of each request to a route so far; undefined for one that still waits. */
    statuses: (address: string) =>
      log.filter(logged => logged.address === address).map(logged => logged.status),
    /** Answers `address` with a fixed `reply`, which must satisfy the contract's `schema`. */
    stubRoute(address: Route['address'], schema: z.ZodType, reply: unknown) {
      const body = schema.parse(reply);
      stubs.unshift(openRoute(address, null, () => body));
    },
    getUnmatchedRequests: () =>
      log.filter(logged => !logged.address).map(logged => logged.requestLine),
    WebSocket: world.sockets.clientClass((path, [, accessToken]) => {
      if (faults.isUnreachable) return undefined;
      if (path.startsWith(PUSH_ROUTE)) return path.slice(PUSH_ROUTE.length + 1);
      return findSignIn(world, accessToken)?.user.id;
    }),
    async close() {
      http.close().closeAllConnections();
      await once(http, 'close');
    },
  };
}
