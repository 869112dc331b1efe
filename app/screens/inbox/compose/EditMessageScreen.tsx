import { messageChanges, type Message } from '@ripieno/contract/messages/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../contexts/session.tsx';
import { useEditMessage, useMessage } from '../../../model/messages.ts';
import type { ScreenProps } from '../../../navigation/route-table.ts';
import { Detail } from '../../../theme/primitives.ts';
import { EmptyState } from '../../../widgets/EmptyState.tsx';
import { Form } from '../../../widgets/fields/Form.tsx';
import { FooterSubmitButton } from '../../../widgets/fields/FooterSubmitButton.tsx';
import { useSchemaForm } from '../../../widgets/fields/use-schema-form.ts';
import { Screen } from '../../../widgets/Screen.tsx';
import { useGoBack } from '../../../widgets/use-go-back.ts';
import { MessageLoader } from '../MessageLoader.tsx';
import { useTargetWords } from '../use-target-words.ts';
import { ContentFields } from './ContentFields.tsx';

function MessageEditor({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const goBack = useGoBack();
  const target = useTargetWords(message);
  const edit = useEditMessage(message.id);
  const form = useSchemaForm({
    schema: messageChanges,
    defaultValues: { body: message.body, fileKeys: message.attachments.map(file => file.fileKey) },
    async onSubmit(changes) {
      if (form.unsaved) await edit.mutateAsync(changes);
      goBack();
    },
  });
  return (
    <Screen layout="form" title={t('edit.title')} subtitle={target}>
      <Form form={form}>
        <ContentFields ensembleId={message.ensembleId} />
        <Detail>{t('edit.effect')}</Detail>
        <FooterSubmitButton label={t('common:save')} />
      </Form>
    </Screen>
  );
}

export default function EditMessageScreen({ route }: ScreenProps<'EditMessage'>): ReactNode {
  const { t } = useTranslation('messages');
  const user = useUser();
  const query = useMessage(route.params.messageId);
  return (
    <MessageLoader query={query} loadingTitle={t('edit.title')}>
      {message =>
        message.authorId === user.id ? (
          <MessageEditor message={message} />
        ) : (
          <Screen title={t('edit.title')}>
            <EmptyState icon="lock-outline" title={t('edit.authorOnly')} />
          </Screen>
        )
      }
    </MessageLoader>
  );
}
