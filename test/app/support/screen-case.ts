import type { foundBand, Person } from '../../contract/support/scenes.ts';
import type { MemoryServer } from '../../memory-server/server.ts';

export type Fixture = Awaited<ReturnType<typeof foundBand>> & { server: MemoryServer };

export interface ScreenCase {
  /** `:ensembleId` and `:projectId` are the fixture's. `setUp` returns any other parameter. */
  path: string;
  /** Text that the screen shows only once its data has loaded. */
  expectedText: string | RegExp;
  /** `as` is the signed-in user: the fixture's admin by default, or `null` for nobody. */
  setUp?(fixture: Fixture): Promise<{ as?: Person | null; [parameter: string]: unknown } | void>;
}
