import type { JoinLink } from '@ripieno/contract/ensembles/requests';
import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJoinLink, useSetJoinLink } from '../../model/requests.ts';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Body, Detail, Hairline, Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { SaveButton } from '../../widgets/files/SaveButton.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { useCopyText } from '../../widgets/use-copy-text.ts';
import { AdminsOnly } from '../ensembles/AdminsOnly.tsx';
import { QrCode } from './QrCode.tsx';

function ActiveLink({
  ensemble,
  link,
}: {
  ensemble: Ensemble;
  link: NonNullable<JoinLink['link']>;
}): ReactNode {
  const { t } = useTranslation('ensembles');
  const copyText = useCopyText(t('joinLink.copied'));
  const confirm = useConfirm();
  const setLink = useSetJoinLink(ensemble.id);
  const name = t('joinLink.qrCode', { name: ensemble.name });
  const picture = {
    path: `/ensembles/${ensemble.id}/join-link.png`,
    name: `${name}.png`,
    mime: 'image/png',
  };

  async function invalidateLink(action: 'renew' | 'revoke'): Promise<void> {
    const label = t(`joinLink.${action}`);
    if (
      await confirm({
        title: label,
        text: t('joinLink.endWarning'),
        confirmLabel: label,
        danger: true,
      })
    )
      setLink.mutate(action);
  }

  return (
    <>
      <Body>{t('joinLink.intro')}</Body>
      <QrCode {...link.qrCode} label={name} />
      <Detail $center $tone="ink" selectable>
        {link.url}
      </Detail>
      <Inline>
        <Button
          grow
          filled
          icon="content-copy"
          label={t('joinLink.copy')}
          onPress={() => copyText(link.url)}
        />
        <SaveButton grow file={picture} label={t('joinLink.save')} />
      </Inline>
      <Hairline />
      <Inline>
        <Button
          grow
          icon="refresh"
          label={t('joinLink.renew')}
          onPress={() => void invalidateLink('renew')}
        />
        <Button
          grow
          tone="danger"
          icon="link-off"
          label={t('joinLink.revoke')}
          onPress={() => void invalidateLink('revoke')}
        />
      </Inline>
    </>
  );
}

function LinkOrOffer({ ensemble }: { ensemble: Ensemble }): ReactNode {
  const { t } = useTranslation('ensembles');
  const query = useJoinLink(ensemble.id);
  const setLink = useSetJoinLink(ensemble.id);
  const create = {
    label: t('joinLink.create'),
    busy: setLink.isPending,
    onPress: () => setLink.mutate('renew'),
  };
  return (
    <Screen title={t('joinLink.title')} subtitle={ensemble.name} layout="form">
      <QueryView query={query}>
        {({ link }) =>
          link ? (
            <ActiveLink ensemble={ensemble} link={link} />
          ) : (
            <EmptyState
              icon="qrcode"
              title={t('joinLink.none')}
              text={t('joinLink.intro')}
              action={create}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

export default function JoinLinkScreen({ route }: ScreenProps<'JoinLink'>): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <AdminsOnly reachesOthers ensembleId={route.params.ensembleId} title={t('joinLink.title')}>
      {ensemble => <LinkOrOffer ensemble={ensemble} />}
    </AdminsOnly>
  );
}
