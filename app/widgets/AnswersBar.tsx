import { ANSWER_STATES } from '@ripieno/contract/schedule/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

interface AnswersBarProps {
  counts: { yes: number; late: number; no: number; pending: number };
}

// The gaps keep the parts apart for those who see their colours alike.
const Track = styled.View`
  flex-direction: row;
  height: 12px;
  margin: 4px 0px 2px;
  gap: 2px;
`;

export function AnswersBar({ counts }: AnswersBarProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Track accessible role="img" aria-label={t('answersBar', { ...counts })}>
      {ANSWER_STATES.filter(answer => counts[answer] > 0).map(answer => (
        <View
          key={answer}
          style={{
            flexGrow: counts[answer],
            backgroundColor: theme[answer === 'pending' ? 'line' : answer],
          }}
        />
      ))}
    </Track>
  );
}
