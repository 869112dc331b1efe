-- What the email about a moderator's removal quotes. The text may contain names, so it is not put in
-- the mail's job, which would outlive its author's account.
CREATE TABLE content_removals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  excerpt text NOT NULL,
  picture_name text NOT NULL,
  reason text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON content_removals (author_id);
