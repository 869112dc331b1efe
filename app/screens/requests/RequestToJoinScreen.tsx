import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Screen } from '../../widgets/Screen.tsx';
import { AskToJoin } from './AskToJoin.tsx';

export default function RequestToJoinScreen({ route }: ScreenProps<'RequestToJoin'>): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <Screen title={t('join.title')} layout="form">
      <AskToJoin {...route.params} />
    </Screen>
  );
}
