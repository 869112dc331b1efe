import type { AnswerState } from '@ripieno/contract/schedule/terms';
import type { Tone } from '../../../theme/palettes.ts';
import type { IconName } from '../../../widgets/Icon.tsx';

export const ANSWER_ICONS: Record<AnswerState, { icon: IconName; tone: Tone }> = {
  yes: { icon: 'check', tone: 'yes' },
  late: { icon: 'clock-outline', tone: 'late' },
  no: { icon: 'close', tone: 'no' },
  pending: { icon: 'help', tone: 'muted' },
};
