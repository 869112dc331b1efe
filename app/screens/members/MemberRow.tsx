import type { Member } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { joinFacts } from '../../formatters/facts.ts';
import { useRemoveMember } from '../../model/members.ts';
import type { RosterMember } from '../../model/roster.ts';
import { Detail } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { ExpandingRow, type Expansion } from '../../widgets/ExpandingRow.tsx';
import { HoldButton } from '../../widgets/HoldButton.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { MessageButton } from '../conversations/MessageButton.tsx';
import { ProfileButton } from '../profiles/ProfileButton.tsx';
import { Facts } from './Facts.tsx';

interface MemberProps {
  member: RosterMember;
  /** Given for admins. */
  onEdit?(member: Member): void;
}

interface MemberRowProps extends MemberProps {
  expansion?: Expansion;
}

function MemberActions({ member, onEdit }: MemberProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const isMe = useUser().id === member.userId;
  const remove = useRemoveMember();
  return (
    <ButtonRow>
      {!isMe && <MessageButton to="member" id={member.userId} name={member.name} />}
      <ProfileButton userId={member.userId} />
      {onEdit && (
        <Button icon="pencil-outline" label={t('members.edit')} onPress={() => onEdit(member)} />
      )}
      {onEdit && !isMe && (
        <HoldButton
          icon="account-remove-outline"
          label={t('members.remove')}
          warning={t('members.removeWarning', { name: member.name })}
          busy={remove.isPending}
          onConfirm={() => remove.mutate(member.id)}
        />
      )}
    </ButtonRow>
  );
}

export function MemberDetails({ member, onEdit }: MemberProps): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <>
      <Facts entry={member} />
      {!member.roleName && <Detail>{t('members.withoutRoleEffect')}</Detail>}
      <MemberActions member={member} onEdit={onEdit} />
    </>
  );
}

export function MemberRow({ member, expansion, onEdit }: MemberRowProps): ReactNode {
  const { t } = useTranslation(['ensembles', 'substitutions']);
  const user = useUser();
  const detail = joinFacts(
    member.roleName,
    member.isLeader && t('members.leader'),
    member.status !== 'permanent' && t(`statuses.${member.status}`),
    member.isTemporary && t('substitutions:member.temporary'),
    member.boardPosition,
    member.permission !== 'member' && t(`permissions.${member.permission}`),
  );
  return (
    <ExpandingRow
      fill
      id={member.id}
      expansion={expansion}
      title={member.name}
      detail={detail}
      summary={
        !member.roleName && (
          <Remark icon="alert-outline" tone="late">
            {t('noRole')}
          </Remark>
        )
      }
      trailing={member.userId === user.id && <Detail>{t('members.you')}</Detail>}
    >
      <MemberDetails member={member} onEdit={onEdit} />
    </ExpandingRow>
  );
}
