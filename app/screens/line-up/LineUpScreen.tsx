import type { Ensemble, Section } from '@ripieno/contract/ensembles/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { Body, Hairline, Inline } from '../../theme/primitives.ts';
import { Button, type Action } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { Dialog } from '../../widgets/Dialog.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { ExpandingRow } from '../../widgets/ExpandingRow.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { AdminsOnly } from '../ensembles/AdminsOnly.tsx';
import { ItemMenu, type Task } from './ItemMenu.tsx';
import { NameForm } from './NameForm.tsx';
import { RemovalForm } from './RemovalForm.tsx';

interface SectionRowProps {
  section: Section;
  siblings: readonly Section[];
  onTask(task: Task): void;
}

function SectionRow({ section, siblings, onTask }: SectionRowProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const { roles } = section;
  return (
    <ExpandingRow
      id={section.id}
      title={section.name}
      detail={roles.map(role => role.name).join(', ') || t('lineUp.noRoles')}
    >
      {roles.map(role => (
        <Inline key={role.id} $spread>
          <Body>{role.name}</Body>
          <ItemMenu
            level="roles"
            item={role}
            siblings={roles}
            sectionId={section.id}
            onTask={onTask}
          />
        </Inline>
      ))}
      <Hairline />
      <ButtonRow>
        <Button
          icon="plus"
          label={t('lineUp.roles.add')}
          onPress={() => onTask({ kind: 'add', level: 'roles', sectionId: section.id })}
        />
        <ItemMenu level="sections" item={section} siblings={siblings} onTask={onTask} />
      </ButtonRow>
    </ExpandingRow>
  );
}

function LineUp({ ensemble }: { ensemble: Ensemble }): ReactNode {
  const { t } = useTranslation('ensembles');
  const [task, setTask] = useState<Task>();
  const close = (): void => setTask(undefined);
  const { sections } = ensemble;
  const addSection: Action = {
    icon: 'plus',
    label: t('lineUp.sections.add'),
    onPress: () => setTask({ kind: 'add', level: 'sections' }),
  };

  return (
    <Screen
      centered
      title={t('lineUp.title')}
      subtitle={ensemble.name}
      actions={<Button iconOnly {...addSection} />}
    >
      {sections.map(section => (
        <SectionRow key={section.id} section={section} siblings={sections} onTask={setTask} />
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon="file-tree-outline"
          title={t('lineUp.empty')}
          text={t('lineUp.emptyText')}
          action={addSection}
        />
      )}
      {task && (
        <Dialog
          open
          title={
            task.kind === 'delete'
              ? t('lineUp.deleteNamed', { name: task.item.name })
              : t(`lineUp.${task.level}.${task.kind}`)
          }
          onClose={close}
        >
          {task.kind === 'delete' ? (
            <RemovalForm ensemble={ensemble} level={task.level} id={task.item.id} onDone={close} />
          ) : (
            <NameForm
              ensemble={ensemble}
              level={task.level}
              id={task.item?.id}
              name={task.item?.name}
              sectionId={task.sectionId}
              onDone={close}
            />
          )}
        </Dialog>
      )}
    </Screen>
  );
}

export default function LineUpScreen({ route }: ScreenProps<'LineUp'>): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <AdminsOnly ensembleId={route.params.ensembleId} title={t('lineUp.title')}>
      {ensemble => <LineUp ensemble={ensemble} />}
    </AdminsOnly>
  );
}
