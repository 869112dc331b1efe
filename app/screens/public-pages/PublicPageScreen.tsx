import { screenPath } from '@ripieno/contract/screen-paths';
import type { PublicPage } from '@ripieno/contract/social/public-pages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsembleChoice } from '../../contexts/ensemble-choice.tsx';
import { useSession } from '../../contexts/session.tsx';
import { joinFacts } from '../../formatters/facts.ts';
import { usePublicPage } from '../../model/public-pages.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Body, Hairline, Padded } from '../../theme/primitives.ts';
import { NotFoundState } from '../../widgets/NotFoundState.tsx';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { LinkedText } from '../../widgets/LinkedText.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { AuthorPostList } from '../feed/AuthorPostList.tsx';
import { CopyLinkButton } from '../network/CopyLinkButton.tsx';
import { PositionOffer } from '../positions/PositionOffer.tsx';
import { PublicEventList } from './PublicEventList.tsx';
import { PublicPageActions } from './PublicPageActions.tsx';

function PublicPageContent({ page }: { page: PublicPage }): ReactNode {
  const { t } = useTranslation(['social', 'ensembles', 'places']);
  const { user } = useSession();
  const isMember = useEnsembleChoice().ensembles.some(({ id }) => id === page.id);
  const canJoin = user?.kind === 'musician' && !user.mustConfirm && !isMember;
  return (
    <AuthorPostList authorId={page.id}>
      <Padded $gap={12}>
        <Body $tone="muted">
          {joinFacts(
            page.type !== 'custom' && t(`ensembles:types.${page.type}`),
            page.city,
            t('publicPage.followerCount', { count: page.followerCount }),
          )}
        </Body>
        {!!page.description && <LinkedText>{page.description}</LinkedText>}
        <PublicPageActions page={page} canJoin={canJoin} />
      </Padded>
      <Hairline />
      <PublicEventList events={page.events} />
      {page.positions.length > 0 && (
        <>
          <GroupHeading>{t('places:positions.title')}</GroupHeading>
          <Padded $gap={16}>
            {page.positions.map(position => (
              <PositionOffer
                key={position.id}
                ensembleId={page.id}
                position={position}
                mayApply={canJoin}
              />
            ))}
          </Padded>
          <Hairline />
        </>
      )}
    </AuthorPostList>
  );
}

export default function PublicPageScreen({ route }: ScreenProps<'PublicPage'>): ReactNode {
  const { t } = useTranslation('social');
  const query = usePublicPage(route.params.ensembleId);
  return (
    <Screen
      centered
      layout="fill"
      title={query.data?.name ?? t('publicPage.title')}
      actions={query.data && <CopyLinkButton path={screenPath.publicPage(query.data.id)} />}
    >
      <QueryView query={query}>
        {page =>
          page ? (
            <PublicPageContent key={page.id} page={page} />
          ) : (
            <NotFoundState
              icon="lock-outline"
              title={t('publicPage.missing.title')}
              text={t('publicPage.missing.text')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
