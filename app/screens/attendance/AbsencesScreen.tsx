import type { Absence } from '@ripieno/contract/attendance/absences';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useDates } from '../../formatters/use-dates.ts';
import { useAbsences, useDeleteAbsence } from '../../model/absences.ts';
import { Body, Padded } from '../../theme/primitives.ts';
import { Button, type Action } from '../../widgets/Button.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { Dialog } from '../../widgets/Dialog.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Row } from '../../widgets/Row.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { AbsenceForm } from './AbsenceForm.tsx';

export default function AbsencesScreen(): ReactNode {
  const { t } = useTranslation('attendance');
  const query = useAbsences();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const closeForm = (): void => setIsFormOpen(false);
  const addAction: Action = {
    label: t('away.add'),
    icon: 'plus',
    onPress: () => setIsFormOpen(true),
  };

  return (
    <Screen
      centered
      title={t('away.title')}
      actions={!!query.data?.absences.length && <Button iconOnly {...addAction} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ absences }) =>
          absences.length === 0 ? (
            <EmptyState
              icon="bag-suitcase-outline"
              title={t('away.empty')}
              text={t('away.intro')}
              action={addAction}
            />
          ) : (
            <>
              <Padded>
                <Body $tone="muted">{t('away.intro')}</Body>
              </Padded>
              {absences.map(absence => (
                <AbsenceRow key={absence.id} absence={absence} />
              ))}
            </>
          )
        }
      </QueryView>
      <Dialog open={isFormOpen} title={t('away.add')} onClose={closeForm}>
        <AbsenceForm onSaved={closeForm} />
      </Dialog>
    </Screen>
  );
}

function AbsenceRow({ absence }: { absence: Absence }): ReactNode {
  const { t } = useTranslation('attendance');
  const confirm = useConfirm();
  const deleteAbsence = useDeleteAbsence(absence.id);
  const range = useDates().dateRange(absence.startDate, absence.endDate);

  async function withdrawAbsence(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('away.withdrawTitle', { range }),
      text: t('away.withdrawText'),
      confirmLabel: t('away.withdraw'),
    });
    if (!isConfirmed) return;
    deleteAbsence.mutate(undefined, {
      onSuccess: () => Toast.show({ type: 'success', text1: t('away.withdrawn') }),
    });
  }

  return (
    <Row
      wordy
      title={range}
      detail={absence.note}
      trailing={
        <Button
          label={t('away.withdraw')}
          spokenLabel={t('away.withdrawRange', { range })}
          busy={deleteAbsence.isPending}
          onPress={() => void withdrawAbsence()}
        />
      }
    />
  );
}
