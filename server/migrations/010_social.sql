-- The events that outsiders may see: the ensemble, the project and the event are all public.
-- Notes, call times and cancellation reasons are deliberately omitted.
CREATE VIEW public_events AS
SELECT v.id, v.ensemble_id, e.name AS ensemble_name, e.time_zone,
       v.type, v.title, v.starts_at, v.ends_at, v.venue, v.state
FROM events v
JOIN projects p ON p.id = v.project_id AND p.is_public
JOIN public_ensembles e ON e.id = v.ensemble_id
WHERE v.is_public;
CREATE INDEX ON events (ensemble_id, ends_at) WHERE is_public;

CREATE INDEX users_public_names ON users USING gin (name_words(name)) WHERE NOT is_private;
CREATE INDEX ON ensembles USING gin (name_words(name || ' ' || city)) WHERE is_public;

-- Matches the name_words() in which every word of `search_text` is the prefix of some word.
CREATE FUNCTION build_prefix_query(search_text text) RETURNS tsquery LANGUAGE sql IMMUTABLE
RETURN (SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery FROM unnest(name_words(search_text)));

-- The author is either a user or an ensemble.
CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  ensemble_id uuid REFERENCES ensembles ON DELETE CASCADE,
  author_id uuid GENERATED ALWAYS AS (coalesce(user_id, ensemble_id)) STORED,
  -- Never sent to clients, since an ensemble's roster is not public.
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  picture_key uuid REFERENCES files,
  client_key text,
  body text NOT NULL,
  UNIQUE (created_by, client_key),
  CHECK (num_nonnulls(user_id, ensemble_id) = 1),
  CHECK (body <> '' OR picture_key IS NOT NULL)
);
CREATE INDEX ON posts (author_id, serial) INCLUDE (id);
CREATE INDEX ON posts (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON posts (ensemble_id) WHERE ensemble_id IS NOT NULL;
CREATE INDEX ON posts (picture_key) WHERE picture_key IS NOT NULL;

-- The only definition of post visibility: one row if `viewer` may see `author`, and else none.
-- A null viewer is anonymous. The LIMIT makes the inlined query an index lookup per author.
CREATE FUNCTION find_visible_author(viewer uuid, author uuid)
RETURNS TABLE (author_type text, author_name text) LANGUAGE sql STABLE AS $$
  SELECT 'ensemble', name FROM public_ensembles WHERE id = author
  UNION ALL
  SELECT 'user', (SELECT name FROM users WHERE id = author)
  FROM visible_profiles WHERE viewer_id = viewer AND user_id = author
  LIMIT 1
$$;

CREATE TABLE reactions (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('like', 'love', 'applause')),
  PRIMARY KEY (post_id, user_id) INCLUDE (kind)
);
CREATE INDEX ON reactions (user_id);

CREATE TABLE post_comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  serial bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  client_key text,
  body text NOT NULL,
  UNIQUE (author_id, client_key)
);
CREATE INDEX ON post_comments (post_id, serial) INCLUDE (author_id);

-- Omits blocked, suspended and banned authors. It does not check that `viewer` may see the post.
CREATE FUNCTION list_post_comments(viewer uuid, post uuid) RETURNS SETOF post_comments
LANGUAGE sql STABLE AS $$
  SELECT * FROM post_comments c
  WHERE c.post_id = post AND (
    c.author_id IS NULL OR c.author_id NOT IN (
      SELECT id FROM users WHERE state <> 'active'
      UNION ALL SELECT other_id FROM blocked_pairs WHERE user_id = viewer))
$$;
