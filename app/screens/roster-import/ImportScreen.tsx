import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { OpenedList } from '@ripieno/contract/roster-import/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/route-table.ts';
import { AdminsOnly } from '../ensembles/AdminsOnly.tsx';
import { ListSource } from './ListSource.tsx';
import { ImportPreview } from './ImportPreview.tsx';

function Import({ ensemble }: { ensemble: Ensemble }): ReactNode {
  const [opened, setOpened] = useState<{ list: OpenedList; sheet: number }>();
  if (!opened)
    return <ListSource ensemble={ensemble} onOpened={list => setOpened({ list, sheet: 0 })} />;
  return (
    <ImportPreview
      key={opened.sheet}
      {...opened}
      ensemble={ensemble}
      onSheet={sheet => setOpened({ ...opened, sheet })}
      onRestart={() => setOpened(undefined)}
    />
  );
}

export default function ImportScreen({ route }: ScreenProps<'ImportMembers'>): ReactNode {
  const { t } = useTranslation('ensembles');
  return (
    <AdminsOnly reachesOthers ensembleId={route.params.ensembleId} title={t('import.title')}>
      {ensemble => <Import ensemble={ensemble} />}
    </AdminsOnly>
  );
}
