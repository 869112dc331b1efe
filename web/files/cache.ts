import type { FileCache } from '../../app/services/device-files.ts';

const PREFIX = '/cached-files/';

/** Rejects if the connection ends before the length that the server announced. */
function readWhole(response: Response, onProgress: (fraction: number) => void): Promise<Blob> {
  const total = Number(response.headers.get('content-length')) || Infinity;
  let received = 0;
  const counted = response.body?.pipeThrough(
    new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, output) {
        received += chunk.length;
        onProgress(received / total);
        output.enqueue(chunk);
      },
    }),
  );
  return new Response(counted, { headers: response.headers }).blob();
}

/**
 * Files as blob URLs. With a name they also rest in Cache Storage; where a browser has none, or no
 * room, they still open but last only as long as the page.
 */
export function browserCache(name?: string): FileCache {
  const uris = new Map<string, string>();
  const storage = async (): Promise<Cache | undefined> =>
    name ? globalThis.caches?.open(name).catch(() => undefined) : undefined;

  function uriFor(key: string, blob: Blob): string {
    const uri = uris.get(key) ?? URL.createObjectURL(blob);
    uris.set(key, uri);
    return uri;
  }

  function release(key: string): void {
    URL.revokeObjectURL(uris.get(key) ?? '');
    uris.delete(key);
  }

  return {
    async find(key) {
      const stored = uris.has(key) ? undefined : await (await storage())?.match(PREFIX + key);
      return stored ? uriFor(key, await stored.blob()) : (uris.get(key) ?? null);
    },

    carrierInto: key => async request => {
      const response = await fetch(request.url, {
        headers: request.headers,
        signal: request.signal,
      });
      const { status } = response;
      if (status !== 200) return { status, data: await response.json() };
      // A Wi-Fi portal's page is not the file.
      if (response.headers.get('content-type')?.startsWith('text/html'))
        return { status: 0, data: null };
      const blob = await readWhole(response, request.onProgress);
      const entry = new Response(blob, { headers: { 'content-length': String(blob.size) } });
      await (await storage())?.put(PREFIX + key, entry).catch(console.warn);
      return { status, data: uriFor(key, blob) };
    },

    async list() {
      const cache = await storage();
      const entries = ((await cache?.keys()) ?? []).map(async request => ({
        key: new URL(request.url).pathname.slice(PREFIX.length),
        size: Number((await cache?.match(request))?.headers.get('content-length') ?? 0),
      }));
      return Promise.all(entries);
    },

    async remove(key) {
      release(key);
      await (await storage())?.delete(PREFIX + key);
    },

    async clear() {
      [...uris.keys()].forEach(release);
      if (name) await globalThis.caches?.delete(name);
    },
  };
}
