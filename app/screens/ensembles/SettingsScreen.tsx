import { StackActions, useNavigation } from '@react-navigation/native';
import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { joinFacts } from '../../formatters/facts.ts';
import { useLeaveEnsemble } from '../../model/ensembles.ts';
import { TABS } from '../../navigation/access.ts';
import { Padded } from '../../theme/primitives.ts';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { HoldButton } from '../../widgets/HoldButton.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { Row } from '../../widgets/Row.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { CurrentEnsemble } from './CurrentEnsemble.tsx';
import { DeleteEnsembleButton } from './DeleteEnsembleButton.tsx';
import { SettingsLinks } from './SettingsLinks.tsx';
import { useSwitcherHeading } from './use-switcher-heading.tsx';

function Settings({ ensemble }: { ensemble: EnsembleSummary }): ReactNode {
  const { t } = useTranslation('ensembles');
  const navigation = useNavigation();
  const heading = useSwitcherHeading({ title: t('settings.title') });
  const leave = useLeaveEnsemble(ensemble.id, handleLeft);
  const isAdmin = permits(ensemble.permission, 'admin');
  const { roleName, ownRoleName = roleName, status } = ensemble;
  const edit = (): void => navigation.navigate('EditEnsemble', { ensembleId: ensemble.id });

  // This screen would otherwise go on to show the next ensemble, with the same Leave button.
  function handleLeft(): void {
    Toast.show({ type: 'success', text1: t('settings.left', { name: ensemble.name }) });
    navigation.dispatch(StackActions.popTo(TABS, { screen: 'Home' }));
  }

  return (
    <Screen centered title={t('settings.title')} heading={heading}>
      <Row
        icon={isAdmin ? 'pencil-outline' : 'account-group-outline'}
        title={ensemble.name}
        detail={joinFacts(
          t(`types.${ensemble.type}`),
          ensemble.city,
          t(ensemble.isPublic ? 'settings.public' : 'settings.private'),
        )}
        onPress={isAdmin ? edit : undefined}
      />
      {isAdmin && <SettingsLinks ensemble={ensemble} />}
      <GroupHeading>{t('settings.yourPlace')}</GroupHeading>
      <Row
        icon="account-music-outline"
        title={ownRoleName ?? t('noRole')}
        detail={joinFacts(
          status && t(`statuses.${status}`),
          t(`permissions.${ensemble.permission}`),
        )}
        onPress={isAdmin ? () => navigation.navigate('Members') : undefined}
      >
        {roleName !== ownRoleName && (
          <Remark icon="swap-horizontal">{t('settings.substituting', { role: roleName })}</Remark>
        )}
      </Row>
      <Padded $gap={16}>
        <HoldButton
          icon="exit-to-app"
          label={t('settings.leave')}
          warning={t('settings.leaveWarning', { name: ensemble.name })}
          busy={leave.isPending}
          onConfirm={() => leave.mutate()}
        />
        {isAdmin && <DeleteEnsembleButton ensemble={ensemble} />}
      </Padded>
    </Screen>
  );
}

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <CurrentEnsemble title={t('settings.title')}>
      {ensemble => <Settings key={ensemble.id} ensemble={ensemble} />}
    </CurrentEnsemble>
  );
}
