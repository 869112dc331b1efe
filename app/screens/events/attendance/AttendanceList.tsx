import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';
import { takesAnswers } from '../../../model/answers.ts';
import { groupBySection } from '../../../model/attendance-sections.ts';
import { useAttendance } from '../../../model/attendance.ts';
import { useNow } from '../../../model/use-now.ts';
import { Padded } from '../../../theme/primitives.ts';
import { EmptyState } from '../../../widgets/EmptyState.tsx';
import { GroupHeading } from '../../../widgets/GroupHeading.tsx';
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

const SectionGrid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
`;

/** `children` go between the totals and the sections. */
export function AttendanceList({
  event,
  ensemble,
  children,
}: EventSubject & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation(['schedule', 'ensembles']);
  const query = useAttendance(event.id);
  const now = useNow();
  const roomy = useRoomyHeader();
  const { hasLargeText } = useTheme();
  const hasTwoColumns = roomy && !hasLargeText;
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
          {attendance.missingRoleIds.length > 0 && (
            <GroupHeading>{t('ensembles:members.bySection')}</GroupHeading>
          )}
          <SectionGrid>
            {groupBySection(attendance.attendees, ensemble.sections).map(group => (
              <SectionRow
                key={group.section?.id ?? 'none'}
                {...group}
                eventId={event.id}
                isHalfWidth={hasTwoColumns}
                isEditable={takesAnswers(event, now)}
                missingRoleIds={attendance.missingRoleIds}
              />
            ))}
          </SectionGrid>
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
