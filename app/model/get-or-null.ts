import type { Api } from '../services/api.ts';
import { isRefusal } from '../services/failures.ts';

/** Resolves to null on `not_found`, so that a query drops data that the user may no longer see. */
export async function getOrNull<Reply>(api: Api, path: string): Promise<Reply | null> {
  try {
    return await api.get<Reply>(path);
  } catch (error) {
    if (isRefusal(error, 'not_found')) return null;
    throw error;
  }
}
