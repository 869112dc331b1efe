import type { Attendance, Attendee } from '@ripieno/contract/schedule/answers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { takesAnswers } from '../../../model/answers.ts';
import { selectRoles } from '../../../model/attendance-sections.ts';
import { useNow } from '../../../model/use-now.ts';
import { GroupHeading } from '../../../widgets/GroupHeading.tsx';
import { Remark } from '../../../widgets/Remark.tsx';
import { Row } from '../../../widgets/Row.tsx';
import { FindPlayerButton } from '../../substitutions/FindPlayerButton.tsx';
import type { EventSubject } from '../event-subject.ts';

interface MissingRolesProps extends EventSubject {
  attendance: Attendance;
}

interface AbsenceRemarkProps {
  reason: 'declinedBy' | 'vacatedBy';
  players: readonly Attendee[];
}

function AbsenceRemark({ reason, players }: AbsenceRemarkProps): ReactNode {
  const { t } = useTranslation('schedule');
  if (players.length === 0) return null;
  return (
    <Remark icon="alert-outline" tone="no" lines={3}>
      {t(`attendance.${reason}`, { names: players.map(({ name }) => name).join(', ') })}
    </Remark>
  );
}

/** One row for each role whose players have all answered no or stand in for another role. */
export function MissingRoles({ event, ensemble, attendance }: MissingRolesProps): ReactNode {
  const { t } = useTranslation('schedule');
  const isUpcoming = takesAnswers(event, useNow());
  const roles = selectRoles(ensemble.sections, attendance.missingRoleIds);
  if (roles.length === 0) return null;

  const { attendees } = attendance;
  const title = t('attendance.missingRoles', { count: roles.length });
  return (
    <View role="group" aria-label={title}>
      <GroupHeading>{title}</GroupHeading>
      {roles.map(role => (
        <Row
          key={role.id}
          wordy
          title={role.name}
          trailing={
            isUpcoming && (
              <FindPlayerButton eventId={event.id} role={role} ensembleType={ensemble.type} />
            )
          }
        >
          <AbsenceRemark
            reason="declinedBy"
            players={attendees.filter(({ roleId }) => roleId === role.id)}
          />
          <AbsenceRemark
            reason="vacatedBy"
            players={attendees.filter(({ vacatedRoleId }) => vacatedRoleId === role.id)}
          />
        </Row>
      ))}
    </View>
  );
}
