import { useTranslation } from 'react-i18next';
import { useAnswerQueue } from '../../contexts/answer-queue.tsx';
import { useSession } from '../../contexts/session.tsx';
import { isUnsent, readStoredAnswers } from '../../services/answer-queue.ts';
import { useConfirm } from '../../widgets/confirm.tsx';

/** The returned function resolves to true if no answer is unsent or the user agrees to lose them. */
export function useConfirmDiscardAnswers(): () => Promise<boolean> {
  const { t } = useTranslation('offline');
  const confirm = useConfirm();
  const queue = useAnswerQueue();
  const session = useSession();
  return async () => {
    // A suspended account has no running queue.
    const answers =
      session.state === 'barred' && session.lastUserId
        ? await readStoredAnswers(session.lastUserId).catch(() => [])
        : queue.getEntries();
    const count = answers.filter(isUnsent).length;
    if (count === 0) return true;
    return confirm({
      title: t('signOut.title', { count }),
      text: t('signOut.text'),
      confirmLabel: t('signOut.confirm'),
      cancelLabel: t('signOut.cancel'),
      danger: true,
    });
  };
}

/** Signs out, after a confirmation if that would discard unsent answers. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useSession();
  const confirmDiscardAnswers = useConfirmDiscardAnswers();
  return async () => {
    if (await confirmDiscardAnswers()) await signOut();
  };
}
