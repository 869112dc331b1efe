import type { RefusalCode } from '@ripieno/contract/refusals';
import { Refusal } from './refusal.ts';
import type { Sockets } from './sockets.ts';

type Undo = () => void;

/** Ways to make the server misbehave. Each lasts until the function that it returns is called. */
export class Faults {
  isUnreachable = false;
  private readonly holds = new Map<string, Promise<void>>();
  private readonly refusals = new Map<string, Refusal>();

  constructor(private readonly sockets: Sockets) {}

  /** Keeps a route's requests waiting, so that no test depends on how long "slow" is. */
  slow(address: string): Undo {
    let release: Undo;
    this.holds.set(address, new Promise(resolve => (release = resolve)));
    return () => release();
  }

  refuse(address: string, code: RefusalCode, message?: string): Undo {
    this.refusals.set(address, new Refusal(code, message));
    return () => this.refusals.delete(address);
  }

  /** Cuts every connection without a reply. */
  unreachable(): Undo {
    this.isUnreachable = true;
    this.sockets.dropAll();
    return () => (this.isUnreachable = false);
  }

  async applyTo(address: string): Promise<void> {
    await this.holds.get(address);
    const refusal = this.refusals.get(address);
    if (refusal) throw refusal;
  }
}
