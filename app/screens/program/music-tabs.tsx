import { permits } from '@ripieno/contract/ensembles/terms';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgram } from '../../model/program.ts';
import { Shimmer } from '../../widgets/Shimmer.tsx';
import type { ProjectSubject, ProjectTab } from '../projects/project-subject.ts';
import { ProjectProgram } from './ProjectProgram.tsx';

const SelectedPiece = lazy(() => import('./SelectedPiece.tsx'));
const ProjectParts = lazy(() => import('../parts/ProjectParts.tsx'));

/** A project's Program and Parts tabs. */
export function useMusicTabs(subject: ProjectSubject): ProjectTab[] {
  const { t } = useTranslation('music');
  const isEmpty = useProgram(subject.project.id).data?.pieces.length === 0;
  return [
    {
      value: 'program',
      label: t('program.title'),
      content: <ProjectProgram {...subject} />,
      beside: !isEmpty && (
        <Suspense fallback={<Shimmer />}>
          <SelectedPiece {...subject} />
        </Suspense>
      ),
    },
    {
      value: 'parts',
      label: t('grid.title'),
      content: <ProjectParts {...subject} />,
      hidden: !permits(subject.ensemble.permission, 'organizer'),
    },
  ];
}
