import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RosterEntry } from '../../model/roster.ts';
import { Stack } from '../../theme/primitives.ts';
import { LabeledValue } from '../../widgets/LabeledValue.tsx';

export function Facts({ entry }: { entry: RosterEntry }): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <Stack $gap={0}>
      <LabeledValue label={t('members.email')} value={entry.email} />
      <LabeledValue label={t('members.status')} value={t(`statuses.${entry.status}`)} />
      <LabeledValue label={t('members.permission')} value={t(`permissions.${entry.permission}`)} />
    </Stack>
  );
}
