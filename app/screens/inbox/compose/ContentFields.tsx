import { MESSAGE_LIMITS } from '@ripieno/contract/messages/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MultilineField } from '../../../widgets/fields/MultilineField.tsx';
import { AttachmentsField } from '../../../widgets/files/AttachmentsField.tsx';

export function ContentFields({ ensembleId }: { ensembleId: string }): ReactNode {
  const { t } = useTranslation('messages');
  return (
    <>
      <MultilineField name="body" label={t('message')} numberOfLines={7} />
      <AttachmentsField
        name="fileKeys"
        label={t('compose.attachments')}
        ensembleId={ensembleId}
        max={MESSAGE_LIMITS.attachments}
      />
    </>
  );
}
