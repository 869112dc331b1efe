import type { Role } from '@ripieno/contract/ensembles/schemas';
import type { Part, PartInput } from '@ripieno/contract/music/parts';
import { shortText } from '@ripieno/contract/values';
import * as z from 'zod';
import type { Sheet } from './sheets.ts';

const fields = z.object({
  fileKeys: z.array(z.string()),
  isScore: z.boolean(),
  roleIds: z.array(z.string()),
  label: shortText,
});
type PartValues = z.input<typeof fields>;

/** `keptFileKey` stands if no new file is chosen. */
export function partFormSchema(keptFileKey = ''): z.ZodType<PartInput, PartValues> {
  return fields
    .refine(({ fileKeys }) => fileKeys.length > 0 || keptFileKey !== '', {
      path: ['fileKeys'],
      error: 'required',
    })
    .refine(({ isScore, roleIds }) => isScore || roleIds.length > 0, {
      path: ['roleIds'],
      error: 'noneTicked',
    })
    .transform(({ fileKeys: [fileKey = keptFileKey], isScore, roleIds, label }): PartInput => ({
      fileKey,
      roleIds: isScore ? 'score' : roleIds,
      label,
    }));
}

export function startingPartValues(sheet?: Sheet, roleId?: string): PartValues {
  return {
    fileKeys: [],
    isScore: sheet?.part.roleId === null,
    roleIds: sheet?.roleIds ?? (roleId ? [roleId] : []),
    label: sheet?.label ?? '',
  };
}

/** The parts whose place a new one would take: those of its roles that have its name. */
export function partsReplacedBy(
  values: PartValues,
  parts: readonly Part[],
  roles: readonly Role[],
): Part[] {
  const roleIds: (string | null)[] = values.isScore ? [null] : values.roleIds;
  return parts.filter(({ roleId, label, isBorrowed }) => {
    const name = values.label.trim() || (roles.find(({ id }) => id === roleId)?.name ?? '');
    return roleIds.includes(roleId) && (isBorrowed || label.toLowerCase() === name.toLowerCase());
  });
}
