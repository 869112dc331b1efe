import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedUsers, useUnblockUser } from '../../model/blocks.ts';
import { Button } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Row } from '../../widgets/Row.tsx';
import { Screen } from '../../widgets/Screen.tsx';

function BlockedUserRow({ id, name }: { id: string; name: string }): ReactNode {
  const { t } = useTranslation('social');
  const unblock = useUnblockUser();
  return (
    <Row
      title={name}
      trailing={
        <Button
          label={t('blocked.unblock')}
          spokenLabel={t('blocked.unblockNamed', { name })}
          busy={unblock.isPending}
          onPress={() => unblock.mutate(id)}
        />
      }
    />
  );
}

export default function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation('social');
  const query = useBlockedUsers();
  return (
    <Screen centered layout="fill" title={t('blocked.title')}>
      <QueryView query={query}>
        {({ users }) => (
          <List
            items={users}
            keyOf={user => user.id}
            renderItem={user => (
              <BlockedUserRow key={user.id} id={user.id} name={user.name ?? t('unnamedUser')} />
            )}
            empty={
              <EmptyState
                icon="cancel"
                title={t('blocked.empty.title')}
                text={t('blocked.empty.text')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
