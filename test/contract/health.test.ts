import { expect, test } from 'vitest';
import { onBothServers } from './support/servers.ts';

onBothServers(server => {
  test('the health route identifies a Ripieno server', async () => {
    const response = await fetch(`${server.url}/health`);
    expect(await response.json()).toEqual({ status: 'ok', service: 'ripieno' });
  });
});
