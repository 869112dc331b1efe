import { autoFill } from '@ripieno/contract/seating/auto-fill';
import { readChairs } from '@ripieno/contract/seating/chairs';
import { readyPlan } from '@ripieno/contract/seating/ready-plan';
import { insertPlan, storeSeats } from '../../server/src/seating/plans.queries.ts';
import { listPlayers, readLineUp } from '../../server/src/seating/players.queries.ts';
import { BIG_BAND, WIND_BAND } from './ensembles.ts';
import type { Sample } from './sample.ts';
import { PROJECTS } from './season.ts';

/** The wind band's next project has no plan, so that making or copying one can be tried. */
const SEATED = [
  [WIND_BAND, PROJECTS.current],
  [BIG_BAND, PROJECTS.bigBand],
] as const;

export async function seedSeating({ tx }: Sample): Promise<void> {
  for (const [ensembleId, projectId] of SEATED) {
    const lineUp = await readLineUp(tx, ensembleId);
    const chairs = readChairs(lineUp);
    const players = await listPlayers(tx, ensembleId);
    const arrangement = readyPlan(lineUp.type, chairs, players);
    const plan = await insertPlan(tx, ensembleId, projectId, arrangement);
    if (plan)
      await storeSeats(tx, ensembleId, plan.id, autoFill(arrangement.seats, players, chairs).seats);
  }
}
