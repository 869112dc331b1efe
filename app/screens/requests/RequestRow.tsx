import { approvalInput, type JoinRequest } from '@ripieno/contract/ensembles/requests';
import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import { PEOPLE_LIMITS } from '@ripieno/contract/ensembles/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { useApproveRequest, useRejectRequest } from '../../model/requests.ts';
import { Body, Detail, Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { NarrowStack } from '../../widgets/columns.ts';
import { useConfirm } from '../../widgets/confirm.tsx';
import { ExpandingRow } from '../../widgets/ExpandingRow.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { MessageButton } from '../conversations/MessageButton.tsx';
import { useInstrumentsFormatter } from '../../formatters/use-instruments-formatter.ts';
import { RoleField, StatusField } from '../members/PlaceFields.tsx';
import { ProfileButton } from '../profiles/ProfileButton.tsx';

interface RequestRowProps {
  request: JoinRequest;
  ensemble: Ensemble;
}

function Decision({ request: { id, name, roleId }, ensemble }: RequestRowProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const confirm = useConfirm();
  const approve = useApproveRequest(id);
  const reject = useRejectRequest(id);
  const form = useSchemaForm({
    schema: approvalInput,
    defaultValues: { roleId, status: 'permanent' },
    async onSubmit(values) {
      await approve.mutateAsync(values);
      Toast.show({ type: 'success', text1: t('requests.approved', { name }) });
    },
    guard: false,
  });

  async function askFirst(): Promise<void> {
    const agreed = await confirm({
      title: t('requests.rejectNamed', { name }),
      text: t('requests.rejectWarning', { days: PEOPLE_LIMITS.daysAfterRejection }),
      confirmLabel: t('requests.reject'),
      danger: true,
    });
    if (agreed) reject.mutate();
  }

  return (
    <Form form={form}>
      <RoleField sections={ensemble.sections} />
      <StatusField />
      <Inline>
        <SubmitButton
          grow
          icon="check"
          label={t('requests.approve')}
          spokenLabel={t('requests.approveNamed', { name })}
        />
        <Button
          grow
          icon="close"
          label={t('requests.reject')}
          spokenLabel={t('requests.rejectNamed', { name })}
          busy={reject.isPending}
          onPress={() => void askFirst()}
        />
      </Inline>
    </Form>
  );
}

export function RequestRow({
  startsOpen,
  ...props
}: RequestRowProps & { startsOpen: boolean }): ReactNode {
  const { t } = useTranslation('ensembles');
  const formatInstruments = useInstrumentsFormatter();
  const { request, ensemble } = props;
  const date = useDates().date(toWallClock(request.requestedAt, ensemble.timeZone).date);
  return (
    <ExpandingRow
      // Or a row that was opened by hand would close on becoming the first.
      key={String(startsOpen)}
      startsOpen={startsOpen}
      id={request.id}
      title={request.name}
      detail={formatInstruments(request.instruments)}
      summary={<Detail>{t('requests.askedOn', { date })}</Detail>}
    >
      <NarrowStack $gap={16}>
        {!!request.note && <Body selectable>{request.note}</Body>}
        <ButtonRow>
          <MessageButton to="request" id={request.id} name={request.name} />
          <ProfileButton userId={request.userId} />
        </ButtonRow>
        <Decision key={request.id} {...props} />
      </NarrowStack>
    </ExpandingRow>
  );
}
