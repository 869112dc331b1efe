import { StackActions, useNavigation } from '@react-navigation/native';
import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Detail, Hairline, Inline, Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { Tabs } from '../../widgets/Tabs.tsx';
import { AdminsOnly } from '../ensembles/AdminsOnly.tsx';
import { CandidateSearch } from './CandidateSearch.tsx';
import { InviteForm } from './InviteForm.tsx';
import { useGroupInvitations } from './use-group-invitations.ts';

const WAYS = ['byEmail', 'bySearch'] as const;

function Invite({ ensemble }: { ensemble: Ensemble }): ReactNode {
  const { t } = useTranslation('ensembles');
  const navigation = useNavigation();
  const [way, setWay] = useState<(typeof WAYS)[number]>('byEmail');
  const { importList, joinLink } = useGroupInvitations(ensemble.id);
  const tabs = WAYS.map(value => ({ value, label: t(`invite.${value}`) }));
  // Replaces this screen, so that a finished import does not return to an empty invitation form.
  const openImport = (): void =>
    navigation.dispatch(StackActions.replace('ImportMembers', { ensembleId: ensemble.id }));
  return (
    <Screen
      title={t('invite.title')}
      subtitle={ensemble.name}
      header={<Tabs tabs={tabs} value={way} onChange={setWay} />}
      layout="form"
    >
      {way === 'byEmail' ? (
        <>
          <Stack $gap={4}>
            <Detail>{t('invite.many')}</Detail>
            <Inline>
              <Button grow {...importList} onPress={openImport} />
              <Button grow {...joinLink} />
            </Inline>
          </Stack>
          <Hairline />
          <InviteForm ensemble={ensemble} />
        </>
      ) : (
        <CandidateSearch ensemble={ensemble} />
      )}
    </Screen>
  );
}

export default function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <AdminsOnly reachesOthers ensembleId={route.params.ensembleId} title={t('invite.title')}>
      {ensemble => <Invite ensemble={ensemble} />}
    </AdminsOnly>
  );
}
