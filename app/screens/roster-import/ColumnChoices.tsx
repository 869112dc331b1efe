import { FIELDS, type Column } from '@ripieno/contract/roster-import/columns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import type { ImportDraft } from '../../model/roster-import.ts';
import { ExpandingRow } from '../../widgets/ExpandingRow.tsx';
import { FieldFrame } from '../../widgets/fields/FieldFrame.tsx';
import { Select } from '../../widgets/Select.tsx';

export function ColumnChoices({
  draft: { columns, mapping, setMapping },
}: {
  draft: ImportDraft;
}): ReactNode {
  const { t } = useTranslation('ensembles');
  const titleOf = ({ title, index }: Column): string =>
    title || t('import.column', { number: index + 1 });
  const options = [
    { value: null, label: t('import.noColumn') },
    ...columns.map(column => ({
      value: String(column.index),
      label: joinFacts(titleOf(column), column.samples.find(Boolean)),
    })),
  ];
  const used = columns.filter(({ index }) => Object.values(mapping).includes(index));

  return (
    <ExpandingRow
      icon="table-column"
      title={t('import.columns')}
      detail={joinFacts(...used.map(titleOf))}
    >
      {FIELDS.map(field => (
        <FieldFrame key={field} label={t(`import.fields.${field}`)}>
          <Select
            label={t(`import.fields.${field}`)}
            options={options}
            value={mapping[field]?.toString() ?? null}
            onChange={index =>
              setMapping({ ...mapping, [field]: index === null ? undefined : Number(index) })
            }
          />
        </FieldFrame>
      ))}
    </ExpandingRow>
  );
}
