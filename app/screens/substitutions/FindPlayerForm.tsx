import { StackActions, useNavigation } from '@react-navigation/native';
import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { EventSummary } from '@ripieno/contract/schedule/events';
import { substitutionInput, type CandidateList } from '@ripieno/contract/substitutions/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { getTextContext } from '../../formatters/text-context.ts';
import { selectRoles } from '../../model/attendance-sections.ts';
import { selectDefaultCandidates } from '../../model/substitution-defaults.ts';
import { useCreateSubstitution } from '../../model/substitutions.ts';
import { Form } from '../../widgets/fields/Form.tsx';
import { MultilineField } from '../../widgets/fields/MultilineField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { Help } from '../../widgets/Help.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { AskButton } from './AskButton.tsx';
import { CandidatesField } from './CandidatesField.tsx';
import { EventsField } from './EventsField.tsx';

interface FindPlayerFormProps {
  ensemble: Ensemble;
  roleId: string;
  events: readonly EventSummary[];
  initialEventId: string;
  /** The events at which nobody is coming in this role. */
  vacantEventIds: string[];
  candidates: CandidateList;
}

export function FindPlayerForm({
  ensemble,
  roleId,
  events,
  initialEventId,
  vacantEventIds,
  candidates,
}: FindPlayerFormProps): ReactNode {
  const { t } = useTranslation('substitutions');
  const navigation = useNavigation();
  const create = useCreateSubstitution();
  const form = useSchemaForm({
    schema: substitutionInput,
    defaultValues: {
      roleId,
      eventIds: [initialEventId],
      userIds: selectDefaultCandidates(candidates, [initialEventId]),
      note: '',
    },
    async onSubmit(values) {
      const { id: substitutionId } = await create.mutateAsync(values);
      navigation.dispatch(StackActions.replace('Substitution', { substitutionId }));
    },
  });
  const [eventIds, userIds] = useWatch({ control: form.control, name: ['eventIds', 'userIds'] });
  const [role] = selectRoles(ensemble.sections, [roleId]);

  return (
    <Screen
      layout="form"
      title={t('find.title', { context: getTextContext(ensemble.type) })}
      subtitle={joinFacts(role?.name, ensemble.name)}
    >
      <Form form={form}>
        <EventsField
          events={events}
          suggestedIds={[initialEventId, ...vacantEventIds]}
          timeZone={ensemble.timeZone}
        />
        <CandidatesField ensemble={ensemble} candidates={candidates} eventIds={eventIds} />
        <MultilineField name="note" label={t('find.note')} hint={t('find.noteHint')} />
        <Help title={t('find.helpTitle')}>{t('find.help')}</Help>
        <AskButton count={userIds.length} />
      </Form>
    </Screen>
  );
}
