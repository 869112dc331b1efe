import type { Presence } from '@ripieno/contract/attendance/terms';
import { ANSWER_LOOKS } from '../events/answer/answer-looks.ts';

export const PRESENCE_LOOKS: Record<Presence, typeof ANSWER_LOOKS.yes> = {
  present: ANSWER_LOOKS.yes,
  late: ANSWER_LOOKS.late,
  absent: ANSWER_LOOKS.no,
};
