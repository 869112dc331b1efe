import { useState, type ReactNode } from 'react';
import { Inline } from '../theme/primitives.ts';
import { Icon } from './Icon.tsx';
import { Row, type RowProps } from './Row.tsx';

export interface Expansion {
  isExpanded: boolean;
  onToggle(): void;
}

interface ExpandingRowProps extends Omit<RowProps, 'onPress' | 'footer' | 'selected' | 'expanded'> {
  /** Tells rows with one title apart. */
  id?: string;
  startsOpen?: boolean;
  /** From a `TileList`, which then holds the state and renders the details instead of `children`. */
  expansion?: Expansion;
}

/** A row whose children unfold in place. */
export function ExpandingRow({
  id,
  startsOpen = false,
  expansion,
  trailing,
  children,
  ...row
}: ExpandingRowProps): ReactNode {
  // A list reuses one row for many items, so the state says which item was toggled.
  const identity = id ?? row.title;
  const [toggled, setToggled] = useState<string>();
  const { isExpanded, onToggle } = expansion ?? {
    isExpanded: (toggled === identity) !== startsOpen,
    onToggle: () => setToggled(toggled === identity ? undefined : identity),
  };
  return (
    <Row
      {...row}
      expanded={isExpanded}
      onPress={onToggle}
      trailing={
        <Inline>
          {trailing}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </Inline>
      }
      footer={isExpanded && !expansion && children}
    />
  );
}
