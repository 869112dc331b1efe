import * as z from 'zod';
import { ENSEMBLE_TYPES } from '../ensembles/terms.ts';
import { pageQuery } from '../paging.ts';
import { profileInstrumentSchema } from '../places/profiles.ts';
import { id } from '../values.ts';
import { AUTHOR_TYPES } from './terms.ts';

/** Null for a private user of whom the caller had only the id. */
const knownName = z.string().nullable();

const followSchema = z.object({
  type: z.enum(AUTHOR_TYPES),
  /** The id of the followed user or ensemble. */
  id,
  name: knownName,
  /** False while a private profile's owner has not approved the request. */
  approved: z.boolean(),
});

export const followListSchema = z.object({ follows: z.array(followSchema) });
export type FollowList = z.infer<typeof followListSchema>;

const musicianSchema = z.object({
  id,
  name: z.string(),
  instruments: z.array(profileInstrumentSchema),
});

export const followerQuery = pageQuery.extend({ pending: z.stringbool().default(false) });
export type FollowerQuery = z.infer<typeof followerQuery>;

export const followerPageSchema = z.object({
  followers: z.array(musicianSchema.extend({ serial: z.int() })),
  next: z.int().nullable(),
});
export type FollowerPage = z.infer<typeof followerPageSchema>;
export type Follower = FollowerPage['followers'][number];

/** Public profiles and public ensembles only. */
export const searchResultsSchema = z.object({
  ensembles: z.array(
    z.object({ id, name: z.string(), type: z.enum(ENSEMBLE_TYPES), city: z.string() }),
  ),
  musicians: z.array(musicianSchema),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

export const blockListSchema = z.object({ users: z.array(z.object({ id, name: knownName })) });
export type BlockList = z.infer<typeof blockListSchema>;
