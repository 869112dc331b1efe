import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../contexts/session.tsx';

type Cursor = string | number | null;

export type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

/** For a route whose reply names, as `next`, what to pass as `before` for the page after it. */
export function usePages<Page extends { next: Cursor }>(
  queryKey: QueryKey,
  path: string,
  /** The last pages stay on screen while those for other filters load. */
  filters?: Record<string, string | boolean | undefined>,
  { meta, anonymous = false }: { meta?: QueryMeta; anonymous?: boolean } = {},
): Pages<Page> {
  const session = useSession();
  const api = anonymous ? session.openApi : session.api;
  function pathOf(before: Cursor): string {
    const query = Object.entries({ ...filters, before })
      .flatMap(([name, value]) =>
        value || value === 0 ? `${name}=${encodeURIComponent(value)}` : [],
      )
      .join('&');
    return query ? `${path}${path.includes('?') ? '&' : '?'}${query}` : path;
  }
  return useInfiniteQuery({
    queryKey: filters ? [...queryKey, filters] : queryKey,
    placeholderData: filters && keepPreviousData,
    queryFn: ({ pageParam }) => api.get<Page>(pathOf(pageParam)),
    initialPageParam: null as Cursor,
    getNextPageParam: page => page.next,
    meta,
  });
}
