import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { addDays } from '@ripieno/contract/plain-dates';
import { projectInput, type Project } from '@ripieno/contract/schedule/projects';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { todayIn } from '../../formatters/zones.ts';
import { useSaveProject } from '../../model/projects.ts';
import { DateField } from '../../widgets/fields/DateField.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { SwitchField } from '../../widgets/fields/SwitchField.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { Screen } from '../../widgets/Screen.tsx';
import { OrganizersOnly } from './OrganizersOnly.tsx';

const TERM_DAYS = 12 * 7;

interface ProjectEditorProps {
  ensemble: EnsembleSummary;
  saved?: Project;
  onSaved(project: Project): void;
  /** Below the form. */
  children?: ReactNode;
}

export function ProjectEditor({
  ensemble,
  saved,
  onSaved,
  children,
}: ProjectEditorProps): ReactNode {
  const { t } = useTranslation('schedule');
  const save = useSaveProject(ensemble.id, saved?.id);
  const today = todayIn(ensemble.timeZone);
  const form = useSchemaForm({
    schema: projectInput,
    defaultValues: saved ?? {
      theme: '',
      startDate: today,
      endDate: addDays(today, TERM_DAYS),
      isPublic: false,
    },
    onSubmit: async input => onSaved(await save.mutateAsync(input)),
  });
  return (
    <OrganizersOnly ensemble={ensemble}>
      <Screen
        layout="form"
        title={t(saved ? 'projectEditor.edit' : 'projects.add')}
        subtitle={ensemble.name}
      >
        <Form form={form}>
          <TextField
            autoFocus={!saved}
            name="theme"
            label={t('projectEditor.theme')}
            hint={t('projectEditor.themeHint')}
          />
          <DateField name="startDate" label={t('projectEditor.startDate')} />
          <DateField name="endDate" label={t('projectEditor.endDate')} />
          <SwitchField
            name="isPublic"
            label={t('projectEditor.isPublic')}
            hint={t('projectEditor.isPublicHint')}
          />
          <SubmitButton label={t(saved ? 'projectEditor.save' : 'projectEditor.create')} />
        </Form>
        {children}
      </Screen>
    </OrganizersOnly>
  );
}
