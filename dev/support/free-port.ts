import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Any free loopback port, or the wanted one. It rejects if that one is taken. */
export async function freePort(wanted = 0): Promise<number> {
  const probe = createServer().listen(wanted, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
