import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import { findLayout, type Column, type Mapping } from '@ripieno/contract/roster-import/columns';
import { createLineUpReader } from '@ripieno/contract/roster-import/line-up-reader';
import {
  checkAddresses,
  readPeople,
  type ListedPerson,
} from '@ripieno/contract/roster-import/people';
import type { OpenedList, PastedListInput } from '@ripieno/contract/roster-import/schemas';
import {
  findUndividedVoices,
  type UndividedVoice,
} from '@ripieno/contract/roster-import/undivided-voices';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useApi } from '../contexts/session.tsx';
import type { LocalFile } from '../services/device-files.ts';
import { useUnusedRoleIds } from './line-up.ts';
import type { Mutation } from './mutations.ts';

type Source = PastedListInput | { file: LocalFile };

export function useOpenList(ensembleId: string): Mutation<Source, OpenedList> {
  const api = useApi();
  const path = `/ensembles/${ensembleId}/member-list`;
  return useMutation({
    mutationFn: (source: Source) =>
      'file' in source
        ? api.upload<OpenedList>(`${path}/file`, source.file)
        : api.post<OpenedList>(`${path}/text`, source),
    meta: { shownInPlace: true },
  });
}

/** A text in the role column that names no role, or several. */
interface UnclearRole {
  text: string;
  count: number;
  /** Undefined until the admin has chosen. */
  roleId: string | null | undefined;
}

export interface ImportDraft {
  columns: Column[];
  mapping: Mapping;
  people: ListedPerson[];
  unclearRoles: UnclearRole[];
  undividedVoices: UndividedVoice[];
  /** The voices to merge before sending: all of `undividedVoices`, or none. */
  mergedVoices: UndividedVoice[];
  isCorrected: boolean;
  setMergesVoices(mergesVoices: boolean): void;
  setMapping(mapping: Mapping): void;
  /** For all rows with this text. */
  chooseRole(text: string, roleId: string | null): void;
  correct(line: number, changes: Partial<ListedPerson>): void;
}

type RoleChoices = Map<string, string | null>;
type RowEdits = Map<number, Partial<ListedPerson>>;

const NO_VOICES: UndividedVoice[] = [];

/** Excludes a voice if merging would remove a role that is in use, or that a correction assigns. */
function useUndividedVoices(
  ensemble: Ensemble,
  people: readonly ListedPerson[],
  { edits, roles }: { edits: RowEdits; roles: RoleChoices },
): UndividedVoice[] {
  const voices = useMemo(() => {
    if (ensemble.type !== 'choir') return NO_VOICES;
    return findUndividedVoices(
      people.map(({ roleText }) => roleText),
      ensemble.sections.flatMap(section => section.roles),
    );
  }, [ensemble, people]);
  const unusedRoleIds = useUnusedRoleIds(voices.flatMap(voice => voice.removedRoleIds));

  return useMemo(() => {
    const assignedRoleIds = [...roles.values(), ...[...edits.values()].map(edit => edit.roleId)];
    const isRemovable = (roleId: string): boolean =>
      unusedRoleIds.includes(roleId) && !assignedRoleIds.includes(roleId);
    return voices.filter(voice => voice.removedRoleIds.every(isRemovable));
  }, [voices, unusedRoleIds, edits, roles]);
}

/** The people in one sheet, with the admin's corrections laid over them. */
export function useImportDraft(ensemble: Ensemble, list: OpenedList, sheet: number): ImportDraft {
  const { sections, type } = ensemble;
  const lineUp = useMemo(() => createLineUpReader(sections, type), [sections, type]);
  const [{ body, columns, mapping: found }] = useState(() =>
    findLayout(list.sheets[sheet]?.rows ?? [], lineUp),
  );
  const [mapping, setMapping] = useState(found);
  const [roles, setRoles] = useState<RoleChoices>(new Map());
  const [edits, setEdits] = useState<RowEdits>(new Map());
  const [mergesVoices, setMergesVoices] = useState(true);
  const asRead = useMemo(() => readPeople(body, mapping, lineUp), [body, mapping, lineUp]);
  const undividedVoices = useUndividedVoices(ensemble, asRead, { edits, roles });
  const mergedVoices = mergesVoices ? undividedVoices : NO_VOICES;

  const corrected = useMemo(() => {
    const matched = asRead.map(person => {
      const voice = mergedVoices.find(({ roleTexts }) => roleTexts.includes(person.roleText));
      return voice ? { ...person, roleId: voice.keptRoleId } : person;
    });
    const people = checkAddresses(
      matched.map(person => ({
        ...person,
        roleId: person.roleId ?? roles.get(person.roleText.toLowerCase()) ?? null,
        ...edits.get(person.line),
      })),
      list.known,
    );
    const unclear = new Map<string, UnclearRole>();
    matched.forEach(({ roleText: text, roleId }, index) => {
      const key = text.toLowerCase();
      if (text && !roleId && !people[index]?.obstacle)
        unclear.set(key, {
          text,
          count: (unclear.get(key)?.count ?? 0) + 1,
          roleId: roles.get(key),
        });
    });
    return { people, unclearRoles: [...unclear.values()].sort((a, b) => b.count - a.count) };
  }, [asRead, mergedVoices, roles, edits, list.known]);

  return {
    ...corrected,
    columns,
    mapping,
    undividedVoices,
    mergedVoices,
    setMergesVoices,
    isCorrected: mapping !== found || roles.size + edits.size > 0,
    setMapping,
    chooseRole: (text, roleId) => setRoles(new Map(roles).set(text.toLowerCase(), roleId)),
    correct: (line, changes) =>
      setEdits(new Map(edits).set(line, { ...edits.get(line), ...changes })),
  };
}
