import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../contexts/session.tsx';
import { appendQuery } from '../services/query-string.ts';

type Cursor = string | number | null;

export type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

interface PagesOptions {
  /** Sends no access token. */
  anonymous?: boolean;
  enabled?: boolean;
  meta?: QueryMeta;
}

/** For a route whose reply names, as `next`, what to pass as `before` for the page after it. */
export function usePages<Page extends { next: Cursor }>(
  queryKey: QueryKey,
  path: string,
  /** The last pages stay on screen while those for other filters load. */
  filters?: Record<string, string | boolean | undefined>,
  { anonymous = false, ...queryOptions }: PagesOptions = {},
): Pages<Page> {
  const session = useSession();
  const api = anonymous ? session.openApi : session.api;
  const activeFilters = Object.fromEntries(
    Object.entries(filters ?? {}).filter(([, value]) => value),
  );
  return useInfiniteQuery({
    queryKey: filters ? [...queryKey, filters] : queryKey,
    placeholderData: filters && keepPreviousData,
    queryFn: ({ pageParam: before }) =>
      api.get<Page>(appendQuery(path, { ...activeFilters, before })),
    initialPageParam: null as Cursor,
    getNextPageParam: page => page.next,
    ...queryOptions,
  });
}
