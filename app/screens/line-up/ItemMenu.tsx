import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useChangeLineUp, type Level } from '../../model/line-up.ts';
import { Inline } from '../../theme/primitives.ts';
import { Button, type Action } from '../../widgets/Button.tsx';
import { Menu } from '../../widgets/Menu.tsx';

interface Item {
  id: string;
  name: string;
}

/** What the screen's dialog is open for. */
export type Task =
  | { kind: 'add' | 'edit'; level: Level; item?: Item; sectionId?: string }
  | { kind: 'delete'; level: Level; item: Item };

interface ItemMenuProps {
  level: Level;
  item: Item;
  siblings: readonly Item[];
  sectionId?: string;
  onTask(task: Task): void;
}

const Controls = styled(Inline)`
  max-width: 100%;
`;

export function ItemMenu({ level, item, siblings, sectionId, onTask }: ItemMenuProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const change = useChangeLineUp(level);
  const index = siblings.indexOf(item);
  const { id, name } = item;
  const label = t('lineUp.editNamed', { name });
  const items: Action[] = [
    {
      icon: 'pencil-outline',
      label: t(`lineUp.${level}.edit`),
      onPress: () => onTask({ kind: 'edit', level, item, sectionId }),
    },
    {
      icon: 'delete-outline',
      tone: 'danger',
      label: t('lineUp.delete'),
      onPress: () => onTask({ kind: 'delete', level, item }),
    },
  ];

  return (
    <Controls $gap={4}>
      <Menu
        label={label}
        items={items}
        trigger={open => (
          <Button
            icon="pencil-outline"
            bare={level === 'roles'}
            iconOnly={level === 'roles'}
            label={level === 'roles' ? label : t('lineUp.editSection')}
            onPress={open}
          />
        )}
      />
      <Button
        bare
        iconOnly
        icon="arrow-up"
        label={t('lineUp.up', { name })}
        disabled={index === 0}
        onPress={() => change.mutate({ id, order: index - 1 })}
      />
      <Button
        bare
        iconOnly
        icon="arrow-down"
        label={t('lineUp.down', { name })}
        disabled={index === siblings.length - 1}
        onPress={() => change.mutate({ id, order: index + 1 })}
      />
    </Controls>
  );
}
