import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useAddPiece, type PieceChoice } from '../../model/catalog.ts';
import { useLibrary } from '../../model/pieces.ts';
import { useProgram } from '../../model/program.ts';

/** Where pieces are being added: a program, or the library alone. */
export interface PieceAdding {
  ensembleId: string;
  toProgram: boolean;
  holds(catalogPieceId: string): boolean;
  busy: boolean;
  add(choice: PieceChoice): Promise<void>;
  /** `add` for a tap, whose failure the toast alone reports. */
  pick(choice: PieceChoice): void;
}

export function usePieceAdding(
  ensembleId: string,
  projectId: string | undefined,
  onAdded: () => void,
): PieceAdding {
  const { t } = useTranslation('music');
  const library = useLibrary(ensembleId);
  const program = useProgram(projectId);
  const adding = useAddPiece(ensembleId, projectId);
  const held = (projectId ? program : library).data?.pieces ?? [];

  function onSuccess({ title }: { title: string }): void {
    Toast.show({ type: 'success', text1: t('add.added', { title }) });
    onAdded();
  }

  return {
    ensembleId,
    toProgram: !!projectId,
    holds: id => held.some(({ catalogPieceId }) => catalogPieceId === id),
    busy: adding.isPending,
    add: choice => adding.mutateAsync(choice).then(onSuccess),
    pick(choice) {
      if (!adding.isPending) adding.mutate(choice, { onSuccess });
    },
  };
}
