import type { ProjectEvent } from '@ripieno/contract/schedule/events';
import { memo, type ReactNode } from 'react';
import { AnswersBar } from '../../widgets/AnswersBar.tsx';
import { GivenAnswer } from '../events/answer/GivenAnswer.tsx';
import { EventRow } from '../events/EventRow.tsx';

interface ProjectEventRowProps {
  event: ProjectEvent;
  zone: string;
  selected: boolean;
  onOpen(eventId: string): void;
}

export const ProjectEventRow = memo(function ProjectEventRow({
  onOpen,
  ...row
}: ProjectEventRowProps): ReactNode {
  const { id, state, counts, answer } = row.event;
  const answers = counts ? (
    <AnswersBar counts={counts} />
  ) : (
    answer && <GivenAnswer answer={answer} />
  );
  return (
    <EventRow {...row} onPress={() => onOpen(id)}>
      {state === 'scheduled' && answers}
    </EventRow>
  );
});
