CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- One order for messages and comments, so that one number says how far someone has read.
CREATE SEQUENCE inbox_serial;

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL REFERENCES ensembles ON DELETE CASCADE,
  serial bigint NOT NULL,
  -- The serial of its latest comment, or else its own. The inbox is in this order.
  activity bigint NOT NULL CHECK (activity >= serial),
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  -- Stated, so that losing a row of message_targets cannot open the message to all.
  target_kind text NOT NULL CHECK (target_kind IN ('all', 'sections', 'roles')),
  email_copy boolean NOT NULL DEFAULT true,
  is_pinned boolean NOT NULL DEFAULT false,
  is_announced boolean NOT NULL DEFAULT false,
  client_key text,
  -- Of what was sent under that key, to tell a retry from a changed draft.
  fingerprint text,
  body text NOT NULL,
  UNIQUE (id, ensemble_id),
  UNIQUE (author_id, client_key)
);
CREATE INDEX ON messages (ensemble_id, activity);
CREATE INDEX ON messages (ensemble_id, created_at, serial);
CREATE INDEX ON messages (ensemble_id) WHERE is_pinned;

CREATE TABLE message_targets (
  ensemble_id uuid NOT NULL,
  message_id uuid NOT NULL,
  section_id uuid,
  role_id uuid,
  target_id uuid GENERATED ALWAYS AS (coalesce(section_id, role_id)) STORED,
  PRIMARY KEY (message_id, target_id),
  CHECK (num_nonnulls(section_id, role_id) = 1),
  FOREIGN KEY (message_id, ensemble_id) REFERENCES messages (id, ensemble_id) ON DELETE CASCADE,
  FOREIGN KEY (ensemble_id, section_id) REFERENCES sections (ensemble_id, id) ON DELETE CASCADE,
  FOREIGN KEY (ensemble_id, role_id) REFERENCES roles (ensemble_id, id) ON DELETE CASCADE
);
CREATE INDEX ON message_targets (section_id) WHERE section_id IS NOT NULL;
CREATE INDEX ON message_targets (role_id) WHERE role_id IS NOT NULL;

-- A substitute is addressed through the role that they stand in for, and through their own.
CREATE FUNCTION get_substitute_targets(substitute_role uuid, own_role uuid) RETURNS uuid[]
LANGUAGE sql STABLE PARALLEL SAFE COST 1
RETURN ARRAY(SELECT unnest(ARRAY[id, section_id]) FROM roles WHERE id IN (substitute_role, own_role));

-- Apart from the view, so that Compose can ask it of a message not yet sent. PostgreSQL inlines it
-- as long as `ids` is named only once.
CREATE FUNCTION is_addressed(member active_members, kind text, ids uuid[]) RETURNS boolean
LANGUAGE sql STABLE
RETURN kind = 'all' OR (member).organizes OR ids && CASE
  WHEN (member).is_substituting THEN get_substitute_targets((member).role_id, (member).own_role_id)
  ELSE ARRAY[(member).role_id, (member).section_id] END;

-- Each message once for everyone who may read it today. This is the only statement of that.
CREATE VIEW readable_messages AS
SELECT m.user_id, m.organizes, g.*
FROM messages g
JOIN active_members m ON m.ensemble_id = g.ensemble_id
WHERE is_addressed(m, g.target_kind, ARRAY(SELECT target_id FROM message_targets WHERE message_id = g.id))
  AND (NOT m.is_temporary OR g.created_at >= m.joined_at);

CREATE TABLE attachments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial bigint GENERATED ALWAYS AS IDENTITY,
  ensemble_id uuid NOT NULL,
  message_id uuid NOT NULL,
  file_key uuid NOT NULL REFERENCES files,
  UNIQUE (message_id, file_key),
  FOREIGN KEY (message_id, ensemble_id) REFERENCES messages (id, ensemble_id) ON DELETE CASCADE
);
CREATE INDEX ON attachments (file_key);
CREATE INDEX ON attachments (ensemble_id, serial);

CREATE TABLE message_comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  serial bigint NOT NULL,
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  client_key text,
  body text NOT NULL,
  UNIQUE (author_id, client_key)
);
CREATE INDEX ON message_comments (message_id, serial) INCLUDE (author_id);

-- The comments that reach someone who may read the message, which this does not check.
CREATE FUNCTION comments_for(viewer uuid, message uuid) RETURNS SETOF message_comments
LANGUAGE sql STABLE AS $$
  SELECT * FROM message_comments c
  WHERE c.message_id = message AND NOT EXISTS (
    SELECT FROM blocked_pairs b WHERE b.user_id = viewer AND b.other_id = c.author_id)
$$;

-- What search looks through, without case and accents. Apart from messages, whose rows change
-- with every comment and would be indexed anew each time.
CREATE TABLE message_texts (
  ensemble_id uuid NOT NULL,
  message_id uuid NOT NULL,
  comment_id uuid UNIQUE REFERENCES message_comments ON DELETE CASCADE,
  folded text NOT NULL,
  UNIQUE NULLS NOT DISTINCT (message_id, comment_id),
  FOREIGN KEY (message_id, ensemble_id) REFERENCES messages (id, ensemble_id) ON DELETE CASCADE
);
CREATE INDEX ON message_texts USING gin (ensemble_id, folded gin_trgm_ops)
  WITH (gin_pending_list_limit = 128);

CREATE FUNCTION fold_text(written text) RETURNS text LANGUAGE sql STABLE
RETURN lower(unaccent(normalize(written)));

CREATE TABLE message_reads (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  read_up_to bigint NOT NULL,
  first_read_at timestamptz NOT NULL,
  PRIMARY KEY (message_id, user_id)
);
CREATE INDEX ON message_reads (user_id, message_id);

-- Nothing up to the mark counts as unread, so that counting never walks the whole history.
CREATE TABLE inbox_marks (
  membership_id uuid PRIMARY KEY REFERENCES memberships ON DELETE CASCADE,
  mark bigint NOT NULL
);

-- A newcomer's mark starts at the last message sent before they joined.
CREATE VIEW inboxes AS
SELECT m.id AS membership_id, m.user_id, m.ensemble_id, m.joined_at, greatest(0,
  (SELECT mark FROM inbox_marks WHERE membership_id = m.id),
  (SELECT serial FROM messages WHERE ensemble_id = m.ensemble_id AND created_at < m.joined_at
   ORDER BY created_at DESC, serial DESC LIMIT 1)) AS mark
FROM active_members m;

CREATE TABLE polls (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  message_id uuid NOT NULL UNIQUE REFERENCES messages ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('date', 'venue', 'program')),
  options text[] NOT NULL CHECK (cardinality(options) >= 2),
  is_closed boolean NOT NULL DEFAULT false
);

CREATE TABLE votes (
  poll_id uuid NOT NULL REFERENCES polls ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Counted from 0.
  option int NOT NULL CHECK (option >= 0),
  PRIMARY KEY (poll_id, user_id)
);
CREATE INDEX ON votes (user_id);

CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- What it is in reply to. Without that, only co-members can write in it.
  origin text CHECK (origin IN ('announcement', 'position', 'request')),
  ensemble_id uuid REFERENCES ensembles ON DELETE SET NULL,
  -- The announcement's instrument, or the position's role.
  subject text
);
CREATE INDEX ON conversations (ensemble_id) WHERE ensemble_id IS NOT NULL;

-- Two rows for each conversation, until one of the two deletes their account.
CREATE TABLE conversation_sides (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  other_id uuid REFERENCES users ON DELETE SET NULL CHECK (other_id <> user_id),
  -- Asking about a position does not reveal who runs the ensemble, until they answer.
  knows_other boolean NOT NULL DEFAULT true,
  read_up_to bigint NOT NULL DEFAULT 0,
  mailed_up_to bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (conversation_id, user_id),
  UNIQUE (user_id, other_id)
);
CREATE INDEX ON conversation_sides (other_id);

CREATE FUNCTION drop_deserted_conversation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM conversations c WHERE c.id = OLD.conversation_id
    AND NOT EXISTS (SELECT FROM conversation_sides WHERE conversation_id = c.id);
  RETURN NULL;
END $$;

CREATE TRIGGER side_left AFTER DELETE ON conversation_sides
  FOR EACH ROW EXECUTE FUNCTION drop_deserted_conversation();

CREATE TABLE direct_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  serial bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  from_id uuid REFERENCES users ON DELETE SET NULL,
  client_key text,
  body text NOT NULL,
  UNIQUE (from_id, client_key)
);
CREATE INDEX ON direct_messages (conversation_id, serial);

-- The only statement of who may read a private message: the two people, and nobody else.
CREATE VIEW readable_direct_messages AS
SELECT s.user_id, d.*
FROM direct_messages d JOIN conversation_sides s USING (conversation_id);
