import { permits } from '@ripieno/contract/ensembles/terms';
import { postInput, type FeedPost } from '@ripieno/contract/social/posts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { useUser } from '../../contexts/session.tsx';
import { newClientKey } from '../../model/drafts.ts';
import { useSavePost } from '../../model/posts.ts';
import { ChoiceField } from '../../widgets/fields/ChoiceField.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { MultilineField } from '../../widgets/fields/MultilineField.tsx';
import { FooterSubmitButton } from '../../widgets/fields/FooterSubmitButton.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';
import { PictureField } from '../../widgets/files/PictureField.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { ConfirmBanner } from '../accounts/ConfirmBanner.tsx';

interface PostEditorProps {
  /** Undefined for a new post. */
  post?: FeedPost;
  /** The initial author: the user, or an ensemble that they organize. */
  authorId: string;
}

export function PostEditor({ post, authorId }: PostEditorProps): ReactNode {
  const { t } = useTranslation(['social', 'common']);
  const user = useUser();
  const goBack = useGoBack();
  const savePost = useSavePost(post?.id);
  const [clientKey] = useState(newClientKey);
  const ensembles = useEnsembleChoice().ensembles.filter(
    ({ isPublic, permission }) => isPublic && permits(permission, 'organizer'),
  );
  const form = useSchemaForm({
    schema: postInput,
    defaultValues: { authorId, body: post?.body ?? '', pictureKey: post?.picture?.fileKey ?? null },
    async onSubmit(input) {
      await savePost.mutateAsync({ ...input, clientKey });
      goBack();
    },
  });
  const profileVisibility = user.isPrivate ? 'privateProfile' : 'publicProfile';
  const visibility = form.watch('authorId') === user.id ? profileVisibility : 'ensemble';

  return (
    <Screen layout="form" title={t(post ? 'post.edit' : 'post.new')} header={<ConfirmBanner />}>
      <Form form={form}>
        {!post && ensembles.length > 0 && (
          <ChoiceField
            name="authorId"
            label={t('post.author')}
            options={[user, ...ensembles].map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        <MultilineField name="body" label={t('post.body')} />
        <PictureField name="pictureKey" label={t('post.picture')} />
        <Notice icon={visibility === 'privateProfile' ? 'lock-outline' : 'earth'}>
          {t(`post.visibility.${visibility}`)}
        </Notice>
        <FooterSubmitButton label={t(post ? 'common:save' : 'post.publish')} />
      </Form>
    </Screen>
  );
}
