import { PEOPLE_LIMITS } from '@ripieno/contract/ensembles/terms';
import type { FollowList, SearchResults } from '@ripieno/contract/social/follows';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { joinFacts } from '../../formatters/facts.ts';
import { useFollows, useNetworkSearch } from '../../model/follows.ts';
import { normalizeSearchText } from '../../model/search-text.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { useInstrumentsFormatter } from '../../formatters/use-instruments-formatter.ts';
import { SearchTools } from '../../widgets/SearchTools.tsx';
import type { Refresh } from '../../widgets/use-pull-to-refresh.ts';
import { AuthorRow, type ListedAuthor } from './AuthorRow.tsx';
import { FollowButton } from './FollowButton.tsx';

interface AuthorListProps {
  authors: ListedAuthor[];
  empty: ReactNode;
  onRefresh?: Refresh;
}

function AuthorList({ authors, empty, onRefresh }: AuthorListProps): ReactNode {
  return (
    <List
      items={authors}
      keyOf={author => author.id}
      renderItem={author => (
        <AuthorRow author={author}>
          <FollowButton key={author.id} type={author.type} id={author.id} />
        </AuthorRow>
      )}
      empty={empty}
      onRefresh={onRefresh}
    />
  );
}

function SearchResultList({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation(['social', 'ensembles']);
  const formatInstruments = useInstrumentsFormatter();
  const { kind } = useUser();

  const listAuthors = ({ ensembles, musicians }: SearchResults): ListedAuthor[] => [
    ...ensembles.map(({ id, name, type, city }): ListedAuthor => ({
      type: 'ensemble',
      id,
      name,
      detail: joinFacts(type !== 'custom' && t(`ensembles:types.${type}`), city),
    })),
    ...musicians.map(({ id, name, instruments }): ListedAuthor => ({
      type: 'user',
      id,
      name,
      detail: formatInstruments(instruments),
    })),
  ];
  const empty = (
    <EmptyState
      icon="account-search-outline"
      title={t('search.empty.title')}
      text={t(`search.empty.${kind}`)}
    />
  );

  return (
    <QueryView query={useNetworkSearch(searchText)}>
      {results => <AuthorList authors={listAuthors(results)} empty={empty} />}
    </QueryView>
  );
}

export default function FollowingScreen(): ReactNode {
  const { t } = useTranslation('social');
  const { kind } = useUser();
  const followsQuery = useFollows();
  const [inputText, setInputText] = useState('');
  const searchText = normalizeSearchText(inputText);
  const listAuthors = ({ follows }: FollowList): ListedAuthor[] =>
    follows.map(follow => ({ ...follow, name: follow.name ?? t('unnamedUser') }));
  const empty = (
    <EmptyState
      icon="account-search-outline"
      title={t('following.empty.title')}
      text={t(`following.empty.${kind}`)}
    />
  );
  return (
    <Screen
      centered
      layout="fill"
      title={t('following.title')}
      header={
        <SearchTools label={t(`search.label.${kind}`)} value={inputText} onChange={setInputText} />
      }
    >
      {searchText.length >= PEOPLE_LIMITS.searchLetters ? (
        <SearchResultList searchText={searchText} />
      ) : (
        <QueryView query={followsQuery}>
          {followList => (
            <AuthorList
              authors={listAuthors(followList)}
              empty={empty}
              onRefresh={followsQuery.refetch}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
