import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type {
  Absence,
  AbsenceInput,
  AbsenceList,
  AbsencePreview,
} from '@ripieno/contract/attendance/absences';
import { Database } from '../platform/database.ts';
import { Jobs } from '../platform/jobs.ts';
import { Clock, getEarliestCurrentDate } from '../platform/ports.ts';
import { InvalidInput } from '../platform/refusal.ts';
import * as queries from './absences.queries.ts';
import { applyAbsences, revertAwayAnswers } from './away-answers.ts';

@Injectable()
export class AbsencesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    // Enqueued by a trigger on memberships.
    jobs.define<{ userId: string }>('apply_absences', ({ userId }) =>
      db.transaction(async tx => {
        await queries.lockUserProjects(tx, userId);
        await applyAbsences(tx, { userId }, clock.now());
      }),
    );
  }

  async listAbsences(me: User): Promise<AbsenceList> {
    return {
      absences: await queries.listAbsences(this.db, me.id, getEarliestCurrentDate(this.clock)),
    };
  }

  async previewAbsence(me: User, input: AbsenceInput): Promise<AbsencePreview> {
    return { events: await queries.listAffectedEvents(this.db, me.id, input, this.clock.now()) };
  }

  createAbsence(me: User, input: AbsenceInput): Promise<Absence> {
    if (input.endDate < getEarliestCurrentDate(this.clock))
      throw new InvalidInput({ endDate: { key: 'dateInPast' } });
    const now = this.clock.now();
    return this.db.transaction(async tx => {
      await queries.lockUserProjects(tx, me.id);
      const absence = await queries.upsertAbsence(tx, me.id, input);
      const affectedEvents = await queries.listAffectedEvents(tx, me.id, input, now);
      const affectedEventIds = affectedEvents.map(({ id }) => id);
      await applyAbsences(tx, { userId: me.id }, now, affectedEventIds);
      return absence;
    });
  }

  deleteAbsence(me: User, absenceId: string): Promise<void> {
    return this.db.transaction(async tx => {
      await queries.lockUserProjects(tx, me.id);
      await queries.deleteAbsence(tx, me.id, absenceId);
      await revertAwayAnswers(tx, { userId: me.id }, this.clock.now());
    });
  }
}
