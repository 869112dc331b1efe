import { act, render, screen, userEvent } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { DeviceProvider } from '../../app/contexts/device.tsx';
import '../../app/locales/i18n.ts';
import { DARK } from '../../app/theme/palettes.ts';
import { phoneDevice } from '../device.ts';
import { DateInput, TimeInput } from './MomentInput.tsx';

function show(Input: typeof DateInput, value: string) {
  const onChange = jest.fn();
  render(
    <DeviceProvider device={phoneDevice('https://band.example.org')}>
      <ThemeProvider theme={DARK}>
        <Input label="Start" value={value} onChange={onChange} />
      </ThemeProvider>
    </DeviceProvider>,
  );
  return onChange;
}

async function openPicker() {
  await userEvent.press(screen.getByRole('button', { name: /^Start/ }));
  const [{ date }, confirm, cancel] = NativeModules.RNDatePicker.openPicker.mock.lastCall;
  return {
    shown: new Date(date),
    pick: (picked: Date) => act(() => confirm({ timestamp: picked.getTime() })),
    cancel: () => act(() => cancel()),
  };
}

test('a date opens on its day and comes back as the local day picked', async () => {
  const onChange = show(DateInput, '2027-03-02');
  const picker = await openPicker();
  expect(picker.shown.toDateString()).toBe('Tue Mar 02 2027');
  picker.pick(new Date(2027, 2, 9, 23, 30));
  expect(onChange.mock.calls).toEqual([['2027-03-09']]);
});

test('a cancelled picker changes nothing, and opens again', async () => {
  const onChange = show(TimeInput, '19:30');
  (await openPicker()).cancel();
  (await openPicker()).pick(new Date(2027, 0, 15, 9, 5));
  expect(NativeModules.RNDatePicker.openPicker).toHaveBeenCalledTimes(2);
  expect(onChange.mock.calls).toEqual([['09:05']]);
});

test('a value can be cleared', async () => {
  const onChange = show(TimeInput, '19:00');
  await userEvent.press(screen.getByRole('button', { name: 'Clear: Start' }));
  expect(onChange.mock.calls).toEqual([['']]);
});
