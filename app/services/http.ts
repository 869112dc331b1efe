import { COOKIE_SESSION_HEADER } from '@ripieno/contract/accounts/terms';
import { SECOND } from '@ripieno/contract/durations';
import type { RefusalBody } from '@ripieno/contract/refusals';
import axios, { isAxiosError } from 'axios';
import { Refusal, Unreachable } from './failures.ts';

const TIME_LIMIT = 20 * SECOND;
/** A file may take any time, as long as it moves. */
const STALL_LIMIT = 90 * SECOND;

export interface Transfer {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Makes a GET by the device's own means, so that a large reply goes to its storage. */
export type Carrier = (
  request: Required<Transfer> & { url: string; headers: Record<string, string> },
) => Promise<{ status: number; data: unknown }>;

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

export function createHttp(options: HttpOptions): Send {
  const client = axios.create({
    baseURL: options.serverUrl,
    allowAbsoluteUrls: false,
    timeout: TIME_LIMIT,
    headers: options.usesCookie ? { [COOKIE_SESSION_HEADER]: '1' } : {},
  });

  function failureOf(response?: { status: number; data: unknown }): Error {
    const { code, message, ...details } = (response?.data ?? {}) as Partial<RefusalBody>;
    // A 4xx without our body comes from a proxy or a Wi-Fi portal, and refuses nothing.
    if (!response || !code || !message) return new Unreachable(options.unreachableMessage());
    return response.status >= 500
      ? new Unreachable(message)
      : new Refusal({ code, message, ...details });
  }

  client.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? failureOf(error.response) : error;
  });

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
        if (carried?.status !== 200) throw failureOf(carried);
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
