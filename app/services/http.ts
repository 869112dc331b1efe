import { COOKIE_SESSION_HEADER } from '@ripieno/contract/accounts/terms';
import { SECOND } from '@ripieno/contract/durations';
import type { RefusalBody } from '@ripieno/contract/refusals';
import axios, { isAxiosError } from 'axios';
import { Refusal, Unreachable } from './failures.ts';

const TIME_LIMIT = 20 * SECOND;

export interface Call {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  body?: unknown;
  accessToken?: string;
}

export type Send = <Reply>(call: Call) => Promise<Reply>;

interface HttpOptions {
  serverUrl: string;
  usesCookie: boolean;
  language(): string;
  unreachableMessage(): string;
}

export function createHttp(options: HttpOptions): Send {
  const client = axios.create({
    baseURL: options.serverUrl,
    allowAbsoluteUrls: false,
    timeout: TIME_LIMIT,
    headers: options.usesCookie ? { [COOKIE_SESSION_HEADER]: '1' } : {},
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError<Partial<RefusalBody> | null>(error)) throw error;
    const { status = 0, data } = error.response ?? {};
    // A 4xx without our body comes from a proxy or a Wi-Fi portal, and refuses nothing.
    if (!data?.code || !data.message) throw new Unreachable(options.unreachableMessage());
    if (status >= 500) throw new Unreachable(data.message);
    throw new Refusal({ code: data.code, message: data.message, fields: data.fields });
  });

  return async <Reply>({ method, path, body, accessToken }: Call): Promise<Reply> => {
    const response = await client.request<Reply>({
      method,
      url: path,
      data: body,
      headers: {
        'Accept-Language': options.language(),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
    });
    return response.data;
  };
}
