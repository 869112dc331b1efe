import { Temporal } from 'temporal-polyfill';
import type { Sql } from '../../server/src/platform/database.ts';
import { PEOPLE } from './people.ts';
import { insertRows, type Sample, sampleId } from './sample.ts';
import { PROJECTS, SEASON } from './season.ts';

const TUESDAY = 2;

const NOTES = {
  late: ['Coming straight from work, about 20 minutes late.', 'My train gets in after the start.'],
  no: ['Away for work that week.', 'On a late shift.', 'Exams. Back next week!'],
};

/** Most have answered what is near and few what is far. The logins have answers left to give. */
async function seedAnswers(tx: Sql): Promise<void> {
  await tx.run(
    `INSERT INTO rsvps (event_id, user_id, answer, via, note, answered_at)
     SELECT e.id, e.user_id, answer, CASE WHEN dice % 3 = 0 THEN 'email' ELSE 'app' END,
            coalesce($3::json -> answer ->> (dice % 7), ''),
            least(now(), e.starts_at) - (dice % 97 + 1) * interval '1 hour'
     FROM visible_events e,
       LATERAL (SELECT hashtext(e.id::text || e.user_id) & 2147483647 AS dice,
                       extract(day FROM e.starts_at - now()) AS days_ahead) thrown,
       LATERAL (SELECT CASE WHEN dice % 101 < 78 THEN 'yes' WHEN dice % 101 < 86 THEN 'late'
                            ELSE 'no' END AS answer) chosen
     WHERE e.involved AND e.project_id = ANY($1)
       AND dice % 103 < least(99, 92 - days_ahead)
       AND NOT (e.user_id = ANY($2) AND e.starts_at > now() AND dice % 2 = 0)`,
    [Object.values(PROJECTS), Object.values(PEOPLE), NOTES],
  );
}

export async function seedSchedule({ tx, timeZone }: Sample): Promise<void> {
  const today = Temporal.Now.plainDateISO(timeZone);
  const tuesday = today.add({ days: (TUESDAY - today.dayOfWeek + 7) % 7 || 7 });
  const at = (days: number, plainTime: string): Temporal.Instant =>
    tuesday.add({ days }).toZonedDateTime({ timeZone, plainTime }).toInstant();
  let eventCount = 0;

  for (const { id: project_id, ensembleId: ensemble_id, theme, days, events } of SEASON) {
    const [start_date, end_date] = days.map(day => tuesday.add({ days: day }));
    await insertRows(tx, 'projects', [
      { id: project_id, ensemble_id, theme, start_date, end_date },
    ]);

    for (const plan of events) {
      const series_id = plan.weeks ? sampleId('series', eventCount) : null;
      for (let week = 0; week < (plan.weeks ?? 1); week++) {
        const id = sampleId('event', ++eventCount);
        const day = plan.day + 7 * week;
        const cancel_reason = plan.cancelled?.[day];
        await insertRows(tx, 'events', [
          {
            id,
            ensemble_id,
            project_id,
            series_id,
            type: plan.type,
            title: plan.title ?? '',
            starts_at: at(day, plan.from),
            ends_at: at(day, plan.to),
            call_at: plan.call && at(day, plan.call),
            venue: plan.venue,
            notes: plan.notes ?? '',
            whole_ensemble: !plan.sections,
            is_public: plan.isPublic ?? false,
            state: cancel_reason ? 'cancelled' : 'scheduled',
            cancel_reason,
            revised_at: new Date(),
          },
        ]);
        await tx.run(
          `INSERT INTO event_sections (ensemble_id, event_id, section_id)
           SELECT ensemble_id, $2, id FROM sections WHERE ensemble_id = $1 AND name = ANY($3)`,
          [ensemble_id, id, plan.sections ?? []],
        );
      }
    }
  }
  await seedAnswers(tx);
}
