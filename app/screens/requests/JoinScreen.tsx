import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/session.tsx';
import { useJoinTarget } from '../../model/requests.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { NotFoundState } from '../../widgets/NotFoundState.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { InlineSignIn } from '../accounts/InlineSignIn.tsx';
import { AskToJoin } from './AskToJoin.tsx';
import { JoinHeading } from './JoinHeading.tsx';

export default function JoinScreen({ route }: ScreenProps<'Join'>): ReactNode {
  const { t } = useTranslation('ensembles');
  const { user } = useSession();
  const { token } = route.params;
  const query = useJoinTarget(token);

  return (
    <Screen title={t('join.title')} back={!!user} layout="form">
      <QueryView query={query}>
        {target =>
          target ? (
            <>
              <JoinHeading target={target} />
              {user ? (
                <AskToJoin ensembleId={target.id} joinToken={token} />
              ) : (
                <InlineSignIn purpose="join" />
              )}
            </>
          ) : (
            <NotFoundState
              title={t('join.gone')}
              text={t('join.goneText')}
              backButton={{ label: t(user ? 'link.toHome' : 'link.toSignIn') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
