import type { Ensemble, Member, SentInvitation } from '@ripieno/contract/ensembles/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRoster, byName, getDisplayName, type RosterEntry } from '../../model/roster.ts';
import { Dialog } from '../../widgets/Dialog.tsx';
import { SearchableList } from '../../widgets/SearchableList.tsx';
import { InvitationForm } from './InvitationForm.tsx';
import { InvitationDetails, InvitedRow } from './InvitedRow.tsx';
import { MemberForm } from './MemberForm.tsx';
import { MemberDetails, MemberRow } from './MemberRow.tsx';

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
  undeliveredOnly: entry => entry.kind === 'invitation' && entry.state === 'undelivered',
  withoutRole: entry => entry.roleName === null,
  substitutes: entry => entry.status !== 'permanent',
  organizers: entry => permits(entry.permission, 'organizer'),
} satisfies Record<string, (entry: RosterEntry) => boolean>;

export function Roster({ ensemble, members, invitations, ...frame }: RosterProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const [editing, setEditing] = useState<Member>();
  const close = (): void => setEditing(undefined);
  const [editedInvitation, setEditedInvitation] = useState<SentInvitation>();
  const closeInvitation = (): void => setEditedInvitation(undefined);
  const onEdit = permits(ensemble.permission, 'admin') ? setEditing : undefined;
  const entries = useMemo(
    () => buildRoster(ensemble.sections, members, invitations),
    [ensemble.sections, members, invitations],
  );
  const filterNames = [
    'withoutRole',
    'substitutes',
    'organizers',
    ...(invitations ? (['invited', 'undeliveredOnly'] as const) : []),
  ] as const;

  return (
    <>
      <SearchableList
        {...frame}
        tileWidth={340}
        items={entries}
        keyOf={entry => entry.id}
        groupOf={entry =>
          entry.kind === 'invitation'
            ? t('members.invited')
            : (entry.sectionName ?? t('members.withoutRole'))
        }
        renderItem={(entry, expansion) =>
          entry.kind === 'member' ? (
            <MemberRow member={entry} expansion={expansion} onEdit={onEdit} />
          ) : (
            <InvitedRow
              invitation={entry}
              ensemble={ensemble}
              expansion={expansion}
              onEdit={setEditedInvitation}
            />
          )
        }
        renderDetails={entry =>
          entry.kind === 'member' ? (
            <MemberDetails member={entry} onEdit={onEdit} />
          ) : (
            <InvitationDetails
              invitation={entry}
              ensemble={ensemble}
              onEdit={setEditedInvitation}
            />
          )
        }
        searchKeys={['name', 'roleName', 'sectionName', 'email', 'boardPosition']}
        searchLabel={t('members.search')}
        filters={filterNames.map(name => ({ label: t(`members.${name}`), test: FILTERS[name] }))}
        sorts={[
          // The entries already come in this order.
          { label: t('members.bySection'), compare: () => 0 },
          { label: t('members.byName'), compare: byName },
        ]}
      />
      {editing && (
        <Dialog open title={editing.name} onClose={close}>
          <MemberForm member={editing} sections={ensemble.sections} onDone={close} />
        </Dialog>
      )}
      {editedInvitation && (
        <Dialog open title={getDisplayName(editedInvitation)} onClose={closeInvitation}>
          <InvitationForm
            invitation={editedInvitation}
            sections={ensemble.sections}
            onDone={closeInvitation}
          />
        </Dialog>
      )}
    </>
  );
}
