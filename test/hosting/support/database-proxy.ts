import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy in front of PostgreSQL, through which a test cuts connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const connections = new Set<Socket>();
  let isDown = false;

  const proxy = createServer(connection => {
    if (isDown) return void connection.resetAndDestroy();
    connections.add(connection);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(connection, upstream, connection, () => connections.delete(connection));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: url.href,
    close: () => proxy.close(),
    startOutage() {
      isDown = true;
      connections.forEach(connection => connection.destroy());
    },
    endOutage() {
      isDown = false;
    },
  };
}
