import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import {
  offersInput,
  type CandidateList,
  type Substitution,
} from '@ripieno/contract/substitutions/schemas';
import { isOutstanding } from '@ripieno/contract/substitutions/terms';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { useEnsemble } from '../../model/ensembles.ts';
import { selectDefaultCandidates } from '../../model/substitution-defaults.ts';
import { useAddOffers, useRoleCandidates, useSubstitution } from '../../model/substitutions.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Form } from '../../widgets/fields/Form.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { Screen } from '../../widgets/Screen.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { WaitingScreen } from '../../widgets/WaitingScreen.tsx';
import { AskButton } from './AskButton.tsx';
import { CandidatesField } from './CandidatesField.tsx';

interface OffersFormProps {
  substitution: Substitution;
  ensemble: Ensemble;
  candidates: CandidateList;
}

function OffersForm({ substitution, ensemble, candidates }: OffersFormProps): ReactNode {
  const { t } = useTranslation('substitutions');
  const goBack = useGoBack();
  const addOffers = useAddOffers(substitution.id);
  const eventIds = substitution.events.map(event => event.id);
  const form = useSchemaForm({
    schema: offersInput,
    defaultValues: { userIds: selectDefaultCandidates(candidates, eventIds, substitution.offers) },
    async onSubmit(values) {
      await addOffers.mutateAsync(values);
      goBack();
    },
  });
  const userIds = useWatch({ control: form.control, name: 'userIds' });

  const outstandingIds = substitution.offers.filter(isOutstanding).map(offer => offer.userId);
  const remainingCandidates = {
    ...candidates,
    members: candidates.members.filter(({ userId }) => !outstandingIds.includes(userId)),
    musicians: candidates.musicians.filter(({ userId }) => !outstandingIds.includes(userId)),
  };

  return (
    <Screen
      layout="form"
      title={t('search.askMore')}
      subtitle={joinFacts(substitution.roleName, ensemble.name)}
    >
      <Form form={form}>
        <CandidatesField ensemble={ensemble} candidates={remainingCandidates} eventIds={eventIds} />
        <AskButton count={userIds.length} />
      </Form>
    </Screen>
  );
}

export default function AskMorePlayersScreen({ route }: ScreenProps<'AskMorePlayers'>): ReactNode {
  const { t } = useTranslation('substitutions');
  const substitution = useSubstitution(route.params.substitutionId);
  const ensemble = useEnsemble(substitution.data?.ensembleId);
  const candidates = useRoleCandidates(substitution.data?.roleId);
  if (!substitution.data || !ensemble.data || !candidates.data)
    return (
      <WaitingScreen title={t('search.askMore')} queries={[substitution, ensemble, candidates]} />
    );
  return (
    <OffersForm
      substitution={substitution.data}
      ensemble={ensemble.data}
      candidates={candidates.data}
    />
  );
}
