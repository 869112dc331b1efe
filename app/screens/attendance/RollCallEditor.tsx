import type { RollCall, RollCallEntry } from '@ripieno/contract/attendance/roll-call';
import { PRESENCES, type Presence } from '@ripieno/contract/attendance/terms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { eventName } from '../../formatters/event-name.ts';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { groupBySection, type WithRoleName } from '../../model/attendance-sections.ts';
import { useSaveRollCall } from '../../model/roll-call.ts';
import { Detail, Inline, Strong } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { useUnsavedGuard } from '../../widgets/fields/use-unsaved-guard.ts';
import { Notice } from '../../widgets/Notice.tsx';
import { Row } from '../../widgets/Row.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { SearchableList } from '../../widgets/SearchableList.tsx';
import { useGoBack } from '../../widgets/use-go-back.ts';
import { ANSWER_ICONS } from '../events/answer/answer-icons.ts';
import type { EventSubject } from '../events/event-subject.ts';

const PRESENCE_ICONS: Record<Presence, typeof ANSWER_ICONS.yes> = {
  present: ANSWER_ICONS.yes,
  late: ANSWER_ICONS.late,
  absent: ANSWER_ICONS.no,
};

export function RollCallEditor({
  event,
  ensemble,
  rollCall,
}: EventSubject & { rollCall: RollCall }): ReactNode {
  const { t } = useTranslation('attendance');
  const { t: translateSchedule } = useTranslation('schedule');
  const dates = useDates();
  const goBack = useGoBack();
  const mutation = useSaveRollCall(event.id);
  // Only these are sent, so two organizers can take different sections at the same time.
  const [changes, setChanges] = useState<Record<string, Presence>>({});
  const marks = Object.entries(changes).map(([userId, presence]) => ({ userId, presence }));
  useUnsavedGuard(marks.length > 0 && !mutation.isPending && !mutation.isSuccess);

  const entries = groupBySection(rollCall.entries, ensemble.sections).flatMap(
    ({ section, players }) =>
      players.map(player => ({
        ...player,
        presence: changes[player.userId] ?? player.presence,
        sectionName: section?.name ?? translateSchedule('attendance.noRole'),
      })),
  );
  const markedEntries = entries.filter(({ presence }) => presence !== null);
  const presentCount = markedEntries.filter(({ presence }) => presence !== 'absent').length;
  const day = dates.shortDay(toWallClock(event.startsAt, ensemble.timeZone).date);

  function saveRollCall(): void {
    mutation.mutate(
      { marks },
      {
        onSuccess() {
          Toast.show({ type: 'success', text1: t('rollCall.saved') });
          goBack();
        },
      },
    );
  }

  return (
    <Screen
      centered
      layout="fill"
      title={t('rollCall.title')}
      subtitle={joinFacts(eventName(event, translateSchedule), day)}
      footer={
        entries.length > 0 && (
          <Inline $spread>
            <Strong role="status">
              {t('rollCall.total', { present: presentCount, total: markedEntries.length })}
            </Strong>
            <Button
              filled
              label={t('rollCall.save')}
              busy={mutation.isPending}
              onPress={saveRollCall}
            />
          </Inline>
        )
      }
    >
      <SearchableList
        items={entries}
        keyOf={entry => entry.userId}
        groupOf={entry => entry.sectionName}
        searchKeys={['name', 'roleName']}
        searchLabel={t('rollCall.search')}
        renderItem={entry => (
          <RollCallRow
            entry={entry}
            onChange={presence =>
              setChanges(previous => ({ ...previous, [entry.userId]: presence }))
            }
          />
        )}
        header={
          !rollCall.isTaken && entries.length > 0 && <Notice>{t('rollCall.prefilled')}</Notice>
        }
        empty={
          <EmptyState
            icon="account-group-outline"
            title={translateSchedule('attendance.empty.title')}
            text={translateSchedule('attendance.empty.text')}
          />
        }
      />
    </Screen>
  );
}

interface RollCallRowProps {
  entry: WithRoleName<RollCallEntry>;
  onChange(presence: Presence): void;
}

function RollCallRow({ entry, onChange }: RollCallRowProps): ReactNode {
  const { t } = useTranslation('attendance');
  return (
    <Row
      wordy
      title={entry.name}
      trailing={
        <Inline $gap={4} role="radiogroup" aria-label={entry.name}>
          {PRESENCES.map(presence => (
            <Button
              key={presence}
              iconOnly
              quiet
              role="radio"
              {...PRESENCE_ICONS[presence]}
              label={t(`rollCall.presence.${presence}`)}
              chosen={presence === entry.presence}
              onPress={() => onChange(presence)}
            />
          ))}
        </Inline>
      }
    >
      <Detail>{joinFacts(entry.roleName, t(`cells.${entry.answer}`))}</Detail>
    </Row>
  );
}
