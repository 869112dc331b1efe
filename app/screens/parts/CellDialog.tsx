import { useNavigation } from '@react-navigation/native';
import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { Part, PieceDetail } from '@ripieno/contract/music/parts';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { joinFacts } from '../../formatters/facts.ts';
import { useLendPart } from '../../model/parts.ts';
import { usePiece } from '../../model/pieces.ts';
import { lendersFor, sheetsOf, type Sheet } from '../../model/sheets.ts';
import { Caption, Inline, Stack } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { Dialog } from '../../widgets/Dialog.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Shimmer } from '../../widgets/Shimmer.tsx';
import type { Cell } from './Grid.tsx';

const PartForm = lazy(() => import('./PartForm.tsx'));

interface CellDialogProps {
  cell: Cell;
  ensemble: Ensemble;
  onClose(): void;
}

/** What one role plays from in one piece, and the ways to give it something. */
export function CellDialog({ cell, ensemble, onClose }: CellDialogProps): ReactNode {
  const { t } = useTranslation('music');
  const navigation = useNavigation();
  const { role } = cell;
  const query = usePiece(cell.piece.id);
  const lending = useLendPart(role.id);
  const [uploading, setUploading] = useState<{ sheet?: Sheet }>();

  function open({ id, pieceId }: Part): void {
    onClose();
    navigation.navigate('Part', { pieceId, partId: id });
  }

  function lend({ id, label }: Part): void {
    lending.mutate(id, {
      onSuccess() {
        Toast.show({ type: 'success', text1: t('grid.lent', { role: role.name, label }) });
        onClose();
      },
    });
  }

  function choices({ parts }: PieceDetail): ReactNode {
    const lenders = lendersFor(role.id, parts, ensemble.sections);
    return (
      <Stack $gap={16}>
        <Stack>
          {parts
            .filter(({ roleId }) => roleId === role.id)
            .map(part => (
              <Button
                key={part.id}
                icon="book-open-page-variant-outline"
                label={t('part.openNamed', { label: part.label })}
                onPress={() => open(part)}
              />
            ))}
          {sheetsOf(parts)
            .filter(({ roleIds }) => roleIds.includes(role.id))
            .map(sheet => (
              <Button
                key={sheet.part.id}
                icon="pencil-outline"
                label={t('grid.replace', { label: sheet.label || role.name })}
                onPress={() => setUploading({ sheet })}
              />
            ))}
          <Button
            icon="upload"
            label={t('grid.uploadFor', { role: role.name })}
            onPress={() => setUploading({})}
          />
        </Stack>
        {lenders.length > 0 && (
          <Stack role="group" aria-label={t('grid.useOther')}>
            <Caption>{t('grid.useOther')}</Caption>
            <Inline $wrap>
              {lenders.map(part => (
                <Button
                  key={part.id}
                  label={part.label}
                  busy={lending.isPending && lending.variables === part.id}
                  onPress={() => lend(part)}
                />
              ))}
            </Inline>
          </Stack>
        )}
      </Stack>
    );
  }

  return (
    <Dialog open title={joinFacts(role.name, cell.piece.title)} onClose={onClose}>
      <Suspense fallback={<Shimmer />}>
        <QueryView query={query}>
          {piece =>
            uploading ? (
              <PartForm
                autoFocus
                piece={piece}
                ensemble={ensemble}
                roleId={role.id}
                sheet={uploading.sheet}
                onSaved={onClose}
              />
            ) : (
              choices(piece)
            )
          }
        </QueryView>
      </Suspense>
    </Dialog>
  );
}
