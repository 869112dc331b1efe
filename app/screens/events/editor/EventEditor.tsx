import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { EventDetail } from '@ripieno/contract/schedule/events';
import type { Project } from '@ripieno/contract/schedule/projects';
import { EVENT_TYPES } from '@ripieno/contract/schedule/terms';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../../formatters/facts.ts';
import { useDates } from '../../../formatters/use-dates.ts';
import { savedEventValues } from '../../../model/event-form-defaults.ts';
import {
  eventFormSchema,
  previewSeries,
  type EventInput,
  type EventValues,
} from '../../../model/event-form.ts';
import { ChoiceField } from '../../../widgets/fields/ChoiceField.tsx';
import { Form } from '../../../widgets/fields/Form.tsx';
import { MultiChoiceField } from '../../../widgets/fields/MultiChoiceField.tsx';
import { MultilineField } from '../../../widgets/fields/MultilineField.tsx';
import { FooterSubmitButton } from '../../../widgets/fields/FooterSubmitButton.tsx';
import { TextField } from '../../../widgets/fields/TextField.tsx';
import { TimeField } from '../../../widgets/fields/TimeField.tsx';
import { useSchemaForm } from '../../../widgets/fields/use-schema-form.ts';
import { Screen } from '../../../widgets/Screen.tsx';
import { PublicEventField } from './PublicEventField.tsx';
import { RepeatFields } from './RepeatFields.tsx';
import { ScopeField } from './ScopeField.tsx';
import { WhenFields } from './WhenFields.tsx';

interface EventEditorProps {
  project: Project;
  ensemble: Ensemble;
  saved?: EventDetail;
  defaultValues: EventValues;
  onSubmit(input: EventInput): Promise<void>;
  /** Below the form. */
  children?: ReactNode;
}

export function EventEditor({
  project,
  ensemble,
  saved,
  defaultValues,
  onSubmit,
  children,
}: EventEditorProps): ReactNode {
  const { t } = useTranslation('schedule');
  const dates = useDates();
  const zone = ensemble.timeZone;
  const form = useSchemaForm({
    schema: eventFormSchema({ project, zone, saved }),
    defaultValues,
    onSubmit,
  });
  const values = form.watch();

  // When `saved` is replaced after an edit conflict, only the fields that the user left alone follow it.
  const { reset } = form;
  useEffect(() => {
    if (saved) reset(savedEventValues(saved, zone), { keepDirtyValues: true, keepDirty: true });
  }, [reset, saved, zone]);

  const series = previewSeries(values, project);
  const action = saved
    ? t('eventEditor.save')
    : t('eventEditor.create', { count: series?.kept.length || 1 });

  return (
    <Screen
      layout="form"
      title={t(saved ? 'eventEditor.edit' : 'eventEditor.add')}
      subtitle={joinFacts(project.theme, dates.dateRange(project.startDate, project.endDate))}
    >
      <Form form={form}>
        {saved && <ScopeField event={saved} />}
        <ChoiceField
          name="type"
          label={t('eventEditor.type')}
          options={EVENT_TYPES.map(value => ({ value, label: t(`types.${value}`) }))}
        />
        <WhenFields values={values} zone={zone} />
        {!saved && <RepeatFields repeats={values.repeats} series={series} project={project} />}
        <TextField name="venue" label={t('eventEditor.venue')} />
        <ChoiceField
          name="involves"
          label={t('eventEditor.involves')}
          options={[
            { value: 'everyone', label: t('event.everyone') },
            { value: 'sections', label: t('eventEditor.someSections') },
          ]}
        />
        {values.involves === 'sections' && (
          <MultiChoiceField
            name="sectionIds"
            label={t('eventEditor.sections')}
            options={ensemble.sections.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        <TextField
          name="title"
          label={t('eventEditor.title')}
          placeholder={t(`types.${values.type}`)}
        />
        <TimeField
          name="callTime"
          label={t('eventEditor.callTime')}
          hint={t('eventEditor.callTimeHint')}
        />
        <MultilineField
          name="notes"
          label={t('eventEditor.notes')}
          hint={t('eventEditor.notesHint')}
        />
        <PublicEventField isPublic={values.isPublic} project={project} ensemble={ensemble} />
        <FooterSubmitButton label={action} />
      </Form>
      {children}
    </Screen>
  );
}
