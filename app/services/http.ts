import { COOKIE_SESSION_HEADER } from '@ripieno/contract/accounts/terms';
import { SECOND } from '@ripieno/contract/durations';
import type { RefusalBody } from '@ripieno/contract/refusals';
import axios, { AxiosError, isAxiosError } from 'axios';
import { Refusal, Unreachable } from './failures.ts';

const TIME_LIMIT = 20 * SECOND;
/** A file may take any time, as long as it moves. */
const STALL_LIMIT = 90 * SECOND;

export interface Transfer {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

interface HttpResponse<Body = unknown> {
  status: number;
  data: Body;
}

/** Makes a GET by the device's own means, so that a large reply goes to its storage. */
export type Carrier = (
  request: Required<Transfer> & { url: string; headers: Record<string, string> },
) => Promise<HttpResponse>;

export interface Call {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  body?: unknown;
  accessToken?: string;
  /** For a call that moves a file. */
  transfer?: Transfer;
  carrier?: Carrier;
}

export type Send = <Reply>(call: Call) => Promise<Reply>;

interface HttpOptions {
  serverUrl: string;
  usesCookie: boolean;
  language(): string;
  unreachableMessage(): string;
  /** Reports whether a request got a response from the server itself. */
  onReachability(isReachable: boolean): void;
}

/** Ends a transfer that is cancelled or has stalled. */
async function watched<Reply>(
  { signal, onProgress }: Transfer,
  move: (transfer: Required<Transfer>) => Promise<Reply>,
): Promise<Reply> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stall = setTimeout(abort, STALL_LIMIT);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    return await move({
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(stall);
        stall = setTimeout(abort, STALL_LIMIT);
        onProgress?.(fraction);
      },
    });
  } finally {
    clearTimeout(stall);
    signal?.removeEventListener('abort', abort);
  }
}

/** An error response without `code` and `message` comes from a proxy or a Wi-Fi portal. */
function hasRefusalBody(response?: HttpResponse): response is HttpResponse<RefusalBody> {
  const { code, message } = (response?.data ?? {}) as Partial<RefusalBody>;
  return !!code && !!message;
}

export function createHttp(options: HttpOptions): Send {
  const client = axios.create({
    baseURL: options.serverUrl,
    allowAbsoluteUrls: false,
    timeout: TIME_LIMIT,
    headers: options.usesCookie ? { [COOKIE_SESSION_HEADER]: '1' } : {},
  });

  function createFailure(response?: HttpResponse): Error {
    if (!hasRefusalBody(response)) return new Unreachable(options.unreachableMessage());
    return response.status >= 500
      ? new Unreachable(response.data.message)
      : new Refusal(response.data);
  }

  client.interceptors.response.use(
    response => {
      // The API never responds with HTML. A Wi-Fi portal does.
      const isFromServer = !String(response.headers['content-type']).startsWith('text/html');
      options.onReachability(isFromServer);
      if (!isFromServer) throw createFailure();
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error)) throw error;
      if (error.code !== AxiosError.ERR_CANCELED)
        options.onReachability(hasRefusalBody(error.response));
      throw createFailure(error.response);
    },
  );

  return async <Reply>(call: Call): Promise<Reply> => {
    const { method, path, body, accessToken, transfer, carrier } = call;
    const headers = {
      'Accept-Language': options.language(),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    };
    const request = { method, url: path, data: body, headers };
    if (!transfer) return (await client.request<Reply>(request)).data;

    return watched(transfer, async ({ signal, onProgress }) => {
      if (carrier) {
        const url = options.serverUrl + path;
        const carried = await carrier({ url, headers, signal, onProgress }).catch(() => undefined);
        if (carried?.status !== 200) throw createFailure(carried);
        return carried.data as Reply;
      }
      const response = await client.request<Reply>({
        ...request,
        signal,
        timeout: 0,
        headers: { ...headers, 'Content-Type': 'multipart/form-data' },
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      return response.data;
    });
  };
}
