import { Sockets } from './sockets.ts';

/** All the state of one server. Each area keeps its own rows in it through `table`. */
export class World {
  url = '';
  readonly sockets = new Sockets();
  /** Instead of mail: the code or link token last sent to each address. */
  readonly mailed = new Map<string, string>();
  private skew = 0;

  now(): number {
    return Date.now() + this.skew;
  }

  setTime(instant: string | number): void {
    this.skew = new Date(instant).getTime() - Date.now();
  }
}

export function table<Row>(): (world: World) => Row[] {
  const rows = new WeakMap<World, Row[]>();
  return world => rows.get(world) ?? rows.set(world, []).get(world)!;
}

export function removeWhere<Row>(rows: Row[], matches: (row: Row) => boolean): void {
  rows.splice(0, rows.length, ...rows.filter(row => !matches(row)));
}

export const isoInstant = (time: string | number): string => new Date(time).toISOString();
