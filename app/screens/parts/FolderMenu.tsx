import { cleanFileName } from '@ripieno/contract/files/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../widgets/Button.tsx';
import { useSaveActions } from '../../widgets/files/SaveButton.tsx';
import { Menu } from '../../widgets/Menu.tsx';

/** Shares or prints the user's parts for a project as one PDF. */
export function FolderMenu({ projectId, theme }: { projectId: string; theme: string }): ReactNode {
  const { t } = useTranslation('music');
  const items = useSaveActions({
    path: `/projects/${projectId}/folder`,
    name: cleanFileName(`${theme}.pdf`),
    mime: 'application/pdf',
  });
  const label = t('mine.folder', { theme });
  return (
    <Menu
      label={label}
      items={items}
      trigger={open => (
        <Button
          bare
          icon="file-multiple-outline"
          label={t('mine.folderButton')}
          spokenLabel={label}
          busy={items[0].busy}
          onPress={open}
        />
      )}
    />
  );
}
