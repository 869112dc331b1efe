import type { AttendanceGrid, GridCell, Rates } from '@ripieno/contract/attendance/grid';
import type { Presence } from '@ripieno/contract/attendance/terms';
import type { Answer } from '@ripieno/contract/schedule/terms';
import type { EventRow, GridCells, MemberRow } from './grid.queries.ts';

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

function computeRates(records: AttendanceRecord[]): Rates {
  const marked = records.filter(record => record?.presence);
  const answered = records.filter(record => record?.answer);
  const presentCount = marked.filter(record => record?.presence !== 'absent').length;
  const yesCount = answered.filter(record => record?.answer !== 'no').length;
  return {
    presenceRate: toPercentage(presentCount, marked.length),
    yesRate: toPercentage(yesCount, answered.length),
  };
}

export function buildGrid(
  members: MemberRow[],
  events: EventRow[],
  cells: GridCells,
): AttendanceGrid {
  function getRecord(
    eventIndex: number,
    memberIndex: number,
    hadJoined: boolean,
  ): AttendanceRecord {
    const isInvolved = cells.involvements[eventIndex]?.[memberIndex];
    const answer = cells.answers[eventIndex]?.[memberIndex] ?? null;
    const presence = cells.presences[eventIndex]?.[memberIndex] ?? null;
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
    ...computeRates(rows.flatMap(({ records }) => records)),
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
