import type { ReceivedInvitation } from '@ripieno/contract/ensembles/schemas';
import { useTranslation } from 'react-i18next';

export function useInvitationSentence({
  inviterName: inviter,
  roleName,
  status,
}: ReceivedInvitation): string {
  const { t } = useTranslation('ensembles');
  const role =
    roleName && status !== 'permanent' ? `${roleName} (${t(`statuses.${status}`)})` : roleName;
  if (inviter)
    return role ? t('received.fromAs', { inviter, role }) : t('received.from', { inviter });
  return role ? t('received.plainAs', { role }) : t('received.plain');
}
