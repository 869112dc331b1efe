import type { NearbyQuery, NearbyResult } from '@ripieno/contract/places/map';
import { NEARBY_KM } from '@ripieno/contract/places/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { useNearby } from '../../model/map.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { AnnouncementRow } from '../announcements/AnnouncementRow.tsx';
import { useAnnounceAction } from '../announcements/use-announce-action.ts';
import { EnsembleRow } from './EnsembleRow.tsx';

interface NearbyListProps {
  query: NearbyQuery;
  /** Says what the distances are from. Without it, the list has no groups. */
  nearHeading?: string;
  /** Given while a filter is set. */
  onShowAll?(): void;
}

export function NearbyList({ query, nearHeading, onShowAll }: NearbyListProps): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const nearby = useNearby(query);
  const announce = useAnnounceAction();
  const { kind } = useUser();

  function groupOf({ distanceKm }: NearbyResult): string | undefined {
    if (distanceKm === null) return t('nearby.unplaced');
    return distanceKm <= NEARBY_KM ? nearHeading : t('nearby.further');
  }

  const empty = onShowAll ? (
    <EmptyState
      icon="filter-off-outline"
      title={t('common:list.noMatch')}
      action={{ label: t('common:list.showAll'), onPress: onShowAll }}
    />
  ) : (
    <EmptyState
      icon="map-search-outline"
      title={t('nearby.empty.title')}
      text={t(`nearby.empty.${kind}`)}
      action={kind === 'musician' ? announce : undefined}
    />
  );

  return (
    <QueryView query={nearby}>
      {results => (
        <List
          key={JSON.stringify(query)}
          items={results}
          keyOf={result => result.id}
          groupOf={nearHeading ? groupOf : undefined}
          renderItem={result =>
            result.is === 'ensemble' ? (
              <EnsembleRow ensemble={result} startsOpen={results.length === 1} />
            ) : (
              <AnnouncementRow announcement={result} startsOpen={results.length === 1} />
            )
          }
          empty={empty}
          pages={nearby}
          onRefresh={nearby.refetch}
        />
      )}
    </QueryView>
  );
}
