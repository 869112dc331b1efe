import { useNavigation } from '@react-navigation/native';
import type { OwnAnnouncement } from '@ripieno/contract/places/announcements';
import { PLACE_LIMITS } from '@ripieno/contract/places/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useDevice } from '../../contexts/device.tsx';
import { useDates } from '../../formatters/use-dates.ts';
import { useInstrumentNames } from '../../formatters/use-instrument-names.ts';
import { toWallClock } from '../../formatters/zones.ts';
import {
  stateOf,
  useAnnouncementStep,
  useDeleteAnnouncement,
  useOwnAnnouncements,
  type AnnouncementStep,
} from '../../model/announcements.ts';
import { useNow } from '../../model/use-now.ts';
import { Body, Hairline, Padded, Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { Row } from '../../widgets/Row.tsx';
import { EditAndDelete } from '../network/EditAndDelete.tsx';
import { AnnouncementBody } from './AnnouncementBody.tsx';
import { useAnnounceAction } from './use-announce-action.ts';

const STATE_LOOKS = {
  live: { icon: 'check-circle-outline', tone: 'yes' },
  paused: { icon: 'pause-circle-outline', tone: 'late' },
  expired: { icon: 'clock-alert-outline', tone: 'danger' },
} as const;

export function OwnAnnouncements(): ReactNode {
  const { t } = useTranslation('places');
  const announce = useAnnounceAction();
  return (
    <QueryView query={useOwnAnnouncements()}>
      {({ announcements }) => (
        <>
          <GroupHeading>{t('announcements.title')}</GroupHeading>
          {announcements.map(announcement => (
            <OwnRow key={announcement.id} announcement={announcement} />
          ))}
          <Padded>
            {announcements.length === 0 && <Body $tone="muted">{t('announcements.none')}</Body>}
            <ButtonRow>
              <Button {...announce} />
            </ButtonRow>
          </Padded>
          <Hairline />
        </>
      )}
    </QueryView>
  );
}

function OwnRow({ announcement }: { announcement: OwnAnnouncement }): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const steps = useAnnouncementStep(announcement.id);
  const deletion = useDeleteAnnouncement(announcement.id);
  const title = useInstrumentNames().name(announcement.instrument);
  const state = stateOf(announcement, useNow());
  const date = useDates().date(toWallClock(announcement.expiresAt, useDevice().timeZone()).date);

  function stepButton(step: AnnouncementStep, onSuccess?: () => void): ReactNode {
    const busy = steps.isPending && steps.variables === step;
    return (
      <Button
        label={t(`announcements.${step}`)}
        busy={busy}
        onPress={() => steps.mutate(step, { onSuccess })}
      />
    );
  }

  const sayRenewed = (): void =>
    Toast.show({
      type: 'success',
      text1: t('announcements.renewed', { days: PLACE_LIMITS.announcementDays }),
    });

  return (
    <Row
      title={title}
      detail={t(`offers.${announcement.kind}`)}
      footer={
        <ButtonRow role="group" aria-label={title}>
          {state !== 'expired' && stepButton(state === 'live' ? 'pause' : 'resume')}
          {state !== 'paused' && stepButton('renew', sayRenewed)}
          <EditAndDelete
            question={t('announcements.deleteQuestion')}
            deletion={deletion}
            onEdit={() =>
              navigation.navigate('EditAnnouncement', { announcementId: announcement.id })
            }
          />
        </ButtonRow>
      }
    >
      <Stack $gap={4}>
        <AnnouncementBody {...announcement} />
        <Remark {...STATE_LOOKS[state]}>{t(`announcements.states.${state}`, { date })}</Remark>
      </Stack>
    </Row>
  );
}
