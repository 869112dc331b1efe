import type { RefusalCode } from '@ripieno/contract/refusals';
import type { Api } from '../services/api.ts';
import { isRefusal } from '../services/failures.ts';

/** The `meta` of a list below a `getOrNull` subject, whose screen already says that it is gone. */
export const PARENT_REPORTS_NOT_FOUND = { silentRefusal: 'not_found' } as const;

/**
 * Resolves to null on `not_found` or one of `goneCodes`, so that a query drops data that the user
 * may no longer see.
 */
export async function getOrNull<Reply>(
  api: Api,
  path: string,
  ...goneCodes: RefusalCode[]
): Promise<Reply | null> {
  try {
    return await api.get<Reply>(path);
  } catch (error) {
    if (isRefusal(error, 'not_found', ...goneCodes)) return null;
    throw error;
  }
}
