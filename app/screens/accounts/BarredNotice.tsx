import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/session.tsx';
import { useReactivate } from '../../model/accounts.ts';
import { Hairline, Inline, Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { Dialog } from '../../widgets/Dialog.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { DeleteForm } from './settings/DepartureForm.tsx';
import { useSignOut } from './use-sign-out.ts';

function SuspendedActions({ ticket }: { ticket: string }): ReactNode {
  const { t } = useTranslation('accounts');
  const signOut = useSignOut();
  const reactivate = useReactivate();
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <Button
        filled
        label={t('barred.reactivate')}
        busy={reactivate.isPending}
        onPress={() => reactivate.mutate({ ticket })}
      />
      <Inline>
        <Button grow tone="danger" label={t('barred.delete')} onPress={() => setDeleting(true)} />
        <Button grow label={t('signOut')} onPress={() => void signOut()} />
      </Inline>
      <Dialog open={deleting} title={t('delete.title')} onClose={() => setDeleting(false)}>
        <DeleteForm />
      </Dialog>
    </>
  );
}

/** Says why the server turned a suspended or deleted account away, and what its owner can do. */
export function BarredNotice(): ReactNode {
  const { t } = useTranslation('accounts');
  const session = useSession();
  if (session.state !== 'barred') return null;
  return (
    <>
      <Stack>
        <Notice tone="danger">{t(`barred.${session.reason}`)}</Notice>
        {!!session.ticket && <SuspendedActions ticket={session.ticket} />}
      </Stack>
      <Hairline />
    </>
  );
}
