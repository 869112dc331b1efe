import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { Project } from '@ripieno/contract/schedule/projects';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveProject } from '../../../model/projects.ts';
import { SwitchField } from '../../../widgets/fields/SwitchField.tsx';
import { Notice } from '../../../widgets/Notice.tsx';

interface PublicEventFieldProps {
  isPublic: boolean;
  project: Project;
  ensemble: Ensemble;
}

/** The `isPublic` switch, with a warning while a private ensemble or project overrides it. */
export function PublicEventField({
  isPublic,
  project,
  ensemble,
}: PublicEventFieldProps): ReactNode {
  const { t } = useTranslation('schedule');
  const saveProject = useSaveProject(ensemble.id, project.id);
  const { theme, startDate, endDate } = project;
  const publishProjectAction = {
    label: t('eventEditor.makeProjectPublic'),
    busy: saveProject.isPending,
    onPress: () => saveProject.mutate({ theme, startDate, endDate, isPublic: true }),
  };

  return (
    <>
      <SwitchField
        name="isPublic"
        label={t('event.isPublic')}
        hint={t('eventEditor.isPublicHint')}
      />
      {isPublic && !project.isPublic && (
        <Notice tone="late" action={publishProjectAction}>
          {t('eventEditor.privateProject')}
        </Notice>
      )}
      {isPublic && !ensemble.isPublic && (
        <Notice tone="late">{t('eventEditor.privateEnsemble')}</Notice>
      )}
    </>
  );
}
