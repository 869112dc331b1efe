import type { AttendanceGrid, GridCell, Rates } from '@ripieno/contract/attendance/grid';
import type { Presence } from '@ripieno/contract/attendance/terms';
import type { Answer } from '@ripieno/contract/schedule/terms';
import type { CellMatrix, EventRow, GridCells, MemberRow } from './grid.queries.ts';

/** One member at one event; null where the event does not concern the member. */
type AttendanceRecord = { answer: Answer | null; presence: Presence | null } | null;

function toCell(record: AttendanceRecord): GridCell | null {
  if (!record) return null;
  if (record.presence === 'late') return 'came_late';
  return record.presence ?? record.answer ?? 'pending';
}

function toPercentage(count: number, total: number): number | null {
  return total === 0 ? null : Math.round((100 * count) / total);
}

function computeRates(...recordLists: AttendanceRecord[][]): Rates {
  const counts = { marked: 0, present: 0, answered: 0, yes: 0 };
  for (const records of recordLists) {
    for (const record of records) {
      if (record?.presence) counts.marked++;
      if (record?.presence && record.presence !== 'absent') counts.present++;
      if (record?.answer) counts.answered++;
      if (record?.answer && record.answer !== 'no') counts.yes++;
    }
  }
  return {
    presenceRate: toPercentage(counts.present, counts.marked),
    yesRate: toPercentage(counts.yes, counts.answered),
  };
}

/** The result has the indexes of `events`, and within each event those of `members`. */
function alignCells<Value>(
  { memberIndexByUserId, valuesByEventId }: CellMatrix<Value>,
  events: EventRow[],
  members: MemberRow[],
): (Value | null)[][] {
  const sourceIndexes = members.map(({ userId }) => memberIndexByUserId?.[userId] ?? -1);
  return events.map(({ id }) => {
    const values = valuesByEventId?.[id];
    return sourceIndexes.map(index => values?.[index] ?? null);
  });
}

export function buildGrid(
  members: MemberRow[],
  events: EventRow[],
  cells: GridCells,
): AttendanceGrid {
  const involvements = alignCells(cells.involvements, events, members);
  const answers = alignCells(cells.answers, events, members);
  const presences = alignCells(cells.presences, events, members);

  function getRecord(
    eventIndex: number,
    memberIndex: number,
    hadJoined: boolean,
  ): AttendanceRecord {
    const isInvolved = involvements[eventIndex]?.[memberIndex];
    const answer = answers[eventIndex]?.[memberIndex] ?? null;
    const presence = presences[eventIndex]?.[memberIndex] ?? null;
    const wasMember = answer !== null || hadJoined;
    // A mark outlasts a later change of role.
    return presence !== null || (isInvolved && wasMember) ? { answer, presence } : null;
  }

  const rows = members.map((member, memberIndex) => ({
    member,
    records: events.map(({ startsAt }, eventIndex) =>
      getRecord(eventIndex, memberIndex, member.joinedAt < startsAt),
    ),
  }));
  return {
    ...computeRates(...rows.map(({ records }) => records)),
    events: events.map(({ id, type, title, startsAt, callAt, date }, eventIndex) => ({
      id,
      type,
      title,
      startsAt,
      callAt,
      date,
      ...computeRates(rows.map(({ records }) => records[eventIndex] ?? null)),
    })),
    members: rows.map(({ member: { userId, name, sectionName, roleName }, records }) => ({
      userId,
      name,
      sectionName,
      roleName,
      ...computeRates(records),
      cells: records.map(toCell),
    })),
  };
}
