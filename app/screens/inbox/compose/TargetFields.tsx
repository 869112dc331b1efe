import type { Section } from '@ripieno/contract/ensembles/schemas';
import type { TargetInput } from '@ripieno/contract/messages/messages';
import { TARGET_KINDS } from '@ripieno/contract/messages/terms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecipientPreview } from '../../../model/messages.ts';
import { Inline, TextColumn } from '../../../theme/primitives.ts';
import { Button } from '../../../widgets/Button.tsx';
import { ChoiceField } from '../../../widgets/fields/ChoiceField.tsx';
import { MultiChoiceField } from '../../../widgets/fields/MultiChoiceField.tsx';
import { Remark } from '../../../widgets/Remark.tsx';
import { OpenInvitationsRemark } from '../../invitations/OpenInvitationsRemark.tsx';
import { RecipientsDialog } from '../RecipientsDialog.tsx';

function Reach({ target }: { target: TargetInput }): ReactNode {
  const { t } = useTranslation('messages');
  const recipients = useRecipientPreview(target).data?.recipients;
  const [open, setOpen] = useState(false);
  if (!recipients) return null;
  if (recipients.length === 0)
    return (
      <Remark icon="alert-outline" tone="late">
        {t('recipients.nobody')}
      </Remark>
    );
  return (
    <Inline>
      <TextColumn>
        <Remark icon="account-group-outline" tone="ink">
          {t('recipients.count', { count: recipients.length })}
        </Remark>
      </TextColumn>
      <Button quiet label={t('recipients.show')} onPress={() => setOpen(true)} />
      {open && (
        <RecipientsDialog
          title={t('recipients.title')}
          recipients={recipients}
          onClose={() => setOpen(false)}
        />
      )}
    </Inline>
  );
}

export function TargetFields({
  sections,
  target,
}: {
  sections: Section[];
  target: TargetInput;
}): ReactNode {
  const { t } = useTranslation('messages');
  const { targetKind, targetIds } = target;
  const choices = targetKind === 'roles' ? sections.flatMap(section => section.roles) : sections;
  return (
    <>
      <ChoiceField
        name="targetKind"
        label={t('compose.to')}
        options={TARGET_KINDS.map(value => ({ value, label: t(`compose.targets.${value}`) }))}
      />
      {targetKind !== 'all' && (
        <MultiChoiceField
          key={targetKind}
          name={targetKind}
          label={t(`compose.targets.${targetKind}`)}
          options={choices.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {(targetKind === 'all' || targetIds.length > 0) && <Reach target={target} />}
      <OpenInvitationsRemark ensembleId={target.ensembleId} />
    </>
  );
}
