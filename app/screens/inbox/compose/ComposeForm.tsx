import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { MessageInput } from '@ripieno/contract/messages/messages';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { newClientKey } from '../../../model/drafts.ts';
import {
  blankMessage,
  isWorthKeeping,
  messageFormSchema,
  resumeDraft,
  targetOf,
  type MessageValues,
} from '../../../model/message-form.ts';
import { useSendMessage } from '../../../model/messages.ts';
import { isRefusal } from '../../../services/failures.ts';
import { useConfirm } from '../../../widgets/confirm.tsx';
import { Form } from '../../../widgets/fields/Form.tsx';
import { FooterSubmitButton } from '../../../widgets/fields/FooterSubmitButton.tsx';
import { SwitchField } from '../../../widgets/fields/SwitchField.tsx';
import { useSchemaForm } from '../../../widgets/fields/use-schema-form.ts';
import { Notice } from '../../../widgets/Notice.tsx';
import { OfflineBanner } from '../../../widgets/OfflineBanner.tsx';
import { Remark } from '../../../widgets/Remark.tsx';
import { Screen } from '../../../widgets/Screen.tsx';
import { useGoBack } from '../../../widgets/use-go-back.ts';
import { ConfirmBanner } from '../../accounts/ConfirmBanner.tsx';
import { ContentFields } from './ContentFields.tsx';
import { PollFields } from './PollFields.tsx';
import { TargetFields } from './TargetFields.tsx';

interface ComposeFormProps {
  ensemble: Ensemble;
  restored: MessageValues | null;
  keep(draft: MessageValues | null): void;
}

export function ComposeForm({ ensemble, restored, keep }: ComposeFormProps): ReactNode {
  const { t } = useTranslation('messages');
  const goBack = useGoBack();
  const confirm = useConfirm();
  const sending = useSendMessage();
  const [isResumed, setIsResumed] = useState(restored !== null);
  const [defaultValues] = useState(() =>
    restored ? resumeDraft(restored, ensemble) : blankMessage(),
  );
  // Leaving needs no question, since the draft is kept.
  const form = useSchemaForm({
    schema: messageFormSchema(ensemble.id),
    defaultValues,
    guard: false,
    onSubmit: send,
  });
  const { subscribe } = form;
  const isSent = useRef(false);
  const values = form.watch();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: typed }) =>
          keep(!isSent.current && isWorthKeeping(typed) ? typed : null),
      }),
    [subscribe, keep],
  );

  async function send(input: MessageInput): Promise<void> {
    try {
      await sending.mutateAsync(input);
    } catch (error) {
      if (isRefusal(error, 'already_sent')) form.setValue('clientKey', newClientKey());
      throw error;
    }
    isSent.current = true;
    keep(null);
    Toast.show({ type: 'success', text1: t('compose.sent') });
    goBack();
  }

  async function discard(): Promise<void> {
    if (
      !(await confirm({
        title: t('compose.discardTitle'),
        confirmLabel: t('compose.discard'),
        danger: true,
      }))
    )
      return;
    form.reset(blankMessage());
    keep(null);
    setIsResumed(false);
  }

  const sendFailure = sending.isError && (
    <Remark icon="alert-circle-outline" tone="danger">
      {isRefusal(sending.error) ? sending.error.message : t('compose.unconfirmed')}
    </Remark>
  );

  return (
    <Screen
      layout="form"
      title={t('compose.title')}
      subtitle={ensemble.name}
      header={
        <>
          <ConfirmBanner />
          <OfflineBanner />
        </>
      }
      footer={sendFailure}
    >
      {isResumed && (
        <Notice action={{ label: t('compose.discard'), onPress: () => void discard() }}>
          {t('compose.resumed')}
        </Notice>
      )}
      <Form form={form} hasOfflineBanner={false}>
        <TargetFields sections={ensemble.sections} target={targetOf(ensemble.id, values)} />
        <ContentFields ensembleId={ensemble.id} />
        <SwitchField name="hasPoll" label={t('compose.addPoll')} />
        {values.hasPoll && <PollFields kind={values.pollKind} />}
        <SwitchField
          name="emailCopy"
          label={t('compose.emailCopy')}
          hint={t('compose.emailCopyHint')}
        />
        <FooterSubmitButton icon="send" label={t('compose.send')} />
      </Form>
    </Screen>
  );
}
