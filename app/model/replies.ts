import type { CommentInput } from '@ripieno/contract/comments';
import { useInboxChange } from './inbox-change.ts';

interface Rewrite {
  id: string;
  body: string;
}

interface Replying {
  send(input: CommentInput): Promise<unknown>;
  onEdit(changed: Rewrite): Promise<unknown>;
  onDelete(id: string): void;
}

/** Writing in a thread or a conversation: new ones go to `listPath`, and live below `itemsPath`. */
export function useReplying(listPath: string, itemsPath: string): Replying {
  const send = useInboxChange((api, input: CommentInput) => api.post(listPath, input));
  const edit = useInboxChange((api, { id, body }: Rewrite) =>
    api.patch(`${itemsPath}/${id}`, { body }),
  );
  const remove = useInboxChange((api, id: string) => api.delete(`${itemsPath}/${id}`));
  return { send: send.mutateAsync, onEdit: edit.mutateAsync, onDelete: remove.mutate };
}
