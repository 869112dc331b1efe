import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecipients } from '../../../model/messages.ts';
import { Button } from '../../../widgets/Button.tsx';
import { RecipientsDialog } from '../RecipientsDialog.tsx';

export function ReadersButton({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation('messages');
  const { data, refetch } = useRecipients(messageId);
  const [open, setOpen] = useState(false);
  if (!data?.recipients.length) return null;
  const readers = data.recipients.filter(({ readAt }) => readAt);
  const others = data.recipients.filter(({ readAt }) => !readAt);

  function show(): void {
    setOpen(true);
    void refetch();
  }

  return (
    <>
      <Button
        quiet
        icon="eye-outline"
        label={t('readers.tally', { read: readers.length, all: data.recipients.length })}
        onPress={show}
      />
      {open && (
        <RecipientsDialog
          title={t('readers.title')}
          recipients={[...others, ...readers]}
          groupOf={({ readAt }) =>
            readAt
              ? t('readers.read', { total: readers.length })
              : t('readers.notRead', { total: others.length })
          }
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
