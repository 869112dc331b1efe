import type { Section } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectRoles } from '../../../model/attendance-sections.ts';
import { Remark } from '../../../widgets/Remark.tsx';

interface MissingRolesRemarkProps {
  sections: readonly Section[];
  missingRoleIds: readonly string[];
}

export function MissingRolesRemark({
  sections,
  missingRoleIds,
}: MissingRolesRemarkProps): ReactNode {
  const { t } = useTranslation('schedule');
  const roleNames = selectRoles(sections, missingRoleIds).map(({ name }) => name);
  if (roleNames.length === 0) return null;
  return (
    <Remark icon="alert-outline" tone="no" lines={4}>
      {t('attendance.uncovered', { roles: roleNames.join(', ') })}
    </Remark>
  );
}
