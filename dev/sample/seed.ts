import type { INestApplicationContext } from '@nestjs/common';
import { hash } from '@node-rs/argon2';
import { Database } from '../../server/src/platform/database.ts';
import { seedAttendance } from './attendance.ts';
import { seedEnsembles } from './ensembles.ts';
import { seedMessages } from './messages.ts';
import { seedFeed } from './feed.ts';
import { seedFiling } from './filing.ts';
import { seedMusic } from './music.ts';
import { seedNotifications } from './notifications.ts';
import { PEOPLE, PLAYERS, seedPeople } from './people.ts';
import { NETWORK_MUSICIANS, seedPlaces } from './places.ts';
import { seedRequests } from './requests.ts';
import type { Sample } from './sample.ts';
import { seedSchedule } from './schedule.ts';
import { seedSeating } from './seating.ts';
import { seedSubstitutions } from './substitutions.ts';

/** In order: an area may refer to the rows of those before it. */
const AREAS: Record<string, (sample: Sample) => Promise<void>> = {
  people: seedPeople,
  ensembles: seedEnsembles,
  schedule: seedSchedule,
  seating: seedSeating,
  attendance: seedAttendance,
  notifications: seedNotifications,
  places: seedPlaces,
  feed: seedFeed,
  requests: seedRequests,
  music: seedMusic,
  messages: seedMessages,
  filing: seedFiling,
  substitutions: seedSubstitutions,
};

/** Seeds each area that this database has not had yet, and gives the sample people `password`. */
export async function seedSample(app: INestApplicationContext, password: string): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const passwordHash = await hash(password);
  await app.get(Database).transaction(async tx => {
    for (const [area, seed] of Object.entries(AREAS)) {
      const isNew = await tx.run(
        'INSERT INTO dev.seeded_areas VALUES ($1) ON CONFLICT DO NOTHING',
        [area],
      );
      if (isNew) await seed({ tx, app, timeZone });
    }
    // At every start, since another clone may have seeded this database with its own password.
    await tx.run(`UPDATE users SET password_hash = $1 WHERE id = ANY($2) AND state <> 'deleted'`, [
      passwordHash,
      [...Object.values(PEOPLE), ...PLAYERS, ...NETWORK_MUSICIANS],
    ]);
  });
}
