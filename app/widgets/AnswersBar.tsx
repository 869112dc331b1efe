import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

interface AnswersBarProps {
  counts: { yes: number; late: number; no: number; pending: number };
}

const Track = styled.View`
  flex-direction: row;
  height: 12px;
  margin: 4px 0px 2px;
  background-color: ${({ theme }) => theme.line};
`;

export function AnswersBar({ counts }: AnswersBarProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Track accessible role="img" aria-label={t('answersBar', { ...counts })}>
      {(['yes', 'late', 'no'] as const).map(answer => (
        <View key={answer} style={{ flexGrow: counts[answer], backgroundColor: theme[answer] }} />
      ))}
      <View style={{ flexGrow: counts.pending }} />
    </Track>
  );
}
