import type { Sql } from '../platform/database.ts';

/** A message is found by its text, its poll's options and its files' names. */
export async function indexMessage(tx: Sql, messageId: string): Promise<void> {
  await tx.run(
    `INSERT INTO message_texts (ensemble_id, message_id, folded)
     SELECT ensemble_id, id, fold_text(concat_ws(' ', body,
       (SELECT array_to_string(options, ' ') FROM polls WHERE message_id = g.id),
       (SELECT string_agg(f.name, ' ') FROM attachments a JOIN files f ON f.key = a.file_key
        WHERE a.message_id = g.id)))
     FROM messages g WHERE id = $1
     ON CONFLICT (message_id, comment_id) DO UPDATE SET folded = excluded.folded`,
    [messageId],
  );
}

export async function indexComment(tx: Sql, commentId: string): Promise<void> {
  await tx.run(
    `INSERT INTO message_texts (ensemble_id, message_id, comment_id, folded)
     SELECT g.ensemble_id, g.id, c.id, fold_text(c.body)
     FROM message_comments c JOIN messages g ON g.id = c.message_id WHERE c.id = $1
     ON CONFLICT (comment_id) DO UPDATE SET folded = excluded.folded`,
    [commentId],
  );
}
