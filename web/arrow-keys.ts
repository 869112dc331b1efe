const GROUP_SELECTOR = '[role=menu], [role=tablist], [role=radiogroup], [role=dialog]';
const ITEM_ROLES = ['menuitem', 'tab', 'radio'];

function getTargetIndex(key: string, index: number, itemCount: number): number | undefined {
  if (key === 'ArrowRight' || key === 'ArrowDown') return (index + 1) % itemCount;
  if (key === 'ArrowLeft' || key === 'ArrowUp') return (index + itemCount - 1) % itemCount;
  if (key === 'Home') return 0;
  if (key === 'End') return itemCount - 1;
  return undefined;
}

/** Reading order. A virtualized list recycles its elements, so DOM order differs from it. */
function compareByPosition(first: Element, second: Element): number {
  const [a, b] = [first.getBoundingClientRect(), second.getBoundingClientRect()];
  const isSameRow = a.top < b.bottom - 1 && b.top < a.bottom - 1;
  return isSameRow ? a.left - b.left : a.top - b.top;
}

/** Moves the focus within a menu, tab list or radio group. Space or Enter then selects. */
export function handleArrowKey(event: KeyboardEvent): void {
  const { target } = event;
  if (event.altKey || event.ctrlKey || event.metaKey || !(target instanceof HTMLElement)) return;
  const role = target.getAttribute('role') ?? '';
  const group = target.closest(GROUP_SELECTOR);
  if (!group || !ITEM_ROLES.includes(role)) return;

  const items = [
    ...group.querySelectorAll<HTMLElement>(`[role=${role}]:not([aria-disabled=true])`),
  ].sort(compareByPosition);
  const targetIndex = getTargetIndex(event.key, items.indexOf(target), items.length);
  if (targetIndex === undefined) return;
  event.preventDefault();
  items[targetIndex]?.focus();
}
