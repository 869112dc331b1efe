import type { AnswerCounts } from '@ripieno/contract/schedule/answers';
import { ANSWER_STATES } from '@ripieno/contract/schedule/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Detail, Inline, Padded, Title } from '../../../theme/primitives.ts';
import { ANSWER_ICONS } from '../answer/answer-icons.ts';

const Total = styled.View`
  ${({ theme }) => (theme.hasLargeText ? 'flex-grow: 1;' : 'flex: 1;')}
`;

export function AnswerTotals({ counts }: { counts: AnswerCounts }): ReactNode {
  const { t } = useTranslation('schedule');
  return (
    <Padded>
      <Inline>
        {ANSWER_STATES.map(state => {
          const answer = t(`answers.${state}`);
          return (
            <Total
              key={state}
              accessible
              role="img"
              aria-label={t('attendance.total', { answer, total: counts[state] })}
            >
              <Title $center $tone={ANSWER_ICONS[state].tone}>
                {counts[state]}
              </Title>
              <Detail $center>{answer}</Detail>
            </Total>
          );
        })}
      </Inline>
    </Padded>
  );
}
