import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportDraft } from '../../model/roster-import.ts';
import { Dialog } from '../../widgets/Dialog.tsx';
import { ExpandingRow } from '../../widgets/ExpandingRow.tsx';
import { FieldFrame } from '../../widgets/fields/FieldFrame.tsx';
import { Select } from '../../widgets/Select.tsx';
import { NameForm } from '../line-up/NameForm.tsx';
import { useRoleChoices } from '../members/PlaceFields.tsx';

const NEW_ROLE = 'new';
/** More than this, and the wrong column has been taken for the roles. */
const MOST_SHOWN = 40;

/** One choice settles all the rows that spell a role the same way. */
export function RoleChoices({
  draft,
  ensemble,
}: {
  draft: ImportDraft;
  ensemble: Ensemble;
}): ReactNode {
  const { t } = useTranslation('ensembles');
  const options = [
    { value: NEW_ROLE, label: t('import.newRole') },
    ...useRoleChoices(ensemble.sections),
  ];
  const [adding, setAdding] = useState<string>();
  const close = (): void => setAdding(undefined);

  return (
    <>
      {draft.unclearRoles.length > 0 && (
        <ExpandingRow
          startsOpen
          icon="help-circle-outline"
          title={t('import.unclearRoles')}
          detail={t('import.unclearRolesDetail')}
        >
          {draft.unclearRoles.slice(0, MOST_SHOWN).map(({ text, count, roleId }) => (
            <FieldFrame key={text} label={t('import.roleText', { text, count })}>
              <Select
                label={t('import.roleText', { text, count })}
                options={options}
                value={roleId}
                onChange={chosen =>
                  chosen === NEW_ROLE ? setAdding(text) : draft.chooseRole(text, chosen)
                }
              />
            </FieldFrame>
          ))}
        </ExpandingRow>
      )}
      {!!adding && (
        <Dialog open title={t('lineUp.roles.add')} onClose={close}>
          <NameForm ensemble={ensemble} level="roles" name={adding} onDone={close} />
        </Dialog>
      )}
    </>
  );
}
