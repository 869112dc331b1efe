import type { CommentInput } from '@ripieno/contract/comments';
import type { Topic } from '../services/live-topics.ts';
import { useInboxMutation } from './mutations.ts';

interface Rewrite {
  id: string;
  body: string;
}

interface Replying {
  send(input: CommentInput): Promise<unknown>;
  onEdit(changed: Rewrite): Promise<unknown>;
  onDelete(id: string): void;
}

/** Creates comments at `listPath`, and edits or deletes them below `itemsPath`. Then it refetches `topics`. */
export function useReplying(
  listPath: string,
  itemsPath: string,
  topics?: readonly Topic[],
): Replying {
  const send = useInboxMutation((api, input: CommentInput) => api.post(listPath, input), {
    topics,
  });
  const edit = useInboxMutation(
    (api, { id, body }: Rewrite) => api.patch(`${itemsPath}/${id}`, { body }),
    { topics },
  );
  const remove = useInboxMutation((api, id: string) => api.delete(`${itemsPath}/${id}`), {
    topics,
  });
  return { send: send.mutateAsync, onEdit: edit.mutateAsync, onDelete: remove.mutate };
}
