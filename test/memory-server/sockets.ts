interface Listener {
  /** A user's id for /ws, a device token for the local push gateway. */
  recipient: string;
  emit(type: string, details: object): void;
  close(code: number): void;
}

const ABNORMAL_CLOSE = 1006;

/** Sockets stay in the process, since Jest has no WebSocket to connect with. */
export class Sockets {
  private readonly listeners = new Set<Listener>();

  isListening(recipient: string): boolean {
    return [...this.listeners].some(listener => listener.recipient === recipient);
  }

  send(recipient: string, frame: object): void {
    for (const listener of this.listeners) {
      if (listener.recipient === recipient)
        listener.emit('message', { data: JSON.stringify(frame) });
    }
  }

  dropAll(): void {
    this.listeners.forEach(listener => listener.close(ABNORMAL_CLOSE));
  }

  /** A stand-in for the global WebSocket. `admit` names the recipient, or refuses with nothing. */
  clientClass(admit: (path: string, protocols: string[]) => string | undefined) {
    const { listeners } = this;
    return class MemorySocket extends EventTarget implements Listener {
      [handler: `on${string}`]: ((event: Event) => void) | null;
      recipient = '';
      isClosed = false;

      constructor(url: string, protocols: string[] = []) {
        super();
        setImmediate(() => {
          const recipient = admit(new URL(url).pathname, protocols);
          if (!recipient || this.isClosed) return this.close(ABNORMAL_CLOSE);
          this.recipient = recipient;
          listeners.add(this);
          this.emit('open', {});
        });
      }

      emit(type: string, details: object): void {
        const event = Object.assign(new Event(type), details);
        this[`on${type}`]?.(event);
        this.dispatchEvent(event);
      }

      close(code = 1000): void {
        if (this.isClosed) return;
        this.isClosed = true;
        listeners.delete(this);
        queueMicrotask(() => this.emit('close', { code }));
      }
    };
  }
}
