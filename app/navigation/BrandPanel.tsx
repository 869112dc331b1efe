import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Body, Stack, Title } from '../theme/primitives.ts';
import { Logo } from '../widgets/Logo.tsx';

const Panel = styled(Stack)`
  justify-content: center;
  width: 34%;
  max-width: 440px;
  padding: 40px;
  border-right-width: 1px;
  border-color: ${({ theme }) => theme.line};
  background-color: ${({ theme }) => theme.panel};
`;

/** Takes the sidebar's place until the user has signed in. */
export function BrandPanel(): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  return (
    <Panel $center $gap={16} role="complementary">
      <Logo width={200} />
      <Title $tone="accent">{t('common:appName')}</Title>
      <Body $center $tone="muted">
        {t('tagline')}
      </Body>
    </Panel>
  );
}
