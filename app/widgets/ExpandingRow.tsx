import { useState, type ReactNode } from 'react';
import { Inline } from '../theme/primitives.ts';
import { Icon } from './Icon.tsx';
import { Row, type RowProps } from './Row.tsx';

interface ExpandingRowProps extends Omit<RowProps, 'onPress' | 'footer' | 'selected' | 'expanded'> {
  /** Tells rows with one title apart. */
  id?: string;
  startsOpen?: boolean;
}

/** A row whose children unfold in place. */
export function ExpandingRow({
  id,
  startsOpen = false,
  trailing,
  children,
  ...row
}: ExpandingRowProps): ReactNode {
  // A list reuses one row for many items, so the state says which item was toggled.
  const identity = id ?? row.title;
  const [toggled, setToggled] = useState<string>();
  const open = (toggled === identity) !== startsOpen;
  return (
    <Row
      {...row}
      expanded={open}
      onPress={() => setToggled(toggled === identity ? undefined : identity)}
      trailing={
        <Inline>
          {trailing}
          <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </Inline>
      }
      footer={open && children}
    />
  );
}
