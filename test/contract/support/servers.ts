import { afterAll, beforeAll, beforeEach, describe } from 'vitest';
import { startMemoryServer } from '../../memory-server/server.ts';
import { SCENE_TIME, type Stage } from './scenes.ts';

export interface ContractServer extends Stage {
  setTime(instant: string): void;
  close(): Promise<void>;
}

const SERVERS: [string, () => Promise<ContractServer>][] = [['in-memory', startMemoryServer]];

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
