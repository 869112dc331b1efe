import type { LocalFile } from './device-files.ts';
import type { Carrier, Send, Transfer } from './http.ts';

/** Each call resolves to the reply's body, or rejects with `Refusal` or `Unreachable`. */
export interface Api {
  get<Reply>(path: string): Promise<Reply>;
  post<Reply = void>(path: string, body?: unknown): Promise<Reply>;
  put<Reply = void>(path: string, body: unknown): Promise<Reply>;
  patch<Reply = void>(path: string, body: unknown): Promise<Reply>;
  delete<Reply = void>(path: string): Promise<Reply>;
  /** Posts one file as a multipart form. */
  upload<Reply>(path: string, file: LocalFile, transfer?: Transfer): Promise<Reply>;
  /** Resolves to the URI under which the carrier has put the reply. */
  download(path: string, carrier: Carrier): Promise<string>;
}

function formWith({ name, body }: LocalFile): FormData {
  const form = new FormData();
  form.append('name', name);
  form.append('file', body as Blob);
  return form;
}

export function createApi(send: Send): Api {
  return {
    get: path => send({ method: 'get', path }),
    post: (path, body = {}) => send({ method: 'post', path, body }),
    upload: (path, file, transfer = {}) =>
      send({ method: 'post', path, body: formWith(file), transfer }),
    download: (path, carrier) => send({ method: 'get', path, transfer: {}, carrier }),
    put: (path, body) => send({ method: 'put', path, body }),
    patch: (path, body) => send({ method: 'patch', path, body }),
    delete: path => send({ method: 'delete', path }),
  };
}
