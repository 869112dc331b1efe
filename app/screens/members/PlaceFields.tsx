import type { MemberChanges, Section } from '@ripieno/contract/ensembles/schemas';
import { MEMBER_STATUSES, PERMISSIONS } from '@ripieno/contract/ensembles/terms';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../widgets/fields/ChoiceField.tsx';
import { SelectField } from '../../widgets/fields/SelectField.tsx';
import type { SelectOption } from '../../widgets/Select.tsx';
import { roleOptions } from '../line-up/options.ts';

interface RoleFieldProps {
  sections: readonly Section[];
  label?: string;
  hint?: string;
}

export function useRoleChoices(sections: readonly Section[]): SelectOption[] {
  const { t } = useTranslation('ensembles');
  return useMemo(
    () => [{ value: null, label: t('noRole') }, ...roleOptions(sections)],
    [t, sections],
  );
}

export function RoleField({ sections, label, hint }: RoleFieldProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const options = useRoleChoices(sections);
  return (
    <SelectField name="roleId" label={label ?? t('invite.role')} hint={hint} options={options} />
  );
}

export function StatusField(): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <ChoiceField
      name="status"
      label={t('invite.status')}
      options={MEMBER_STATUSES.map(value => ({ value, label: t(`statuses.${value}`) }))}
    />
  );
}

/** Role, status and permission. */
export function PlaceFields({ sections }: { sections: readonly Section[] }): ReactNode {
  const { t } = useTranslation('ensembles');
  const permission = useWatch<MemberChanges, 'permission'>({ name: 'permission' }) ?? 'member';
  return (
    <>
      <RoleField sections={sections} hint={t('invite.roleHint')} />
      <StatusField />
      <ChoiceField
        name="permission"
        label={t('invite.permission')}
        hint={t(`permissionHints.${permission}`)}
        options={PERMISSIONS.map(value => ({ value, label: t(`permissions.${value}`) }))}
      />
    </>
  );
}
