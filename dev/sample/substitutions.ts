import { Temporal } from 'temporal-polyfill';
import type { Sql } from '../../server/src/platform/database.ts';
import { upsertOffers } from '../../server/src/substitutions/offers.queries.ts';
import { insertSubstitution } from '../../server/src/substitutions/substitutions.queries.ts';
import { roleId, WIND_BAND } from './ensembles.ts';
import { PEOPLE } from './people.ts';
import { SINFONIETTA } from './places.ts';
import { insertRows, sampleId, type Sample } from './sample.ts';
import { PROJECTS } from './season.ts';

/** Makes every player of the role answer no to the current project's performance and concert. */
async function seedVacancy(
  tx: Sql,
  roleName: string,
): Promise<{ roleId: string; eventIds: string[] }> {
  const vacantRoleId = await roleId(tx, WIND_BAND, roleName);
  const eventIds = await tx.column(
    `SELECT id FROM events WHERE project_id = $1 AND type IN ('performance', 'concert')`,
    [PROJECTS.current],
  );
  await tx.run(
    `INSERT INTO rsvps (event_id, user_id, answer, via, answered_at)
     SELECT event_id, user_id, 'no', 'app', now() FROM involvements WHERE event_id = ANY($1) AND role_id = $2
     ON CONFLICT (event_id, user_id) DO UPDATE SET answer = 'no', note = ''`,
    [eventIds, vacantRoleId],
  );
  return { roleId: vacantRoleId, eventIds };
}

async function seedRequestAwaitingApproval(tx: Sql): Promise<void> {
  const userIds = await tx.column(
    `SELECT user_id FROM announcements WHERE instrument = 'percussion'`,
  );
  const input = {
    ...(await seedVacancy(tx, 'Percussion 1')),
    userIds,
    note: 'We bring the instruments.',
  };
  const substitutionId = await insertSubstitution(tx, WIND_BAND, input, new Date());
  await upsertOffers(tx, {
    substitutionId,
    userIds,
    askedBy: PEOPLE.organizer,
    state: 'awaiting_approval',
  });
}

async function seedOfferToMember({ tx, timeZone }: Sample): Promise<void> {
  const projectId = sampleId('project', 950);
  const eventId = sampleId('event', 950);
  const today = Temporal.Now.plainDateISO(timeZone);
  const sunday = today.add({ days: 28 - today.dayOfWeek });
  const toInstant = (plainTime: string): Temporal.Instant =>
    sunday.toZonedDateTime({ timeZone, plainTime }).toInstant();
  await insertRows(tx, 'projects', [
    {
      id: projectId,
      ensemble_id: SINFONIETTA,
      theme: 'Sunday Symphony',
      start_date: sunday,
      end_date: sunday,
    },
  ]);
  await insertRows(tx, 'events', [
    {
      id: eventId,
      ensemble_id: SINFONIETTA,
      project_id: projectId,
      type: 'concert',
      starts_at: toInstant('16:00'),
      ends_at: toInstant('18:00'),
      call_at: toInstant('13:30'),
      venue: 'Sample Abbey',
      whole_ensemble: true,
      revised_at: new Date(),
    },
  ]);

  const { userId: askedBy } = await tx.one<{ userId: string }>(
    'SELECT user_id FROM acting_admins WHERE ensemble_id = $1',
    [SINFONIETTA],
  );
  const userIds = [PEOPLE.member];
  const input = {
    roleId: await roleId(tx, SINFONIETTA, 'Trumpet 2'),
    eventIds: [eventId],
    userIds,
    note: 'Haydn and Schubert, with a rehearsal on the day. We pay your travel.',
  };
  const substitutionId = await insertSubstitution(tx, SINFONIETTA, input, new Date());
  await upsertOffers(tx, { substitutionId, userIds, askedBy, state: 'pending' });
}

export async function seedSubstitutions(sample: Sample): Promise<void> {
  await seedVacancy(sample.tx, 'Horn 3');
  await seedRequestAwaitingApproval(sample.tx);
  await seedOfferToMember(sample);
}
