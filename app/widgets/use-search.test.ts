import { renderHook, waitFor } from '@testing-library/react-native';
import { useSearch } from './use-search.ts';

const players = [
  { name: 'Antonín Dvořák', role: 'Horn 1' },
  { name: 'Clara Wieck', role: 'Alto saxophone' },
];

it.each([
  ['horn', ['Antonín Dvořák']],
  [' DVORAK ', ['Antonín Dvořák']],
  ['saxofone', ['Clara Wieck']],
  ['tuba', []],
])('searches for "%s"', async (text, names) => {
  const { result } = renderHook(() => useSearch(players, ['name', 'role'], text));
  await waitFor(() => expect(result.current?.map(({ name }) => name)).toEqual(names), {
    timeout: 20_000,
  });
});
