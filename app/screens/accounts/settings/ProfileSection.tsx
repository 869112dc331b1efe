import { useNavigation } from '@react-navigation/native';
import { accountChanges } from '@ripieno/contract/accounts/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useUser } from '../../../contexts/session.tsx';
import { useChangeAccount } from '../../../model/account-settings.ts';
import { GUTTER } from '../../../theme/measures.ts';
import { Hairline } from '../../../theme/primitives.ts';
import { Form } from '../../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../../widgets/fields/SubmitButton.tsx';
import { TextField } from '../../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../../widgets/fields/use-schema-form.ts';
import { Row } from '../../../widgets/Row.tsx';
import { Switch } from '../../../widgets/Switch.tsx';
import { DialogRow, Section, type SettingFormProps } from './Section.tsx';

const SwitchRow = styled.View`
  padding: 4px ${GUTTER}px 12px;
`;

function NameForm({ onDone }: SettingFormProps): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const change = useChangeAccount();
  const form = useSchemaForm({
    schema: accountChanges,
    defaultValues: { name: useUser().name },
    onSubmit: values => change.mutateAsync(values).then(onDone),
  });
  return (
    <Form form={form}>
      <TextField name="name" label={t('signUp.name')} autoComplete="name" autoCapitalize="words" />
      <SubmitButton label={t('common:save')} />
    </Form>
  );
}

export function ProfileSection(): ReactNode {
  const { t } = useTranslation(['accounts', 'social']);
  const navigation = useNavigation();
  const user = useUser();
  const { mutate, isPending, variables } = useChangeAccount();
  const isPrivate = !!(isPending ? variables : user).isPrivate;
  return (
    <Section title={t('account.profile')}>
      {user.kind === 'musician' && (
        <Row
          icon="account-music-outline"
          title={t('account.myProfile')}
          onPress={() => navigation.navigate('Profile', { userId: user.id })}
        />
      )}
      <DialogRow icon="pencil-outline" title={t('account.changeName')} content={NameForm} />
      <Row
        icon="cancel"
        title={t('social:blocked.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      {user.kind === 'musician' && (
        <>
          <SwitchRow>
            <Switch
              icon="lock-outline"
              label={t('account.private')}
              hint={t(isPrivate ? 'account.privateHint' : 'account.publicHint')}
              value={isPrivate}
              onChange={on => mutate({ isPrivate: on })}
            />
          </SwitchRow>
          <Hairline />
        </>
      )}
    </Section>
  );
}
