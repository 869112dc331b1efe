import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { SECOND } from '@ripieno/contract/durations';
import { SOCKET_PROTOCOL, SOCKET_SIGNED_OUT } from '@ripieno/contract/realtime';
import { WebSocketServer, type WebSocket } from 'ws';
import { Callers, type Caller } from '../auth/caller.ts';

const HEARTBEAT = 30 * SECOND;

interface Connection {
  socket: WebSocket;
  sessionId: string;
  answeredPing: boolean;
}

/** The open /ws connections of this process. */
@Injectable()
export class Sockets implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly byUser = new Map<string, Set<Connection>>();
  private readonly server = new WebSocketServer({
    noServer: true,
    maxPayload: 1024,
    handleProtocols: () => SOCKET_PROTOCOL,
  });
  private heartbeat?: NodeJS.Timeout;

  constructor(
    private readonly http: HttpAdapterHost,
    private readonly callers: Callers,
  ) {}

  get isEmpty(): boolean {
    return this.byUser.size === 0;
  }

  onApplicationBootstrap(): void {
    const httpServer = this.http.httpAdapter.getHttpServer() as Server;
    httpServer.on('upgrade', (request, stream, head) => void this.admit(request, stream, head));
    this.heartbeat = setInterval(() => this.dropSilent(), HEARTBEAT).unref();
  }

  beforeApplicationShutdown(): void {
    clearInterval(this.heartbeat);
    this.server.close();
    this.dropAll();
  }

  send(userIds: string[], frame: string): void {
    for (const userId of new Set(userIds))
      this.byUser.get(userId)?.forEach(({ socket }) => socket.send(frame));
  }

  /** Closes one sign-in's sockets, or all of the user's. */
  signOut(userId: string, sessionId?: string): void {
    for (const connection of this.byUser.get(userId) ?? []) {
      if (!sessionId || connection.sessionId === sessionId)
        connection.socket.close(SOCKET_SIGNED_OUT);
    }
  }

  dropAll(): void {
    this.server.clients.forEach(socket => socket.terminate());
  }

  private async admit(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    stream.on('error', () => stream.destroy());
    const caller = request.url === '/ws' ? await this.identify(request) : undefined;
    if (!caller) return void stream.end('HTTP/1.1 401 Unauthorized\r\nConnection: close\r\n\r\n');
    this.server.handleUpgrade(request, stream, head, socket => this.track(socket, caller));
  }

  private async identify({ headers }: IncomingMessage): Promise<Caller | undefined> {
    const token = headers['sec-websocket-protocol']?.split(',')[1]?.trim() ?? '';
    const caller = await this.callers.identify(token).catch(() => undefined);
    return caller?.user.mustConfirm ? undefined : caller;
  }

  private track(socket: WebSocket, { user, sessionId }: Caller): void {
    const connection = { socket, sessionId, answeredPing: true };
    const connections = this.byUser.get(user.id) ?? new Set();
    this.byUser.set(user.id, connections.add(connection));
    socket.on('pong', () => (connection.answeredPing = true));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.byUser.delete(user.id);
    });
  }

  private dropSilent(): void {
    for (const connections of this.byUser.values()) {
      for (const connection of connections) {
        if (connection.answeredPing) connection.socket.ping();
        else connection.socket.terminate();
        connection.answeredPing = false;
      }
    }
  }
}
