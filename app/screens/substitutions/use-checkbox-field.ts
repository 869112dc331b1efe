import { useEffect } from 'react';
import { useField } from '../../widgets/fields/use-field.ts';

interface CheckboxField {
  error: string | undefined;
  getCheckboxProps(id: string): { checked: boolean; onToggle(): void };
}

/** Binds checkboxes to an array of ids in the form. */
export function useCheckboxField(name: string, optionIds: readonly string[]): CheckboxField {
  const { value: selectedIds = [], error, onChange } = useField<string[]>(name);

  // A refetch can remove a selected option, which the user could then no longer deselect.
  useEffect(() => {
    const remainingIds = selectedIds.filter(id => optionIds.includes(id));
    if (remainingIds.length < selectedIds.length) onChange(remainingIds);
  });

  return {
    error,
    getCheckboxProps(id) {
      const checked = selectedIds.includes(id);
      const otherIds = selectedIds.filter(selectedId => selectedId !== id);
      return { checked, onToggle: () => onChange(checked ? otherIds : [...otherIds, id]) };
    },
  };
}
