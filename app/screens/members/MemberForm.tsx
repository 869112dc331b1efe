import { memberChanges, type Member, type Section } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMember } from '../../model/members.ts';
import { editedOnly } from '../../widgets/fields/edited-only.ts';
import { FooterSubmitButton } from '../../widgets/fields/FooterSubmitButton.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SwitchField } from '../../widgets/fields/SwitchField.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { TemporaryMemberNotice } from '../substitutions/TemporaryMemberNotice.tsx';
import { PlaceFields } from './PlaceFields.tsx';

interface MemberFormProps {
  member: Member;
  sections: readonly Section[];
  onDone(): void;
}

export function MemberForm({ member, sections, onDone }: MemberFormProps): ReactNode {
  const { t } = useTranslation(['ensembles', 'common']);
  const change = useChangeMember(member.id);
  const { roleId, status, permission, isLeader, boardPosition } = member;
  const form = useSchemaForm({
    schema: memberChanges,
    defaultValues: { roleId, status, permission, isLeader, boardPosition: boardPosition ?? '' },
    async onSubmit(values): Promise<void> {
      await change.mutateAsync(editedOnly(values, form.formState.defaultValues));
      onDone();
    },
  });
  return (
    <Form form={form}>
      {member.isTemporary && <TemporaryMemberNotice membershipId={member.id} onSaved={onDone} />}
      <PlaceFields sections={sections} />
      <SwitchField name="isLeader" label={t('members.leader')} />
      <TextField
        name="boardPosition"
        label={t('members.boardPosition')}
        hint={t('members.boardPositionHint')}
        autoComplete="off"
      />
      <FooterSubmitButton label={t('common:save')} />
    </Form>
  );
}
