import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

const Track = styled.View`
  height: 4px;
  margin-top: 2px;
  background-color: ${({ theme }) => theme.line};
`;

const Done = styled.View`
  height: 100%;
  background-color: ${({ theme }) => theme.accent};
`;

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  return (
    <Track role="progressbar" aria-label={label} aria-valuenow={Math.floor(percent)}>
      <Done style={{ width: `${percent}%` }} />
    </Track>
  );
}
