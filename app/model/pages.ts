import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../contexts/session.tsx';

type Cursor = string | number | null;

export type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

/** For a route whose reply names, as `next`, what to pass as `before` for the page after it. */
export function usePages<Page extends { next: Cursor }>(
  queryKey: QueryKey,
  path: string,
): Pages<Page> {
  const api = useApi();
  const pathOf = (cursor: Cursor): string =>
    cursor === null
      ? path
      : `${path}${path.includes('?') ? '&' : '?'}before=${encodeURIComponent(cursor)}`;
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get<Page>(pathOf(pageParam)),
    initialPageParam: null as Cursor,
    getNextPageParam: page => page.next,
  });
}
