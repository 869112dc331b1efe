import type { ListedPerson, Obstacle } from '@ripieno/contract/roster-import/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { Detail } from '../../theme/primitives.ts';
import { Remark } from '../../widgets/Remark.tsx';
import { Row } from '../../widgets/Row.tsx';

const MENDABLE: readonly Obstacle[] = ['no_address', 'bad_address', 'repeated'];
/** Editing such a row would not get it sent. */
const SETTLED: readonly Obstacle[] = ['member', 'invited', 'former'];

export const GROUPS = ['problems', 'ready', 'leftOut'] as const;

export function groupOf({ obstacle }: ListedPerson): (typeof GROUPS)[number] {
  if (!obstacle) return 'ready';
  return MENDABLE.includes(obstacle) ? 'problems' : 'leftOut';
}

interface PersonRowProps {
  person: ListedPerson;
  roleName: string | undefined;
  onEdit(person: ListedPerson): void;
}

export function PersonRow({ person, roleName, onEdit }: PersonRowProps): ReactNode {
  const { t } = useTranslation('ensembles');
  const { line, name, email, status, oddStatus, obstacle } = person;
  const isProblem = groupOf(person) === 'problems';
  const row = t('import.row', { line });
  return (
    <Row
      title={name || email || row}
      detail={joinFacts(roleName, status !== 'permanent' && t(`statuses.${status}`))}
      onPress={obstacle && SETTLED.includes(obstacle) ? undefined : () => onEdit(person)}
    >
      {!!name && !!email && <Detail>{email}</Detail>}
      {obstacle && (
        <Remark
          icon={isProblem ? 'alert-circle-outline' : 'information-outline'}
          tone={isProblem ? 'danger' : 'muted'}
        >
          {joinFacts(row, t(`import.obstacles.${obstacle}`))}
        </Remark>
      )}
      {!obstacle && !roleName && (
        <Remark icon="alert-outline" tone="late">
          {t('noRole')}
        </Remark>
      )}
      {!obstacle && !!oddStatus && (
        <Remark icon="alert-outline" tone="late">
          {t('import.oddStatus', { text: oddStatus })}
        </Remark>
      )}
    </Row>
  );
}
