import { act, renderHook } from '@testing-library/react-native';
import { setLanguage } from './i18n.ts';
import { useLanguage } from './use-language.ts';

test('a mounted component receives a change of language', async () => {
  const { result } = renderHook(useLanguage);
  expect(result.current).toBe('en');
  await act(() => setLanguage(['de']));
  expect(result.current).toBe('de');
});
