import type { MessageRecipient } from '@ripieno/contract/messages/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { useSentAt } from '../../formatters/use-sent-at.ts';
import { Dialog } from '../../widgets/Dialog.tsx';
import { Row } from '../../widgets/Row.tsx';
import { SearchableList } from '../../widgets/SearchableList.tsx';

interface RecipientsDialogProps {
  title: string;
  recipients: readonly MessageRecipient[];
  groupOf?(recipient: MessageRecipient): string;
  onClose(): void;
}

export function RecipientsDialog({
  title,
  recipients,
  groupOf,
  onClose,
}: RecipientsDialogProps): ReactNode {
  const { t } = useTranslation('messages');
  const sentAt = useSentAt();
  return (
    <Dialog open fill title={title} onClose={onClose}>
      <SearchableList
        isFocusable
        items={recipients}
        keyOf={recipient => recipient.userId}
        groupOf={groupOf}
        renderItem={({ name, roleName, organizes, readAt }) => (
          <Row
            title={name}
            detail={joinFacts(
              roleName,
              organizes && t('recipients.organizer'),
              readAt && sentAt.full(readAt),
            )}
          />
        )}
        searchKeys={['name', 'roleName']}
        searchLabel={t('nameOrRole')}
      />
    </Dialog>
  );
}
