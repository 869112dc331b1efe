import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMember } from '../../model/members.ts';
import { Notice } from '../../widgets/Notice.tsx';

interface TemporaryMemberNoticeProps {
  membershipId: string;
  onSaved(): void;
}

export function TemporaryMemberNotice({
  membershipId,
  onSaved,
}: TemporaryMemberNoticeProps): ReactNode {
  const { t } = useTranslation('substitutions');
  const change = useChangeMember(membershipId);
  const action = {
    label: t('member.keep'),
    busy: change.isPending,
    onPress: () => change.mutate({ status: 'substitute' }, { onSuccess: onSaved }),
  };
  return <Notice action={action}>{t('member.notice')}</Notice>;
}
