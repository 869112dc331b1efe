import type { CommentPage } from '@ripieno/contract/comments';
import type { FeedPost, PostInput, PostPage } from '@ripieno/contract/social/posts';
import type { ReactionKind } from '@ripieno/contract/social/terms';
import {
  type InfiniteData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAdmittedUserId, useApi } from '../contexts/session.tsx';
import { storeWriteResult } from '../services/query-updates.ts';
import { getOrNull, PARENT_REPORTS_NOT_FOUND } from './get-or-null.ts';
import { type Mutation, useNetworkMutation } from './mutations.ts';
import { usePages, type Pages } from './pages.ts';

const POST_LISTS_KEY = ['network', 'posts'];
const getPostKey = (postId: string): string[] => ['network', 'post', postId];

export const getPostPath = (postId: string): string => `/posts/${encodeURIComponent(postId)}`;

export function useFeed(): Pages<PostPage> {
  return usePages([...POST_LISTS_KEY, 'feed'], '/feed');
}

/** Without a sign-in, only an ensemble's posts are available. */
export function useAuthorPosts(authorId: string): Pages<PostPage> {
  const encodedId = encodeURIComponent(authorId);
  const anonymous = useAdmittedUserId() === null;
  const path = anonymous ? `/ensembles/${encodedId}/news` : `/authors/${encodedId}/posts`;
  return usePages([...POST_LISTS_KEY, path], path, undefined, {
    anonymous,
    meta: PARENT_REPORTS_NOT_FOUND,
  });
}

export function usePost(postId: string): UseQueryResult<FeedPost | null> {
  const api = useApi();
  return useQuery({
    queryKey: getPostKey(postId),
    queryFn: () => getOrNull<FeedPost>(api, getPostPath(postId)),
  });
}

export function usePostComments(postId: string): Pages<CommentPage> {
  return usePages(['postComments', postId], `${getPostPath(postId)}/comments`, undefined, {
    meta: PARENT_REPORTS_NOT_FOUND,
  });
}

/** Creates the post when `postId` is undefined. */
export function useSavePost(postId?: string): Mutation<PostInput> {
  return useNetworkMutation((api, input: PostInput) =>
    postId ? api.put(getPostPath(postId), input) : api.post('/posts', input),
  );
}

export function useDeletePost(): Mutation<string> {
  return useNetworkMutation((api, postId: string) => api.delete(getPostPath(postId)));
}

/** Writes the reply into the cached lists instead of refetching every loaded page. */
export function useSetReaction(postId: string): Mutation<ReactionKind | null, FeedPost> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    scope: { id: `reaction:${postId}` },
    mutationFn: kind => api.put<FeedPost>(`${getPostPath(postId)}/reaction`, { kind }),
    onSuccess(updated) {
      const updatePage = (page: PostPage): PostPage => ({
        ...page,
        posts: page.posts.map(post => (post.id === updated.id ? updated : post)),
      });
      storeWriteResult(client, getPostKey(updated.id), updated);
      client.setQueriesData<InfiniteData<PostPage>>(
        { queryKey: POST_LISTS_KEY },
        data => data && { ...data, pages: data.pages.map(updatePage) },
      );
    },
  });
}
