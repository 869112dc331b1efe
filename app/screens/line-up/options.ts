import type { Section } from '@ripieno/contract/ensembles/schemas';
import type { SelectOption } from '../../widgets/Select.tsx';

export function sectionOptions(sections: readonly Section[]): SelectOption[] {
  return sections.map(({ id, name }) => ({ value: id, label: name }));
}

export function roleOptions(sections: readonly Section[]): SelectOption[] {
  return sections.flatMap(section =>
    section.roles.map(role => ({ value: role.id, label: role.name, group: section.name })),
  );
}
