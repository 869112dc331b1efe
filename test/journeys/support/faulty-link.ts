import { once } from 'node:events';
import { createServer, request } from 'node:http';

/** Relays HTTP to a test's server, and drops the connection partway through the reply for one path. */
export async function openFaultyLink(serverUrl: string, faultyPath: string) {
  const link = { url: '', cutsShort: true };
  const relay = createServer((asked, reply) => {
    const { method, headers, url } = asked;
    const onward = request(serverUrl + url, { method, headers }, response => {
      reply.writeHead(response.statusCode, response.headers);
      if (url !== faultyPath || !link.cutsShort) return void response.pipe(reply);
      response.once('data', chunk => reply.write(chunk.subarray(0, 100), () => reply.destroy()));
    });
    asked.pipe(onward.on('error', () => reply.destroy()));
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  link.url = `http://127.0.0.1:${relay.address().port}`;
  return link;
}
