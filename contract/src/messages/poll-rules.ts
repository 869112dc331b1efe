import { plainDate } from '../values.ts';
import type { Poll } from './polls.ts';

interface DateOption {
  date: string;
  /** `HH:mm`, or `''` for none. */
  time: string;
}

const DATE_OPTION = /^(.{10})(?:T((?:[01]\d|2[0-3]):[0-5]\d))?$/;

export const writeDateOption = ({ date, time }: DateOption): string =>
  time ? `${date}T${time}` : date;

/** Null for an option in free words. */
export function readDateOption(option: string): DateOption | null {
  const [, date = '', time = ''] = DATE_OPTION.exec(option) ?? [];
  return plainDate.safeParse(date).success ? { date, time } : null;
}

/** The indexes with most votes: several in a tie, and none while nobody has voted. */
export function leadingOptions(totals: readonly number[]): number[] {
  const most = Math.max(1, ...totals);
  return totals.flatMap((total, index) => (total === most ? [index] : []));
}

/** The totals as they will be once the server has the reader's vote. */
export function withOwnVote(poll: Poll, option: number | null): Poll {
  const totals = poll.totals.map(
    (total, index) => total + Number(index === option) - Number(index === poll.ownVote),
  );
  return { ...poll, totals, ownVote: option };
}
