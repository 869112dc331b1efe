import { request } from 'node:http';

interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  /** FormData and URLSearchParams are sent as forms, and any other value as JSON. */
  body?: unknown;
}

async function encodeBody(body: unknown) {
  if (body === undefined) return {};
  if (!(body instanceof FormData || body instanceof URLSearchParams))
    return { bytes: Buffer.from(JSON.stringify(body)), contentType: 'application/json' };
  const form = new Response(body);
  const contentType = form.headers.get('content-type');
  return { bytes: Buffer.from(await form.arrayBuffer()), contentType };
}

/** Uses `node:http`, because `fetch` takes more CPU time than the server does to answer. */
export async function sendHttpRequest(url: string, { method, headers, body }: HttpRequest) {
  const { bytes, contentType } = await encodeBody(body);
  const bodyHeaders = bytes && { 'content-type': contentType, 'content-length': bytes.length };
  const response = await new Promise((resolve, reject) => {
    request(url, { method, headers: { ...bodyHeaders, ...headers } }, resolve)
      .on('error', reject)
      .end(bytes);
  });
  return {
    status: response.statusCode,
    headers: new Headers(response.headers),
    bytes: Buffer.concat(await response.toArray()),
  };
}
