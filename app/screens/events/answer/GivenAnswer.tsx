import type { AnswerState } from '@ripieno/contract/schedule/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Remark } from '../../../widgets/Remark.tsx';
import { ANSWER_ICONS } from './answer-icons.ts';

/** The user's answer in words, where there are no buttons to show it. */
export function GivenAnswer({ answer }: { answer: AnswerState }): ReactNode {
  const { t } = useTranslation('schedule');
  return (
    <Remark {...ANSWER_ICONS[answer]}>
      {answer === 'pending'
        ? t('answer.none')
        : t('answer.given', { answer: t(`answers.${answer}`) })}
    </Remark>
  );
}
