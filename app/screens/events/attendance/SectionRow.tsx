import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../../formatters/facts.ts';
import type { SectionAttendance } from '../../../model/attendance-sections.ts';
import { Body, Detail, Grow, Inline, Stack, Strong } from '../../../theme/primitives.ts';
import { AnswersBar } from '../../../widgets/AnswersBar.tsx';
import { ExpandingRow } from '../../../widgets/ExpandingRow.tsx';
import { Icon } from '../../../widgets/Icon.tsx';
import { Remark } from '../../../widgets/Remark.tsx';
import { ANSWER_LOOKS } from '../answer/answer-looks.ts';

export function SectionRow({
  section,
  players,
  counts,
  uncoveredRoles,
}: SectionAttendance): ReactNode {
  const { t } = useTranslation('schedule');
  const notes = players.filter(player => player.note).length;
  return (
    <ExpandingRow
      title={section?.name ?? t('attendance.noRole')}
      trailing={
        <>
          {notes > 0 && (
            <Icon
              name="note-text-outline"
              tone="muted"
              size={18}
              label={t('attendance.notes', { count: notes })}
            />
          )}
          <Body $tone="muted">
            {t('attendance.coming', { coming: counts.yes + counts.late, total: players.length })}
          </Body>
        </>
      }
      summary={
        <>
          <AnswersBar counts={counts} />
          {uncoveredRoles.length > 0 && (
            <Remark icon="alert-outline" tone="no">
              {t('attendance.uncovered', { roles: uncoveredRoles.join(', ') })}
            </Remark>
          )}
        </>
      }
    >
      <Stack role="list">
        {players.map(player => (
          <PlayerAnswer key={player.userId} {...player} />
        ))}
      </Stack>
    </ExpandingRow>
  );
}

function PlayerAnswer({
  name,
  roleName,
  answer,
  note,
  via,
}: SectionAttendance['players'][number]): ReactNode {
  const { t } = useTranslation('schedule');
  const { icon, tone } = ANSWER_LOOKS[answer];
  const facts = joinFacts(roleName, via === 'email' && t('attendance.viaEmail'));
  return (
    <Inline $top role="listitem">
      <Grow>
        <Body>{name}</Body>
        {!!facts && <Detail>{facts}</Detail>}
        {!!note && (
          <Remark icon="note-text-outline" tone="ink">
            {note}
          </Remark>
        )}
      </Grow>
      <Inline $gap={4}>
        <Icon name={icon} tone={tone} size={20} />
        <Strong $tone={tone}>{t(`answers.${answer}`)}</Strong>
      </Inline>
    </Inline>
  );
}
