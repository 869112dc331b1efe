import { requiredText } from '@ripieno/contract/values';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useDevice } from '../../contexts/device.tsx';
import type { ServerSelector } from '../../services/device.ts';
import { Detail, Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { Dialog } from '../../widgets/Dialog.tsx';
import { Form } from '../../widgets/fields/Form.tsx';
import { SubmitButton } from '../../widgets/fields/SubmitButton.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useSchemaForm } from '../../widgets/fields/use-schema-form.ts';

const serverInput = z.object({ address: requiredText });

const formatAddress = (serverUrl: string): string => serverUrl.replace('https://', '');

interface ServerFormProps {
  selector: ServerSelector;
  onDone(): void;
}

function ServerForm({ selector, onDone }: ServerFormProps): ReactNode {
  const { t } = useTranslation('accounts');
  const { serverUrl } = useDevice();
  const defaultAddress = formatAddress(selector.defaultUrl);
  const form = useSchemaForm({
    schema: serverInput,
    defaultValues: { address: formatAddress(serverUrl) },
    guard: false,
    async onSubmit({ address }): Promise<void> {
      const problem = await selector.selectServer(address);
      if (problem) form.setError('address', { message: t(`server.problems.${problem}`) });
      else onDone();
    },
  });

  function selectDefaultServer(): void {
    form.setValue('address', defaultAddress);
    form.submit();
  }

  return (
    <Form form={form} hasOfflineBanner={false}>
      <TextField
        name="address"
        label={t('server.address')}
        hint={t('server.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
      <Stack>
        <SubmitButton label={t('server.connect')} />
        {serverUrl !== selector.defaultUrl && (
          <Button
            bare
            label={t('server.reset', { address: defaultAddress })}
            onPress={selectDefaultServer}
          />
        )}
      </Stack>
    </Form>
  );
}

/** Shows and changes the server's address. Renders nothing in a browser, where it is the origin. */
export function ServerSetting(): ReactNode {
  const { t } = useTranslation('accounts');
  const { serverUrl, serverSelector } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  if (!serverSelector) return null;
  return (
    <Stack $gap={0}>
      <Detail $center>{t('server.current', { address: formatAddress(serverUrl) })}</Detail>
      <Button bare label={t('server.change')} onPress={() => setIsOpen(true)} />
      <Dialog open={isOpen} title={t('server.change')} onClose={closeDialog}>
        <ServerForm selector={serverSelector} onDone={closeDialog} />
      </Dialog>
    </Stack>
  );
}
