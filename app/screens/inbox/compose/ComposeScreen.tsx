import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftStore } from '../../../model/drafts.ts';
import { useEnsemble } from '../../../model/ensembles.ts';
import type { MessageValues } from '../../../model/message-form.ts';
import type { ScreenProps } from '../../../navigation/route-table.ts';
import { WaitingScreen } from '../../../widgets/WaitingScreen.tsx';
import { OrganizersOnly } from '../../projects/OrganizersOnly.tsx';
import { ComposeForm } from './ComposeForm.tsx';

export default function ComposeScreen({ route }: ScreenProps<'Compose'>): ReactNode {
  const { ensembleId } = route.params;
  const { t } = useTranslation('messages');
  const ensemble = useEnsemble(ensembleId);
  const { restored, keep } = useDraftStore<MessageValues>(`message:${ensembleId}`);
  if (!ensemble.data || restored === undefined)
    return <WaitingScreen title={t('compose.title')} queries={[ensemble]} />;
  return (
    <OrganizersOnly ensemble={ensemble.data}>
      <ComposeForm ensemble={ensemble.data} restored={restored} keep={keep} />
    </OrganizersOnly>
  );
}
