import type { JoinTarget } from '@ripieno/contract/ensembles/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { Body, Stack, Title } from '../../theme/primitives.ts';

export function JoinHeading({ target }: { target: JoinTarget }): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <Stack $gap={4}>
      <Title $tone="accent" role="heading" aria-level={2}>
        {target.name}
      </Title>
      <Body $tone="muted">
        {joinFacts(target.type !== 'custom' && t(`types.${target.type}`), target.city)}
      </Body>
    </Stack>
  );
}
