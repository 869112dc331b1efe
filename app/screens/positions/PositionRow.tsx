import type { Position } from '@ripieno/contract/places/positions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletePosition, useSavePosition } from '../../model/positions.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { Row } from '../../widgets/Row.tsx';
import { EditAndDelete } from '../network/EditAndDelete.tsx';

/** A position, as the ensemble's admins see it. */
export function PositionRow({
  position,
  onEdit,
}: {
  position: Position;
  onEdit(): void;
}): ReactNode {
  const { id, roleName, open } = position;
  const { t } = useTranslation('places');
  const save = useSavePosition(position.ensembleId, id);
  const deletion = useDeletePosition(id);
  return (
    <Row
      title={roleName}
      detail={position.text}
      footer={
        <ButtonRow role="group" aria-label={roleName}>
          <Button
            label={t(open ? 'positions.close' : 'positions.reopen')}
            busy={save.isPending}
            onPress={() => save.mutate({ open: !open })}
          />
          <EditAndDelete
            question={t('positions.deleteQuestion', { role: roleName })}
            deletion={deletion}
            onEdit={onEdit}
          />
        </ButtonRow>
      }
    >
      {open ? (
        <Remark icon="seat" tone="yes">
          {t('positions.isOpen')}
        </Remark>
      ) : (
        <Remark icon="eye-off-outline">{t('positions.isClosed')}</Remark>
      )}
    </Row>
  );
}
