import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { ConfirmForm } from './ConfirmForm.tsx';

export default function EnterCodeScreen(): ReactNode {
  const { t } = useTranslation('accounts');
  const { emailConfirmed } = useUser();
  const goBack = useGoBack();
  return (
    <Screen title={t('confirm.title')} layout="form">
      {emailConfirmed ? (
        <Notice tone="yes" action={{ label: t('confirm.continue'), onPress: goBack }}>
          {t('confirm.done')}
        </Notice>
      ) : (
        <ConfirmForm onConfirmed={goBack} />
      )}
    </Screen>
  );
}
