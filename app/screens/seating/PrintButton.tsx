import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileActions } from '../../model/files.ts';
import { Button } from '../../widgets/Button.tsx';

/** Opens the print dialog where there is one. A phone prints from its share sheet. */
export function PrintButton({ path }: { path: string }): ReactNode {
  const { t } = useTranslation('seating');
  const { save, print = save, busy } = useFileActions();
  const file = { path, name: `${t('chart')}.pdf`, mime: 'application/pdf' };
  return (
    <Button
      bare
      iconOnly
      icon="printer-outline"
      label={t('print')}
      busy={busy}
      onPress={() => print(file)}
    />
  );
}
