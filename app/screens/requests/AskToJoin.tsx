import { type JoinOffer, joinRequestInput } from '@ripieno/contract/ensembles/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device.tsx';
import { useUser } from '../../contexts/session.tsx';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { useAskToJoin, useJoinOffer } from '../../model/requests.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { MultilineField } from '../../widgets/fields/MultilineField.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { ConfirmForm } from '../accounts/ConfirmForm.tsx';
import { InvitationButtons } from '../invitations/InvitationButtons.tsx';
import { RoleField } from '../members/PlaceFields.tsx';
import { JoinHeading } from './JoinHeading.tsx';

interface AskToJoinProps {
  ensembleId: string;
  joinToken?: string;
  /** The role to start with, as for an open position. */
  roleId?: string;
}

function RequestForm({
  offer,
  joinToken,
  roleId,
}: AskToJoinProps & { offer: JoinOffer }): ReactNode {
  const { t } = useTranslation('ensembles');
  const ask = useAskToJoin(offer.id);
  const form = useSchemaForm({
    schema: joinRequestInput,
    defaultValues: { note: '', roleId: roleId ?? null },
    onSubmit: values => ask.mutateAsync({ ...values, joinToken }),
  });
  return (
    <Form form={form}>
      <RoleField sections={offer.sections} label={t('join.role')} />
      <MultilineField name="note" label={t('join.note')} hint={t('join.noteHint')} />
      <Notice icon="eye-outline">{t('join.disclosure')}</Notice>
      <SubmitButton icon="send-outline" label={t('join.submit')} />
    </Form>
  );
}

function Standing(props: AskToJoinProps & { offer: JoinOffer }): ReactNode {
  const { t } = useTranslation(['ensembles', 'common']);
  const dates = useDates();
  const device = useDevice();
  const leave = useGoBack();
  const { standing, invitation, againAt } = props.offer;
  if (invitation && standing !== 'member') {
    return (
      <>
        <Notice icon="email-open-outline">{t('join.invited')}</Notice>
        <InvitationButtons invitation={invitation} onAnswered={leave} />
      </>
    );
  }
  if (standing === 'free') return <RequestForm {...props} />;
  const date = againAt ? dates.date(toWallClock(againAt, device.timeZone()).date) : '';
  return (
    <EmptyState
      icon={standing === 'member' ? 'check-circle-outline' : 'account-clock-outline'}
      title={t(`join.${standing}.title`)}
      text={t(`join.${standing}.text`, { date })}
      action={{ label: t('common:done'), onPress: leave }}
    />
  );
}

function Offer(props: AskToJoinProps): ReactNode {
  const query = useJoinOffer(props.ensembleId, props.joinToken);
  return (
    <QueryView query={query}>
      {offer => (
        <>
          {/* A join link's screen has named the ensemble since before the sign-in. */}
          {!props.joinToken && <JoinHeading target={offer} />}
          <Standing {...props} offer={offer} />
        </>
      )}
    </QueryView>
  );
}

/** The request form, or whatever stands between a signed-in user and it. */
export function AskToJoin(props: AskToJoinProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const { kind, email, emailConfirmed } = useUser();
  if (kind !== 'musician')
    return (
      <EmptyState
        icon="music-clef-treble"
        title={t('create.musiciansOnly')}
        text={t('join.audience', { email })}
      />
    );
  if (emailConfirmed) return <Offer {...props} />;
  return (
    <>
      <Notice icon="email-outline">{t('join.confirmFirst')}</Notice>
      <ConfirmForm />
    </>
  );
}
