import type { ReportSubjectType } from '@ripieno/contract/social/terms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useUser } from '../../contexts/session.tsx';
import { useBlockUser } from '../../model/blocks.ts';
import { useConfirm } from '../confirm.tsx';
import type { MenuItem } from '../Menu.tsx';
import { ReportDialog } from './ReportDialog.tsx';

export interface SafetySubject {
  subjectType: ReportSubjectType;
  subjectId: string;
  /** The user to block. Null for an ensemble's post or a deleted account. */
  authorId: string | null;
  authorName: string;
}

/** The Report and Block menu items, and the dialog to render beside the menu. None for own content. */
export function useSafetyActions({
  subjectType,
  subjectId,
  authorId,
  authorName: name,
}: SafetySubject): { items: MenuItem[]; dialog: ReactNode } {
  const { t } = useTranslation('social');
  const confirm = useConfirm();
  const block = useBlockUser(() =>
    Toast.show({ type: 'success', text1: t('block.done', { name }) }),
  );
  const [isReporting, setIsReporting] = useState(false);
  if (useUser().id === authorId) return { items: [], dialog: null };

  async function confirmBlock(userId: string): Promise<void> {
    const question = {
      title: t('block.question', { name }),
      text: t('block.effect'),
      confirmLabel: t('block.confirm'),
    };
    if (await confirm({ ...question, danger: true })) block.mutate(userId);
  }

  const items: MenuItem[] = [
    { icon: 'flag-outline', label: t('report.action'), onPress: () => setIsReporting(true) },
  ];
  if (authorId)
    items.push({
      icon: 'cancel',
      label: t('block.action', { name }),
      onPress: () => void confirmBlock(authorId),
    });

  const dialog = isReporting && (
    <ReportDialog
      subjectType={subjectType}
      subjectId={subjectId}
      onClose={() => setIsReporting(false)}
    />
  );
  return { items, dialog };
}
