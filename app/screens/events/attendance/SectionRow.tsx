import type { Attendee } from '@ripieno/contract/schedule/answers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { countAnswers, type SectionGroup } from '../../../model/attendance-sections.ts';
import { GUTTER } from '../../../theme/measures.ts';
import { Body, Grow, Inline, Strong } from '../../../theme/primitives.ts';
import { AnswersBar } from '../../../widgets/AnswersBar.tsx';
import { Icon } from '../../../widgets/Icon.tsx';
import { Touchable } from '../../../widgets/Touchable.tsx';
import { AttendeeRow } from './AttendeeRow.tsx';
import { MissingRolesRemark } from './MissingRolesRemark.tsx';

interface SectionRowProps extends SectionGroup<Attendee> {
  eventId: string;
  missingRoleIds: readonly string[];
  isEditable: boolean;
  isHalfWidth: boolean;
}

const Frame = styled.View<{ $isHalfWidth: boolean }>`
  width: ${({ $isHalfWidth }) => ($isHalfWidth ? 50 : 100)}%;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.line};
`;

const Summary = styled(Touchable)`
  gap: 2px;
  padding: 12px ${GUTTER}px 10px;
`;

const Players = styled.View`
  padding: 6px 0px;
  background-color: ${({ theme }) => theme.panel};
`;

/** The bar spans the whole row, so that sections can be compared at a glance. */
export function SectionRow({
  section,
  players,
  eventId,
  missingRoleIds,
  isEditable,
  isHalfWidth,
}: SectionRowProps): ReactNode {
  const { t } = useTranslation('schedule');
  const [open, setOpen] = useState(false);
  const counts = countAnswers(players);
  const noteCount = players.filter(player => player.note).length;
  return (
    <Frame $isHalfWidth={isHalfWidth}>
      <Summary aria-expanded={open} onPress={() => setOpen(!open)}>
        <Inline>
          <Grow>
            <Strong>{section?.name ?? t('attendance.noRole')}</Strong>
          </Grow>
          {noteCount > 0 && (
            <Icon
              name="note-text-outline"
              tone="muted"
              size={18}
              label={t('attendance.notes', { count: noteCount })}
            />
          )}
          <Body $tone="muted">
            {t('attendance.coming', { coming: counts.yes + counts.late, total: players.length })}
          </Body>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </Inline>
        <AnswersBar counts={counts} />
        {section && <MissingRolesRemark sections={[section]} missingRoleIds={missingRoleIds} />}
      </Summary>
      {open && (
        <Players role="list">
          {players.map(player => (
            <AttendeeRow
              key={player.userId}
              eventId={eventId}
              attendee={player}
              isEditable={isEditable}
            />
          ))}
        </Players>
      )}
    </Frame>
  );
}
