import { useNavigation } from '@react-navigation/native';
import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { useRemovePart } from '../../model/parts.ts';
import type { Sheet } from '../../model/sheets.ts';
import { Detail } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { ExpandingRow } from '../../widgets/ExpandingRow.tsx';
import { useSaveActions } from '../../widgets/files/SaveButton.tsx';

interface SheetRowProps {
  sheet: Sheet;
  ensemble: Ensemble;
  onEdit(): void;
}

function roleName({ sections }: Ensemble, roleId: string | null): string {
  return sections.flatMap(({ roles }) => roles).find(({ id }) => id === roleId)?.name ?? '';
}

export function SheetRow(props: SheetRowProps): ReactNode {
  const { t } = useTranslation('music');
  const { part, label, roleIds, loans } = props.sheet;
  const roles = [...roleIds, ...loans.map(({ roleId }) => roleId)]
    .map(id => roleName(props.ensemble, id))
    .join(', ');
  const title = label || (part.roleId ? roles : t('score'));
  return (
    <ExpandingRow
      id={part.id}
      title={title}
      detail={joinFacts(roles !== title && roles, t('pages', { count: part.pages }))}
    >
      <SheetActions {...props} />
    </ExpandingRow>
  );
}

function SheetActions({ sheet: { part, loans }, ensemble, onEdit }: SheetRowProps): ReactNode {
  const { t } = useTranslation('music');
  const navigation = useNavigation();
  const dates = useDates();
  const confirm = useConfirm();
  const saveActions = useSaveActions(part.file);
  const removal = useRemovePart();

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('part.removeQuestion', { label: part.label || t('score') }),
      text: t('part.removeText'),
      confirmLabel: t('part.remove'),
      danger: true,
    });
    if (agreed) removal.mutate(part.id);
  }

  return (
    <>
      <Detail>
        {joinFacts(
          part.file.name,
          dates.date(toWallClock(part.uploadedAt, ensemble.timeZone).date),
        )}
      </Detail>
      <ButtonRow>
        <Button
          icon="book-open-page-variant-outline"
          label={t('part.open')}
          onPress={() => navigation.navigate('Part', { pieceId: part.pieceId, partId: part.id })}
        />
        {saveActions.map(action => (
          <Button key={action.label} {...action} />
        ))}
        <Button icon="pencil-outline" label={t('part.change')} onPress={onEdit} />
        <Button tone="danger" label={t('part.remove')} onPress={() => void remove()} />
        {loans.map(loan => (
          <Button
            key={loan.id}
            quiet
            label={t('part.endLoan', { role: roleName(ensemble, loan.roleId) })}
            onPress={() => removal.mutate(loan.id)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
