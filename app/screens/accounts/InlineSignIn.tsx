import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../widgets/Notice.tsx';
import { BarredNotice } from './BarredNotice.tsx';
import { SignInForm } from './SignInForm.tsx';
import { SignUpForm } from './SignUpForm.tsx';

const KEY_PREFIXES = { join: 'ensembles:join', follow: 'social:follow' } as const;

/** Sign-up or sign-in inside an open screen, so that the visitor stays on that screen. */
export function InlineSignIn({ purpose }: { purpose: 'join' | 'follow' }): ReactNode {
  const { t } = useTranslation(['ensembles', 'social']);
  const [hasAccount, setHasAccount] = useState(false);
  const keyPrefix = KEY_PREFIXES[purpose];
  const switchAction = {
    label: t(hasAccount ? 'join.toSignUp' : 'join.toSignIn'),
    onPress: () => setHasAccount(!hasAccount),
  };
  return (
    <>
      <BarredNotice />
      <Notice action={switchAction}>
        {t(`${keyPrefix}.${hasAccount ? 'signInFirst' : 'signUpFirst'}`)}
      </Notice>
      {hasAccount ? (
        <SignInForm />
      ) : (
        <SignUpForm asMusician={purpose === 'join'} submitLabel={t(`${keyPrefix}.signUp`)} />
      )}
    </>
  );
}
