import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMember } from '../../model/members.ts';
import { Notice } from '../../widgets/Notice.tsx';

interface TemporaryMemberNoticeProps {
  membershipId: string;
  onKept(): void;
}

export function TemporaryMemberNotice({
  membershipId,
  onKept,
}: TemporaryMemberNoticeProps): ReactNode {
  const { t } = useTranslation('substitutions');
  const change = useChangeMember(membershipId);
  const action = {
    label: t('member.keep'),
    busy: change.isPending,
    onPress: () => change.mutate({ status: 'substitute' }, { onSuccess: onKept }),
  };
  return <Notice action={action}>{t('member.notice')}</Notice>;
}
