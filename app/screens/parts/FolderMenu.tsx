import { cleanFileName } from '@ripieno/contract/files/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Button } from '../../widgets/Button.tsx';
import { useSaveActions } from '../../widgets/files/SaveButton.tsx';
import { Menu } from '../../widgets/Menu.tsx';

/** Shares or prints the user's parts for a project as one PDF. */
export function FolderMenu({ projectId, theme }: { projectId: string; theme: string }): ReactNode {
  const { t } = useTranslation('music');
  const wide = useWide();
  const items = useSaveActions({
    path: `/projects/${projectId}/folder`,
    name: cleanFileName(`${theme}.pdf`),
    mime: 'application/pdf',
  });
  const label = t('mine.folder', { theme });
  return (
    <Menu
      label={label}
      items={items.map(item => ({ ...item, label: joinFacts(item.label, t('mine.folderButton')) }))}
      trigger={open => (
        <Button
          bare
          iconOnly={!wide}
          icon="folder-download-outline"
          label={t('mine.folderButton')}
          spokenLabel={label}
          busy={items[0].busy}
          onPress={open}
        />
      )}
    />
  );
}
