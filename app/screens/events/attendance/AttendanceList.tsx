import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { takesAnswers } from '../../../model/answers.ts';
import { groupBySection } from '../../../model/attendance-sections.ts';
import { useAttendance } from '../../../model/attendance.ts';
import { useNow } from '../../../model/use-now.ts';
import { Padded } from '../../../theme/primitives.ts';
import { EmptyState } from '../../../widgets/EmptyState.tsx';
import { QueryView } from '../../../widgets/QueryView.tsx';
import { RefreshScrollView } from '../../../widgets/RefreshScrollView.tsx';
import { EventSubstitutes } from '../../substitutions/EventSubstitutes.tsx';
import type { EventSubject } from '../event-subject.ts';
import { useRoomyHeader } from '../use-roomy-header.ts';
import { AnswerTotals } from './AnswerTotals.tsx';
import { MissingRoles } from './MissingRoles.tsx';
import { RemindButton } from './RemindButton.tsx';
import { RollCallLink } from './RollCallLink.tsx';
import { SectionRow } from './SectionRow.tsx';

/** `children` go between the totals and the sections. */
export function AttendanceList({
  event,
  ensemble,
  children,
}: EventSubject & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation('schedule');
  const query = useAttendance(event.id);
  const now = useNow();
  const roomy = useRoomyHeader();
  return (
    <QueryView query={query}>
      {attendance => (
        <RefreshScrollView onRefresh={query.refetch}>
          <AnswerTotals counts={attendance.counts} />
          {children}
          <RollCallLink event={event} />
          <EventSubstitutes eventId={event.id} />
          <MissingRoles event={event} ensemble={ensemble} attendance={attendance} />
          {attendance.attendees.length === 0 && (
            <EmptyState
              icon="account-group-outline"
              title={t('attendance.empty.title')}
              text={t('attendance.empty.text')}
            />
          )}
          {groupBySection(attendance.attendees, ensemble.sections).map(group => (
            <SectionRow
              key={group.section?.id ?? 'none'}
              {...group}
              eventId={event.id}
              isEditable={takesAnswers(event, now)}
              missingRoleIds={attendance.missingRoleIds}
            />
          ))}
          {!roomy && (
            <Padded>
              <RemindButton event={event} />
            </Padded>
          )}
        </RefreshScrollView>
      )}
    </QueryView>
  );
}
