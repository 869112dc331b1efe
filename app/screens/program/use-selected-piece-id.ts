import { useProgram } from '../../model/program.ts';
import type { ProjectSubject } from '../projects/project-subject.ts';

/** The piece beside the program in a wide window: the one in the URL, or else the first. */
export function useSelectedPieceId({ project, params }: ProjectSubject): string | undefined {
  const pieces = useProgram(project.id).data?.pieces ?? [];
  return (pieces.find(({ id }) => id === params.piece) ?? pieces[0])?.id;
}
