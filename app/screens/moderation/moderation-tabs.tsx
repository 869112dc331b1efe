import { useTranslation } from 'react-i18next';
import type { ScreenTab } from '../../widgets/TabbedScreen.tsx';
import { ReportQueue } from './ReportQueue.tsx';
import { SubmissionQueue } from './SubmissionQueue.tsx';

export function useModerationTabs(): ScreenTab[] {
  const { t } = useTranslation(['music', 'social']);
  return [
    { value: 'catalog', label: t('music:moderation.catalog'), content: <SubmissionQueue /> },
    { value: 'reports', label: t('social:queue.title'), content: <ReportQueue /> },
  ];
}
