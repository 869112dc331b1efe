import { once } from 'node:events';
import { SOCKET_PROTOCOL } from '@ripieno/contract/realtime';
import WebSocket from 'ws';
import { sendHttpRequest } from './http-request.ts';

/** Calls the API as the app does, with one refresh after a 401. Without a session it is anonymous. */
export class Client {
  constructor(
    readonly origin: string,
    public session?,
  ) {}

  get id() {
    return this.session.user.id;
  }
  get email() {
    return this.session.user.email;
  }
  get name() {
    return this.session.user.name;
  }

  get = (path: string, headers?) => this.request('GET', path, undefined, headers);
  post = (path: string, body: unknown = {}, headers?) => this.request('POST', path, body, headers);
  put = (path: string, body: unknown = {}) => this.request('PUT', path, body);
  patch = (path: string, body: unknown = {}) => this.request('PATCH', path, body);
  delete = (path: string, body?: unknown) => this.request('DELETE', path, body);

  async request(method: string, path: string, body?: unknown, headers = {}) {
    const reply = await this.send(method, path, body, headers);
    if (reply.status !== 401 || !this.session) return reply;
    const renewed = await this.send('POST', '/auth/refresh', {
      refreshToken: this.session.refreshToken,
    });
    if (renewed.status !== 200) return reply;
    this.session = renewed.body;
    return this.send(method, path, body, headers);
  }

  /** One exchange, with no refresh. A FormData body goes as multipart. */
  async send(method: string, path: string, body?: unknown, headers = {}) {
    const reply = await sendHttpRequest(this.origin + path, {
      method,
      body,
      headers: {
        ...(this.session && { authorization: `Bearer ${this.session.accessToken}` }),
        ...headers,
      },
    });
    const text = reply.bytes.toString();
    const isJson = text.length > 0 && reply.headers.get('content-type')?.includes('json');
    return { ...reply, body: isJson ? JSON.parse(text) : text };
  }

  /** Opens /ws. `events` fills as they arrive, and `closed` gives the close code. */
  async listen() {
    await this.get('/me');
    const socket = new WebSocket(`${this.origin.replace('http', 'ws')}/ws`, [
      SOCKET_PROTOCOL,
      this.session.accessToken,
    ]);
    const events = [];
    socket.on('message', frame => events.push(JSON.parse(String(frame))));
    const closed = new Promise(resolve => socket.on('close', resolve));
    await once(socket, 'open');
    return { events, closed, close: () => socket.close() };
  }
}

/** The body of a reply that must have succeeded. */
export async function ok(pending: ReturnType<Client['send']>) {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** `404 not_found`, for short assertions. */
export async function outcome(pending: ReturnType<Client['send']>) {
  const { status, body } = await pending;
  return status < 300 ? String(status) : `${status} ${body.code}`;
}
