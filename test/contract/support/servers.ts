import { afterAll, beforeAll, beforeEach, describe } from 'vitest';
import { startMemoryServer } from '../../memory-server/server.ts';
import { TestServer } from '../../server/test-server.ts';
import { SCENE_TIME, type Stage } from './scenes.ts';

interface ContractServer extends Stage {
  setTime(instant: string): void;
  close(): Promise<void>;
}

async function startRealServer(): Promise<ContractServer> {
  const server = new TestServer();
  await server.start();
  const lastMail = async (email: string) => (await server.takeMail(email)).at(-1);
  const invitationLink = /\/invitation\/(\S+)/;
  return {
    url: server.anonymous.origin,
    mailedCode: async email => (await lastMail(email)).text.match(/\b\d{6}\b/)[0],
    mailedInviteToken: async email => (await lastMail(email)).text.match(invitationLink)[1],
    setTime: instant => (server.now = new Date(instant)),
    close: () => server.stop(),
  };
}

const SERVERS: [string, () => Promise<ContractServer>][] = [
  ['in-memory', startMemoryServer],
  ['real', startRealServer],
];

/** Declares the same tests once for each server. `server` is filled in before they run. */
export function onBothServers(declareTests: (server: ContractServer) => void): void {
  describe.each(SERVERS)('the %s server', (_name, start) => {
    const server = {} as ContractServer;
    beforeAll(async () => void Object.assign(server, await start()));
    beforeEach(() => server.setTime(SCENE_TIME));
    afterAll(() => server.close());
    declareTests(server);
  });
}
