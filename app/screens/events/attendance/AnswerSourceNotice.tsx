import { useNavigation } from '@react-navigation/native';
import type { EventDetail } from '@ripieno/contract/schedule/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../widgets/Notice.tsx';

/** Explains an answer that the user did not give for this event themselves. */
export function AnswerSourceNotice({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  if (event.answerVia === 'organizer') return <Notice>{t('ownVia.organizer')}</Notice>;
  // An unsent answer overlays `answer` but not `answerVia`.
  if (event.answerVia !== 'away' || event.answer !== 'no') return null;
  return (
    <Notice
      icon="bag-suitcase-outline"
      action={{ label: t('away.title'), onPress: () => navigation.navigate('Absences') }}
    >
      {t('ownVia.away')}
    </Notice>
  );
}
