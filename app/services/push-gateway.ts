import type { PushPayload } from '@ripieno/contract/notifications';

/** A way for push messages to reach this device. Ripieno ships none: an entry point hands one in. */
export interface PushGateway {
  /** Starts delivering what the server sends to `token`. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Returns the function that removes the handler. */
  onReceive(handler: (payload: PushPayload) => void): () => void;
}
