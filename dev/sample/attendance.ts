import { applyAbsences } from '../../server/src/absences/away-answers.ts';
import { WIND_BAND } from './ensembles.ts';
import { PEOPLE } from './people.ts';
import type { Sample } from './sample.ts';
import { PROJECTS } from './season.ts';

/** Roll calls that mostly match the answers. The latest event has none, so that one can be tried. */
async function seedRollCalls({ tx }: Sample): Promise<void> {
  await tx.run(
    `INSERT INTO roll_call_marks (event_id, user_id, presence)
     SELECT event_id, user_id,
            CASE WHEN answer = 'no' OR hashtext(event_id::text || user_id) % 23 = 0 THEN 'absent'
                 WHEN answer = 'late' THEN 'late' ELSE 'present' END
     FROM involvements LEFT JOIN rsvps USING (event_id, user_id)
     WHERE event_id IN (
       SELECT id FROM events WHERE ensemble_id = $1 AND state = 'scheduled' AND starts_at < now()
       ORDER BY starts_at DESC OFFSET 1)`,
    [WIND_BAND],
  );
}

/** Nobody plays Horn 3 at the next rehearsal of the whole band. */
async function seedMissingRole({ tx }: Sample): Promise<void> {
  await tx.run(
    `INSERT INTO rsvps (event_id, user_id, answer, via, note, answered_at)
     SELECT event_id, user_id, 'no', 'organizer', 'Phoned: has the flu.', now()
     FROM involvements JOIN roles ON roles.id = role_id
     WHERE roles.name = 'Horn 3' AND event_id = (
       SELECT id FROM events WHERE project_id = $1 AND whole_ensemble AND state = 'scheduled' AND starts_at > now()
       ORDER BY starts_at LIMIT 1)
     ON CONFLICT (event_id, user_id) DO UPDATE SET answer = 'no', via = excluded.via, note = excluded.note`,
    [PROJECTS.current],
  );
}

async function seedAbsence({ tx }: Sample): Promise<void> {
  await tx.run(
    `INSERT INTO absences (user_id, start_date, end_date, note)
     VALUES ($1, current_date + 22, current_date + 29, 'Family holiday')`,
    [PEOPLE.member],
  );
  const eventIds = await tx.column('SELECT event_id FROM involvements WHERE user_id = $1', [
    PEOPLE.member,
  ]);
  await applyAbsences(tx, { userId: PEOPLE.member }, new Date(), eventIds);
}

export async function seedAttendance(sample: Sample): Promise<void> {
  await seedRollCalls(sample);
  await seedMissingRole(sample);
  await seedAbsence(sample);
}
