import { act, renderHook } from '@testing-library/react-native';
import { useColumnPaging } from './use-column-paging.ts';

function renderPaging(options = {}) {
  const columns = ['a', 'b', 'c', 'd', 'e'];
  return renderHook(() =>
    useColumnPaging(columns, { availableWidth: 250, minColumnWidth: 100, ...options }),
  ).result;
}

test('starts at the first column', () => {
  const paging = renderPaging();
  expect(paging.current.visibleColumns).toEqual(['a', 'b']);
  expect(paging.current.previous.disabled).toBe(true);
});

test('keeps the last page full', () => {
  const paging = renderPaging();
  act(() => paging.current.next.onPress());
  act(() => paging.current.next.onPress());
  expect(paging.current.visibleColumns).toEqual(['d', 'e']);
  expect(paging.current.next.disabled).toBe(true);
});

test('ends the first page before initialEndIndex', () => {
  expect(renderPaging({ initialEndIndex: 4 }).current.visibleColumns).toEqual(['c', 'd']);
});
