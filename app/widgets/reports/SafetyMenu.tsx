import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '../Menu.tsx';
import { useSafetyActions, type SafetySubject } from './use-safety-actions.tsx';

/** Report and Block, for content that has no other menu. */
export function SafetyMenu(subject: SafetySubject): ReactNode {
  const { t } = useTranslation('social');
  const { items, dialog } = useSafetyActions(subject);
  return (
    <>
      <Menu label={t('report.menu', { name: subject.authorName })} items={items} />
      {dialog}
    </>
  );
}
