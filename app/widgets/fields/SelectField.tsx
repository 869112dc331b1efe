import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { GUTTER } from '../../theme/measures.ts';
import { Dialog } from '../Dialog.tsx';
import { OptionRow } from '../OptionRow.tsx';
import { SearchableList } from '../SearchableList.tsx';
import { SelectBox } from '../SelectBox.tsx';
import { FieldFrame } from './FieldFrame.tsx';
import { useField, type FieldProps } from './use-field.ts';

export interface SelectOption {
  value: string | null;
  label: string;
  /** Options of one group must follow each other. */
  group?: string;
  /** More words that find it. */
  keywords?: readonly string[];
}

const SHORT_LIST = 8;

const FullWidth = styled.View`
  margin: 0px -${GUTTER}px;
`;

/** One of many, chosen in a dialog. Long or grouped lists can be searched. */
export function SelectField({
  name,
  label,
  hint,
  options,
}: FieldProps & { options: readonly SelectOption[] }): ReactNode {
  const { t } = useTranslation();
  const { value, error, attach, onChange } = useField<string | null>(name);
  const [open, setOpen] = useState(false);
  const current = options.find(option => option.value === value);
  const text = current?.label ?? t('field.choose');
  const searchable = options.length > SHORT_LIST || options.some(option => option.group);

  const renderOption = (option: SelectOption): ReactNode => (
    <OptionRow
      key={option.value}
      role="radio"
      label={option.label}
      chosen={option === current}
      onPress={() => {
        onChange(option.value);
        setOpen(false);
      }}
    />
  );

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SelectBox
        ref={attach}
        text={text}
        spokenLabel={t('field.value', { label, value: text })}
        vacant={!current}
        invalid={!!error}
        onPress={() => setOpen(true)}
      />
      <Dialog open={open} title={label} fill={searchable} onClose={() => setOpen(false)}>
        {searchable ? (
          <SearchableList
            items={options}
            keyOf={option => String(option.value)}
            groupOf={option => option.group}
            renderItem={renderOption}
            searchKeys={['label', 'group', 'keywords']}
            searchLabel={t('list.search')}
          />
        ) : (
          <FullWidth role="radiogroup" aria-label={label}>
            {options.map(renderOption)}
          </FullWidth>
        )}
      </Dialog>
    </FieldFrame>
  );
}
