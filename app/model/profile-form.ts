import {
  profileFields,
  type OwnProfile,
  type ProfileEntry,
  type ProfileInput,
} from '@ripieno/contract/places/profiles';
import { ENTRY_TYPES, type EntryType } from '@ripieno/contract/places/terms';
import { name } from '@ripieno/contract/values';
import * as z from 'zod';

const year = z.int('year').min(1900, 'year').max(2100, 'year');

/** People remember the years of a course or a band, not the days. */
const periodSchema = z
  .object({ title: name, from: year, to: year.nullable() })
  .refine(({ from, to }) => to === null || to >= from, { path: ['to'], error: 'endBeforeStart' });
type Period = z.infer<typeof periodSchema>;

export const periodOf = ({ title, from, to }: ProfileEntry): Period => ({
  title,
  from: parseInt(from, 10),
  to: to ? parseInt(to, 10) : null,
});

const entryOf = (type: EntryType, { title, from, to }: Period): ProfileEntry => ({
  type,
  title,
  from: `${from}-01-01`,
  to: to === null ? null : `${to}-12-31`,
});

export const profileForm = profileFields
  .extend({ entries: z.record(z.enum(ENTRY_TYPES), z.array(periodSchema)) })
  .transform(({ entries, ...rest }): ProfileInput => ({
    ...rest,
    entries: ENTRY_TYPES.flatMap(type => entries[type].map(period => entryOf(type, period))),
  }));

export function profileFormValues(profile: OwnProfile): z.input<typeof profileForm> {
  const periodsOf = (type: EntryType): Period[] =>
    profile.entries.filter(entry => entry.type === type).map(periodOf);
  return {
    ...profile,
    photoKey: profile.photo?.fileKey ?? null,
    entries: { experience: periodsOf('experience'), education: periodsOf('education') },
  };
}
