import type { Ensemble, Member, SentInvitation } from '@ripieno/contract/ensembles/schemas';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRoster, byName, type RosterEntry } from '../../model/roster.ts';
import { SearchableList } from '../../widgets/SearchableList.tsx';
import { RosterRow } from './RosterRow.tsx';

interface RosterProps {
  ensemble: Ensemble;
  members: Member[];
  invitations: SentInvitation[] | undefined;
  header: ReactNode;
  footer: ReactNode;
  onRefresh(): Promise<unknown>;
}

const FILTERS = {
  invited: entry => entry.kind === 'invitation',
  withoutRole: entry => entry.roleName === null,
  substitutes: entry => entry.status !== 'permanent',
  organizers: entry => entry.permission !== 'member',
} satisfies Record<string, (entry: RosterEntry) => boolean>;

export function Roster({ ensemble, members, invitations, ...frame }: RosterProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const entries = useMemo(
    () => buildRoster(ensemble.sections, members, invitations),
    [ensemble.sections, members, invitations],
  );
  const filterNames = [
    'withoutRole',
    'substitutes',
    'organizers',
    ...(invitations ? (['invited'] as const) : []),
  ] as const;

  return (
    <SearchableList
      {...frame}
      items={entries}
      keyOf={entry => entry.id}
      groupOf={entry =>
        entry.kind === 'invitation'
          ? t('members.invited')
          : (entry.sectionName ?? t('members.withoutRole'))
      }
      renderItem={entry => <RosterRow entry={entry} ensemble={ensemble} />}
      searchKeys={['name', 'roleName', 'sectionName', 'email', 'boardPosition']}
      searchLabel={t('members.search')}
      filters={filterNames.map(name => ({ label: t(`members.${name}`), test: FILTERS[name] }))}
      sorts={[
        // The entries already come in this order.
        { label: t('members.bySection'), compare: () => 0 },
        { label: t('members.byName'), compare: byName },
      ]}
    />
  );
}
