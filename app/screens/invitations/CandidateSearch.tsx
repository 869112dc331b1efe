import type { Candidate } from '@ripieno/contract/ensembles/candidates';
import { inviteUserInput, type Ensemble } from '@ripieno/contract/ensembles/schemas';
import { PEOPLE_LIMITS } from '@ripieno/contract/ensembles/terms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useCandidates, useInviteUser } from '../../model/inviting.ts';
import { normalizeSearchText } from '../../model/search-text.ts';
import { Detail, Stack } from '../../theme/primitives.ts';
import { Dialog } from '../../widgets/Dialog.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { FooterSubmitButton } from '../../widgets/fields/FooterSubmitButton.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Row } from '../../widgets/Row.tsx';
import { SearchBox } from '../../widgets/SearchBox.tsx';
import { PlaceFields } from '../members/PlaceFields.tsx';
import { useInstrumentsFormatter } from '../../formatters/use-instruments-formatter.ts';

interface CandidateFormProps {
  ensemble: Ensemble;
  candidate: Candidate;
  onDone(): void;
}

function CandidateForm({
  ensemble,
  candidate: { userId, name },
  onDone,
}: CandidateFormProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const invite = useInviteUser(ensemble.id);
  const form = useSchemaForm({
    schema: inviteUserInput,
    defaultValues: { userId, roleId: null, status: 'permanent', permission: 'member' },
    async onSubmit(values) {
      await invite.mutateAsync(values);
      onDone();
      Toast.show({ type: 'success', text1: t('invite.sentNamed', { name }) });
    },
  });
  return (
    <Form form={form}>
      <PlaceFields sections={ensemble.sections} />
      <FooterSubmitButton icon="email-fast-outline" label={t('invite.submit')} />
    </Form>
  );
}

function Matches({ ensemble, searchText }: { ensemble: Ensemble; searchText: string }): ReactNode {
  const { t } = useTranslation('ensembles');
  const query = useCandidates(ensemble.id, searchText);
  const formatInstruments = useInstrumentsFormatter();
  const [picked, setPicked] = useState<Candidate>();
  const close = (): void => setPicked(undefined);
  return (
    <QueryView query={query}>
      {({ candidates }) => (
        <Stack $gap={0}>
          {candidates.map(candidate => (
            <Row
              key={candidate.userId}
              title={candidate.name}
              detail={formatInstruments(candidate.instruments)}
              onPress={() => setPicked(candidate)}
            />
          ))}
          {candidates.length === 0 && (
            <EmptyState
              icon="account-search-outline"
              title={t('invite.nobody')}
              text={t('invite.nobodyText')}
            />
          )}
          {picked && (
            <Dialog open title={t('invite.named', { name: picked.name })} onClose={close}>
              <CandidateForm ensemble={ensemble} candidate={picked} onDone={close} />
            </Dialog>
          )}
        </Stack>
      )}
    </QueryView>
  );
}

export function CandidateSearch({ ensemble }: { ensemble: Ensemble }): ReactNode {
  const { t } = useTranslation('ensembles');
  const [text, setText] = useState('');
  const searchText = normalizeSearchText(text);
  return (
    <>
      <SearchBox label={t('invite.search')} value={text} onChange={setText} />
      {searchText.length < PEOPLE_LIMITS.searchLetters ? (
        <Detail>{t('invite.searchHint')}</Detail>
      ) : (
        <Matches ensemble={ensemble} searchText={searchText} />
      )}
    </>
  );
}
