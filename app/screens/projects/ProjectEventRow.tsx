import type { Section } from '@ripieno/contract/ensembles/schemas';
import type { ProjectEvent } from '@ripieno/contract/schedule/events';
import { memo, type ReactNode } from 'react';
import { useUnsentAnswerOverlay } from '../../model/answers.ts';
import { AnswersBar } from '../../widgets/AnswersBar.tsx';
import { GivenAnswer } from '../events/answer/GivenAnswer.tsx';
import { MissingRolesRemark } from '../events/attendance/MissingRolesRemark.tsx';
import { EventRow } from '../events/EventRow.tsx';

interface ProjectEventRowProps {
  event: ProjectEvent;
  zone: string;
  sections: readonly Section[];
  selected: boolean;
  onOpen(eventId: string): void;
}

export const ProjectEventRow = memo(function ProjectEventRow({
  sections,
  onOpen,
  ...row
}: ProjectEventRowProps): ReactNode {
  const applyUnsentAnswer = useUnsentAnswerOverlay(row.event.id);
  const { id, state, counts, missingRoleIds, answer } = applyUnsentAnswer(row.event);
  const answers = counts ? (
    <AnswersBar counts={counts} />
  ) : (
    answer && <GivenAnswer answer={answer} />
  );
  return (
    <EventRow {...row} onPress={() => onOpen(id)}>
      {state === 'scheduled' && answers}
      {state === 'scheduled' && missingRoleIds && (
        <MissingRolesRemark sections={sections} missingRoleIds={missingRoleIds} />
      )}
    </EventRow>
  );
});
