-- Open reports only: a moderator's decision deletes the rows, as does deleting the subject.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  subject_type text NOT NULL CHECK (subject_type IN (
    'post', 'post_comment', 'message_comment', 'direct_message', 'announcement', 'profile')),
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  post_comment_id uuid REFERENCES post_comments ON DELETE CASCADE,
  message_comment_id uuid REFERENCES message_comments ON DELETE CASCADE,
  direct_message_id uuid REFERENCES direct_messages ON DELETE CASCADE,
  announcement_id uuid REFERENCES announcements ON DELETE CASCADE,
  profile_id uuid REFERENCES users ON DELETE CASCADE,
  subject_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(
    post_id, post_comment_id, message_comment_id, direct_message_id, announcement_id, profile_id)) STORED,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  -- A snapshot, so that editing the subject does not change what the moderator reviews.
  subject_text text NOT NULL,
  picture_key uuid REFERENCES files,
  reason text NOT NULL CHECK (reason IN ('spam', 'harassment', 'inappropriate', 'other')),
  note text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (subject_id, reporter_id)
);
