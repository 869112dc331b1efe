import type { EventSummary } from '@ripieno/contract/schedule/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { takesAnswers } from '../../../model/answers.ts';
import { useNow } from '../../../model/use-now.ts';
import { Caption, Detail, Stack } from '../../../theme/primitives.ts';
import { Notice } from '../../../widgets/Notice.tsx';
import { Remark } from '../../../widgets/Remark.tsx';
import { OverlapRemark } from '../OverlapRemark.tsx';
import { AnswerButtons } from './AnswerButtons.tsx';
import { GivenAnswer } from './GivenAnswer.tsx';
import { NoteButton } from './NoteButton.tsx';

export function OwnAnswer({ event, zone }: { event: EventSummary; zone: string }): ReactNode {
  const { t } = useTranslation('schedule');
  const open = takesAnswers(event, useNow());
  if (event.answer === null) return <Notice>{t('answer.notInvolved')}</Notice>;

  return (
    <Stack>
      <Caption>{t('answer.heading')}</Caption>
      {open ? <AnswerButtons event={event} zone={zone} /> : <GivenAnswer answer={event.answer} />}
      <OverlapRemark event={event} />
      {!!event.answerNote && <Remark icon="note-text-outline">{event.answerNote}</Remark>}
      {open ? <NoteButton event={event} /> : <Detail>{t('answer.closed')}</Detail>}
    </Stack>
  );
}
