import { DATA_EXPORT } from '@ripieno/contract/accounts/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFileActions } from '../../../model/files.ts';
import { Row } from '../../../widgets/Row.tsx';
import { DeleteForm, SuspendForm } from './DepartureForm.tsx';
import { DialogRow, Section } from './Section.tsx';

export function DataSection(): ReactNode {
  const { t } = useTranslation('accounts');
  const { save, busy } = useFileActions();
  return (
    <Section title={t('account.data')}>
      <Row
        icon="download-outline"
        title={t('account.download')}
        trailing={busy && <ActivityIndicator />}
        onPress={() => save(DATA_EXPORT)}
      />
      <DialogRow icon="pause-circle-outline" title={t('suspend.title')} content={SuspendForm} />
      <DialogRow icon="delete-outline" title={t('delete.title')} content={DeleteForm} />
    </Section>
  );
}
