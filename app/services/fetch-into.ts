import type { Api } from './api.ts';
import type { FileCache } from './device-files.ts';
import { SignInChanged } from './failures.ts';

/** The URI of a cached file, which is downloaded from `path` first if need be. */
export async function fetchInto(
  cache: FileCache,
  key: string,
  api: Api,
  path: string,
): Promise<string> {
  try {
    return (await cache.find(key)) ?? (await api.download(path, cache.carrierInto(key)));
  } catch (error) {
    // It may have arrived after signing out had emptied the cache.
    if (error instanceof SignInChanged) await cache.remove(key);
    throw error;
  }
}
