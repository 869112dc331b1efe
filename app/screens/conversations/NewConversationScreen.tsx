import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { joinFacts } from '../../formatters/facts.ts';
import { useContacts, useOpenConversation } from '../../model/conversations.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Row } from '../../widgets/Row.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { SearchableList } from '../../widgets/SearchableList.tsx';

export default function NewConversationScreen({
  navigation,
}: ScreenProps<'NewConversation'>): ReactNode {
  const { t } = useTranslation('messages');
  const hasSeveral = useEnsembleChoice().ensembles.length > 1;
  const query = useContacts();
  const open = useOpenConversation(conversationId =>
    navigation.replace('Conversation', { conversationId }),
  );
  return (
    <Screen layout="fill" title={t('private.new')}>
      <QueryView query={query}>
        {({ contacts }) => (
          <SearchableList
            tileWidth={420}
            items={contacts}
            keyOf={contact => contact.userId}
            renderItem={({ userId, name, roleName, ensembleName }) => (
              <Row
                fill
                title={name}
                detail={joinFacts(roleName, hasSeveral && ensembleName)}
                onPress={() => !open.isPending && open.mutate({ to: 'member', id: userId })}
              />
            )}
            searchKeys={['name', 'roleName']}
            searchLabel={t('nameOrRole')}
            empty={
              <EmptyState
                icon="account-group-outline"
                title={t('private.nobodyTitle')}
                text={t('private.nobodyText')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
