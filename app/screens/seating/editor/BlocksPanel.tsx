import type { LineUp } from '@ripieno/contract/seating/chairs';
import type { Block } from '@ripieno/contract/seating/edits';
import type { Arrangement } from '@ripieno/contract/seating/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Detail, Padded, Strong } from '../../../theme/primitives.ts';
import { Select, type SelectOption } from '../../../widgets/Select.tsx';
import { Legend } from '../Legend.tsx';

interface BlocksPanelProps {
  lineUp: LineUp;
  arrangement: Arrangement;
  value: Block;
  onChange(block: Block): void;
}

const NO_BLOCK: Block = { sectionId: null, roleId: null };

export function BlocksPanel({ lineUp, arrangement, value, onChange }: BlocksPanelProps): ReactNode {
  const { t } = useTranslation('seating');
  const options: (SelectOption & { block: Block })[] = [
    { value: null, label: t('blocks.none'), block: NO_BLOCK },
    ...lineUp.sections.flatMap(({ id: sectionId, name: group, roles }) => [
      {
        value: sectionId,
        group,
        label: t('blocks.anyRole', { section: group }),
        block: { sectionId, roleId: null },
      },
      ...roles.map(role => ({
        value: role.id,
        group,
        label: role.name,
        block: { sectionId, roleId: role.id },
      })),
    ]),
  ];

  return (
    <ScrollView>
      <Padded>
        <Strong>{t('blocks.label')}</Strong>
        <Select
          label={t('blocks.label')}
          options={options}
          value={value.roleId ?? value.sectionId}
          onChange={picked =>
            onChange(options.find(option => option.value === picked)?.block ?? NO_BLOCK)
          }
        />
        <Detail>{t('blocks.text')}</Detail>
        <Legend lineUp={lineUp} arrangement={arrangement} players={[]} />
      </Padded>
    </ScrollView>
  );
}
