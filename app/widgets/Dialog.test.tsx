import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { phoneDevice } from '../../phone/device.ts';
import { DeviceProvider } from '../contexts/device.tsx';
import '../locales/i18n.ts';
import { DARK } from '../theme/palettes.ts';
import { ConfirmProvider } from './confirm.tsx';
import { Dialog } from './Dialog.tsx';
import { HoldButton } from './HoldButton.tsx';
import { Toasts } from './Toasts.tsx';

test("a confirmation requested inside a dialog is nested in the dialog's modal", () => {
  render(
    <DeviceProvider device={phoneDevice('https://band.example.org')}>
      <ThemeProvider theme={DARK}>
        <Toasts>
          <ConfirmProvider>
            <Dialog open title="Member" onClose={jest.fn()}>
              <HoldButton label="Remove" warning="Remove Ben?" onConfirm={jest.fn()} />
            </Dialog>
          </ConfirmProvider>
        </Toasts>
      </ThemeProvider>
    </DeviceProvider>,
  );
  const dialogModal = screen.UNSAFE_getByType(Modal);
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  expect(within(dialogModal).getByText('Remove Ben?')).toBeOnTheScreen();
});
