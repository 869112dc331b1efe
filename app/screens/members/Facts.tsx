import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RosterEntry } from '../../model/roster.ts';
import { Detail, Stack } from '../../theme/primitives.ts';

function Fact({ label, value }: { label: string; value: string | null }): ReactNode {
  if (!value) return null;
  return (
    <Detail selectable>
      {label} <Detail $tone="ink">{value}</Detail>
    </Detail>
  );
}

export function Facts({ entry }: { entry: RosterEntry }): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <Stack $gap={0}>
      <Fact label={t('members.email')} value={entry.email} />
      <Fact label={t('members.status')} value={t(`statuses.${entry.status}`)} />
      <Fact label={t('members.permission')} value={t(`permissions.${entry.permission}`)} />
    </Stack>
  );
}
