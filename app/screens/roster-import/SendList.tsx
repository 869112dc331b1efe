import type { SentCount } from '@ripieno/contract/ensembles/schemas';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useInviteList } from '../../model/inviting.ts';
import { useMergeVoices } from '../../model/line-up.ts';
import type { ImportDraft } from '../../model/roster-import.ts';
import { Button } from '../../widgets/Button.tsx';
import { useUnsavedGuard } from '../../widgets/fields/use-unsaved-guard.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';

interface SendListProps {
  ensembleId: string;
  draft: ImportDraft;
  invitationsLeft: number;
}

export function SendList({ ensembleId, draft, invitationsLeft }: SendListProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const goBack = useGoBack();
  const invite = useInviteList(ensembleId);
  const merge = useMergeVoices();
  const isSent = useRef(false);
  useUnsavedGuard(draft.isCorrected, () => isSent.current);
  const ready = draft.people.filter(person => !person.obstacle);
  const today = ready.slice(0, invitationsLeft);

  function finish({ sent }: SentCount): void {
    isSent.current = true;
    goBack();
    Toast.show({ type: 'success', text1: t('invite.sentCount', { count: sent }) });
  }

  function send(): void {
    const people = today.map(({ email, name, roleId, status }) => ({
      email,
      name,
      roleId,
      status,
    }));
    const invitePeople = (): void => invite.mutate({ people }, { onSuccess: finish });
    // Merging comes first, because each invitation names its role.
    if (draft.mergedVoices.length > 0)
      merge.mutate(draft.mergedVoices, { onSuccess: invitePeople });
    else invitePeople();
  }

  return (
    <>
      {today.length < ready.length && (
        <Notice tone="late">{t('import.overLimit', { count: invitationsLeft })}</Notice>
      )}
      <Button
        filled
        icon="email-fast-outline"
        label={
          today.length > 0 ? t('import.send', { count: today.length }) : t('import.nothingToSend')
        }
        disabled={today.length === 0}
        busy={merge.isPending || invite.isPending}
        onPress={send}
      />
    </>
  );
}
