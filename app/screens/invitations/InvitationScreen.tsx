import type { InvitationLink } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/session.tsx';
import { useInvitationLink } from '../../model/invitations.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Body, Stack, Title } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { NotFoundState } from '../../widgets/NotFoundState.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { BarredNotice } from '../accounts/BarredNotice.tsx';
import { ConfirmForm } from '../accounts/ConfirmForm.tsx';
import { SignInForm } from '../accounts/SignInForm.tsx';
import { SignUpForm } from '../accounts/SignUpForm.tsx';
import { useSignOut } from '../accounts/use-sign-out.ts';
import { InvitationButtons } from './InvitationButtons.tsx';
import { useInvitationSentence } from './use-invitation-sentence.ts';

function Greeting({ link }: { link: InvitationLink }): ReactNode {
  const sentence = useInvitationSentence(link);
  return (
    <Stack $gap={4}>
      <Title $tone="accent" role="heading" aria-level={2}>
        {link.ensembleName}
      </Title>
      <Body>{sentence}</Body>
    </Stack>
  );
}

/** What stands between this visitor and the ensemble. */
function NextStep({ link, token }: { link: InvitationLink; token: string }): ReactNode {
  const { t } = useTranslation('ensembles');
  const { user } = useSession();
  const signOut = useSignOut();
  const leave = useGoBack();

  if (!user && link.hasAccount) {
    return (
      <>
        <Notice>{t('link.signInFirst')}</Notice>
        <SignInForm email={link.email} />
      </>
    );
  }
  if (!user) {
    return (
      <SignUpForm invited={{ ...link, token }} submitLabel={t('link.signUp')} onSignedUp={leave} />
    );
  }
  if (user.email !== link.email) {
    return (
      <>
        <Notice tone="late">
          {t('link.otherAddress', { invited: link.email, current: user.email })}
        </Notice>
        <Button filled label={t('link.switchAccount')} onPress={() => void signOut()} />
        <Button label={t('link.stay')} onPress={leave} />
      </>
    );
  }
  // Someone who must confirm joined by signing up, and has nothing left to accept.
  if (!user.emailConfirmed)
    return <ConfirmForm onConfirmed={user.mustConfirm ? leave : undefined} />;
  return <InvitationButtons invitation={link} onAnswered={leave} />;
}

export default function InvitationScreen({ route }: ScreenProps<'Invitation'>): ReactNode {
  const { t } = useTranslation('ensembles');
  const { user } = useSession();
  const { token } = route.params;
  const query = useInvitationLink(token);

  return (
    <Screen title={t('link.title')} back={!!user} layout="form">
      <QueryView query={query}>
        {link =>
          link ? (
            <>
              <Greeting link={link} />
              <BarredNotice />
              <NextStep link={link} token={token} />
            </>
          ) : (
            <NotFoundState
              icon="email-remove-outline"
              title={t('link.gone')}
              text={t('link.goneText')}
              backButton={{ label: t(user ? 'link.toHome' : 'link.toSignIn') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
