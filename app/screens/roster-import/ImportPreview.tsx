import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { ListedPerson } from '@ripieno/contract/roster-import/people';
import type { OpenedList } from '@ripieno/contract/roster-import/schemas';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportDraft } from '../../model/roster-import.ts';
import { Detail, Inline, Padded } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { Dialog } from '../../widgets/Dialog.tsx';
import { List } from '../../widgets/List.tsx';
import { Screen } from '../../widgets/Screen.tsx';
import { roleOptions } from '../line-up/options.ts';
import { ColumnChoices } from './ColumnChoices.tsx';
import { PersonForm } from './PersonForm.tsx';
import { groupOf, GROUPS, PersonRow } from './PersonRow.tsx';
import { RoleChoices } from './RoleChoices.tsx';
import { SendList } from './SendList.tsx';
import { VoiceMergeSwitch } from './VoiceMergeSwitch.tsx';

interface ImportPreviewProps {
  ensemble: Ensemble;
  list: OpenedList;
  sheet: number;
  onSheet(sheet: number): void;
  onRestart(): void;
}

export function ImportPreview({
  ensemble,
  list,
  sheet,
  onSheet,
  onRestart,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation(['ensembles', 'common']);
  const confirm = useConfirm();
  const draft = useImportDraft(ensemble, list, sheet);
  const [editing, setEditing] = useState<ListedPerson>();
  const groups = useMemo(
    () => GROUPS.map(group => draft.people.filter(person => groupOf(person) === group)),
    [draft.people],
  );
  const headings = GROUPS.map((group, index) =>
    t(`import.groups.${group}`, { number: groups[index]?.length ?? 0 }),
  );
  const roleNames = new Map(
    roleOptions(ensemble.sections).map(({ value, label }) => [value, label]),
  );
  for (const { keptRoleId, name } of draft.mergedVoices) roleNames.set(keptRoleId, name);

  async function leaveDraft(leave: () => void): Promise<void> {
    const question = {
      title: t('common:unsaved.title'),
      confirmLabel: t('common:unsaved.discard'),
      danger: true,
    };
    if (!draft.isCorrected || (await confirm(question))) leave();
  }

  const sheetTabs = list.sheets.length > 1 && (
    <Padded $gap={4}>
      <Detail>{t('import.sheets')}</Detail>
      <Inline $wrap>
        {list.sheets.map(({ name }, index) => (
          <Button
            key={index}
            label={name}
            chosen={index === sheet}
            onPress={() => void leaveDraft(() => onSheet(index))}
          />
        ))}
      </Inline>
    </Padded>
  );

  return (
    <Screen
      centered
      title={t('import.preview')}
      subtitle={ensemble.name}
      actions={
        <Button
          iconOnly
          icon="file-replace-outline"
          label={t('import.restart')}
          onPress={() => void leaveDraft(onRestart)}
        />
      }
      footer={
        <SendList ensembleId={ensemble.id} draft={draft} invitationsLeft={list.invitationsLeft} />
      }
      layout="fill"
    >
      <List
        items={groups.flat()}
        keyOf={person => String(person.line)}
        groupOf={person => headings[GROUPS.indexOf(groupOf(person))]}
        renderItem={person => (
          <PersonRow person={person} roleName={roleNames.get(person.roleId)} onEdit={setEditing} />
        )}
        header={
          <>
            {sheetTabs}
            <ColumnChoices draft={draft} />
            <VoiceMergeSwitch draft={draft} />
            <RoleChoices draft={draft} ensemble={ensemble} />
          </>
        }
      />
      {editing && (
        <Dialog
          open
          title={t('import.row', { line: editing.line })}
          onClose={() => setEditing(undefined)}
        >
          <PersonForm
            person={editing}
            sections={ensemble.sections}
            onDone={changes => {
              draft.correct(editing.line, changes);
              setEditing(undefined);
            }}
          />
        </Dialog>
      )}
    </Screen>
  );
}
