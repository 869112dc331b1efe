import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFileActions, type Download } from '../../model/files.ts';
import { Button, type Action, type ButtonProps } from '../Button.tsx';

const SAVING =
  Platform.OS === 'web'
    ? ({ word: 'download', icon: 'download-outline' } as const)
    : ({ word: 'share', icon: 'share-variant-outline' } as const);

/** Download or Share, then Print where the device has it apart: for a menu or a row of buttons. */
export function useSaveActions(file: Download): [Action, ...Action[]] {
  const { t } = useTranslation('files');
  const { save, print, busy } = useFileActions();
  const saving = { label: t(SAVING.word), icon: SAVING.icon, busy, onPress: () => save(file) };
  if (!print || file.mime !== 'application/pdf') return [saving];
  return [saving, { label: t('print'), icon: 'printer-outline', busy, onPress: () => print(file) }];
}

export function SaveButton({
  file,
  ...look
}: Partial<ButtonProps> & { file: Download }): ReactNode {
  const { t } = useTranslation('files');
  const [saving] = useSaveActions(file);
  const spokenLabel = look.iconOnly ? t(`${SAVING.word}Named`, { name: file.name }) : undefined;
  return <Button {...saving} spokenLabel={spokenLabel} {...look} />;
}
