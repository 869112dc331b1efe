import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequests } from '../../model/requests.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { AdminsOnly } from '../ensembles/AdminsOnly.tsx';
import { useGroupInvitations } from '../invitations/use-group-invitations.ts';
import { RequestRow } from './RequestRow.tsx';

function Requests({ ensemble }: { ensemble: Ensemble }): ReactNode {
  const { t } = useTranslation('ensembles');
  const query = useRequests(ensemble);
  const { joinLink } = useGroupInvitations(ensemble.id);
  return (
    <Screen centered title={t('requests.title')} subtitle={ensemble.name} layout="fill">
      <QueryView query={query}>
        {({ requests }) => (
          <List
            items={requests}
            keyOf={request => request.id}
            renderItem={request => (
              <RequestRow
                request={request}
                ensemble={ensemble}
                startsOpen={request === requests[0]}
              />
            )}
            header={
              requests.length > 0 && (
                <GroupHeading>{t('requests.count', { count: requests.length })}</GroupHeading>
              )
            }
            empty={
              <EmptyState
                icon="account-clock-outline"
                title={t('requests.none')}
                text={t('requests.noneText')}
                action={joinLink}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export default function RequestsScreen({ route }: ScreenProps<'Requests'>): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <AdminsOnly ensembleId={route.params.ensembleId} title={t('requests.title')}>
      {ensemble => <Requests ensemble={ensemble} />}
    </AdminsOnly>
  );
}
