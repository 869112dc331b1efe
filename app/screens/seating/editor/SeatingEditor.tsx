import type { LineUp } from '@ripieno/contract/seating/chairs';
import { forgetOthers, unseat } from '@ripieno/contract/seating/edits';
import type { FilledPlan, Plan, Player } from '@ripieno/contract/seating/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { joinFacts } from '../../../formatters/facts.ts';
import { usePlanEditing } from '../../../model/plan-editing.ts';
import { useDeletePlan } from '../../../model/seating.ts';
import { Banner } from '../../../widgets/Banner.tsx';
import { Button } from '../../../widgets/Button.tsx';
import { useConfirm } from '../../../widgets/confirm.tsx';
import { useUnsavedGuard } from '../../../widgets/fields/use-unsaved-guard.ts';
import { Menu } from '../../../widgets/Menu.tsx';
import { Screen } from '../../../widgets/Screen.tsx';
import { Tabs } from '../../../widgets/Tabs.tsx';
import { useGoBack } from '../../../widgets/use-go-back.ts';
import { TOOLS, Workbench, type Tool } from './Workbench.tsx';

interface SeatingEditorProps {
  plan: Plan;
  players: Player[];
  lineUp: LineUp;
}

export function SeatingEditor({ plan, players, lineUp }: SeatingEditorProps): ReactNode {
  const { t } = useTranslation(['seating', 'common']);
  const confirm = useConfirm();
  const [tool, setTool] = useState<Tool>('players');
  const editing = usePlanEditing(plan, announce);
  const deletion = useDeletePlan(plan, useGoBack());
  const { seats } = editing.arrangement;
  useUnsavedGuard(editing.status !== 'saved');

  function announce({ unplaced: { length: count } }: FilledPlan): void {
    if (count > 0) Toast.show({ type: 'info', text1: t('players.unplaced', { count }) });
  }

  function undo(): void {
    const existing = [
      ...players,
      ...lineUp.sections.flatMap(section => [section, ...section.roles]),
    ];
    const ids = new Set(existing.map(({ id }) => id));
    editing.undo(earlier => ({ ...earlier, seats: forgetOthers(earlier.seats, ids) }));
  }

  async function remove(): Promise<void> {
    const question = {
      title: t('delete.question'),
      text: t('delete.text'),
      confirmLabel: t('delete.action'),
    };
    if (await confirm({ ...question, danger: true })) deletion.mutate();
  }

  return (
    <Screen
      layout="fill"
      title={t('title')}
      subtitle={joinFacts(t('seats', { count: seats.length }), t(`status.${editing.status}`))}
      header={
        <Tabs
          tabs={TOOLS.map(value => ({ value, label: t(`${value}.tool`) }))}
          value={tool}
          onChange={setTool}
        />
      }
      actions={
        <>
          <Button
            iconOnly
            icon="undo"
            label={t('undo')}
            disabled={!editing.canUndo}
            onPress={undo}
          />
          <Menu
            label={t('common:more')}
            items={[
              {
                label: t('clear'),
                icon: 'account-multiple-remove-outline',
                onPress: () => editing.edit({ seats: unseat(seats, () => true) }),
              },
              {
                label: t('delete.action'),
                icon: 'delete-outline',
                tone: 'danger',
                onPress: () => void remove(),
              },
            ]}
          />
        </>
      }
    >
      {editing.status === 'failed' && (
        <Banner tone="danger" action={{ label: t('common:retry'), onPress: editing.retry }}>
          {t('failed')}
        </Banner>
      )}
      <Workbench tool={tool} editing={editing} players={players} lineUp={lineUp} />
    </Screen>
  );
}
