import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type View } from 'react-native';
import { styled } from 'styled-components/native';
import { GUTTER } from '../theme/measures.ts';
import { useWide } from '../theme/use-wide.ts';
import { Dialog } from './Dialog.tsx';
import { OptionRow } from './OptionRow.tsx';
import { SearchableList } from './SearchableList.tsx';
import { SelectBox } from './SelectBox.tsx';

export interface SelectOption<Value extends string = string> {
  value: Value | null;
  label: string;
  /** Options of one group must follow each other. */
  group?: string;
  /** More words that find it. */
  keywords?: readonly string[];
}

interface SelectProps<Value extends string> {
  ref?: Ref<View>;
  label: string;
  /** Shown while the value is null, for a filter that has no label above it. */
  prompt?: string;
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  invalid?: boolean;
  onChange(value: Value | null): void;
}

const SHORT_LIST = 8;

const FullWidth = styled.View`
  margin: 0px -${GUTTER}px;
`;

/** One of many, chosen in a dialog. Long or grouped lists can be searched. */
export function Select<Value extends string>({
  ref,
  label,
  prompt,
  options,
  value,
  invalid,
  onChange,
}: SelectProps<Value>): ReactNode {
  const { t } = useTranslation();
  // Elsewhere, a focused search box would cover the options with an on-screen keyboard.
  const isDesktop = useWide() && Platform.OS === 'web';
  const [open, setOpen] = useState(false);
  const current = options.find(option => option.value === value);
  const vacant = !current || (!!prompt && value === null);
  const text = vacant ? (prompt ?? t('field.choose')) : current.label;
  const searchable = options.length > SHORT_LIST || options.some(option => option.group);

  const renderOption = (option: SelectOption<Value>): ReactNode => (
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
    <>
      <SelectBox
        ref={ref}
        text={text}
        spokenLabel={t('field.value', { label, value: current?.label ?? text })}
        vacant={vacant}
        lines={prompt ? 1 : undefined}
        invalid={invalid}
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
            autoFocusSearch={isDesktop}
            searchLabel={t('list.search')}
          />
        ) : (
          <FullWidth role="radiogroup" aria-label={label}>
            {options.map(renderOption)}
          </FullWidth>
        )}
      </Dialog>
    </>
  );
}
