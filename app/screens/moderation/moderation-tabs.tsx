import { useTranslation } from 'react-i18next';
import type { ScreenTab } from '../../widgets/TabbedScreen.tsx';
import { SubmissionQueue } from './SubmissionQueue.tsx';

export function useModerationTabs(): ScreenTab[] {
  const { t } = useTranslation(['music']);
  return [{ value: 'catalog', label: t('music:moderation.catalog'), content: <SubmissionQueue /> }];
}
