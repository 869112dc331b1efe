import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { PieceDetail } from '@ripieno/contract/music/parts';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sheetsOf, type Sheet } from '../../model/sheets.ts';
import { Body, Hairline, Padded } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { NarrowStack } from '../../widgets/columns.ts';
import { Dialog } from '../../widgets/Dialog.tsx';
import { Shimmer } from '../../widgets/Shimmer.tsx';
import { FilePartsButton } from '../filing/FilePartsButton.tsx';
import { SheetRow } from './SheetRow.tsx';

const PartForm = lazy(() => import('./PartForm.tsx'));

/** All the files of a piece, for its organizers. */
export function PieceSheets({
  piece,
  ensemble,
}: {
  piece: PieceDetail;
  ensemble: Ensemble;
}): ReactNode {
  const { t } = useTranslation('music');
  const [editing, setEditing] = useState<{ sheet?: Sheet }>();
  const sheets = sheetsOf(piece.parts);
  const close = (): void => setEditing(undefined);
  return (
    <>
      <Padded>
        <NarrowStack $gap={16}>
          {sheets.length === 0 && <Body $tone="muted">{t('piece.noParts')}</Body>}
          <ButtonRow>
            <FilePartsButton pieceId={piece.id} />
            <Button icon="plus" label={t('piece.addOne')} onPress={() => setEditing({})} />
          </ButtonRow>
        </NarrowStack>
      </Padded>
      <Hairline />
      {sheets.map(sheet => (
        <SheetRow
          key={sheet.part.id}
          sheet={sheet}
          ensemble={ensemble}
          onEdit={() => setEditing({ sheet })}
        />
      ))}
      {editing && (
        <Dialog open title={t(editing.sheet ? 'part.change' : 'piece.addOne')} onClose={close}>
          <Suspense fallback={<Shimmer />}>
            <PartForm piece={piece} ensemble={ensemble} sheet={editing.sheet} onSaved={close} />
          </Suspense>
        </Dialog>
      )}
    </>
  );
}
