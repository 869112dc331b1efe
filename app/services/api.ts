import type { Send } from './http.ts';

/** Each call resolves to the reply's body, or rejects with `Refusal` or `Unreachable`. */
export interface Api {
  get<Reply>(path: string): Promise<Reply>;
  post<Reply = void>(path: string, body?: unknown): Promise<Reply>;
  put<Reply = void>(path: string, body: unknown): Promise<Reply>;
  patch<Reply = void>(path: string, body: unknown): Promise<Reply>;
  delete<Reply = void>(path: string): Promise<Reply>;
}

export function createApi(send: Send): Api {
  return {
    get: path => send({ method: 'get', path }),
    post: (path, body = {}) => send({ method: 'post', path, body }),
    put: (path, body) => send({ method: 'put', path, body }),
    patch: (path, body) => send({ method: 'patch', path, body }),
    delete: path => send({ method: 'delete', path }),
  };
}
