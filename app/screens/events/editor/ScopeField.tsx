import type { EventDetail } from '@ripieno/contract/schedule/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../widgets/fields/ChoiceField.tsx';

export function ScopeField({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation('schedule');
  if (event.followingCount === 0) return null;
  const options = [
    { value: 'this', label: t('series.this') },
    { value: 'following', label: t('series.following', { count: event.followingCount }) },
  ];
  return <ChoiceField name="scope" label={t('series.scope')} options={options} />;
}
