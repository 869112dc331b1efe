CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE catalog_pieces (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  composer text NOT NULL,
  arranger text NOT NULL DEFAULT '',
  -- These two are made from the three above, in catalog/folding.ts.
  identity text NOT NULL,
  words tsvector NOT NULL,
  state text NOT NULL CHECK (state IN ('pending', 'approved', 'rejected')),
  rejection_reason text CHECK ((rejection_reason IS NULL) = (state <> 'rejected')),
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON catalog_pieces (identity) WHERE state <> 'rejected';
CREATE INDEX ON catalog_pieces (identity) WHERE state = 'rejected';
CREATE INDEX ON catalog_pieces (created_at) WHERE state = 'pending';
-- Written rarely and searched at every keystroke, so no entries are left waiting unsorted.
CREATE INDEX ON catalog_pieces USING gin (words) WITH (fastupdate = off);

-- Every word of the catalog once. A misspelt word is looked up here, not in every piece.
CREATE TABLE catalog_words (word text PRIMARY KEY);
CREATE INDEX ON catalog_words USING gin (word gin_trgm_ops) WITH (fastupdate = off);

CREATE FUNCTION collect_catalog_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO catalog_words
  SELECT DISTINCT word FROM written, unnest(tsvector_to_array(words)) word
  WHERE length(word) > 2 AND word !~ '^[0-9]' ORDER BY word
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER pieces_added AFTER INSERT ON catalog_pieces
  REFERENCING NEW TABLE AS written EXECUTE FUNCTION collect_catalog_words();
CREATE TRIGGER pieces_corrected AFTER UPDATE ON catalog_pieces
  REFERENCING NEW TABLE AS written EXECUTE FUNCTION collect_catalog_words();

-- A catalog piece in one ensemble. Until it is approved, only ensembles with such a row see it.
CREATE TABLE library_pieces (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL REFERENCES ensembles ON DELETE CASCADE,
  catalog_piece_id uuid NOT NULL REFERENCES catalog_pieces,
  -- Here and not in the catalog, since several ensembles can submit the same piece.
  submitted_by uuid REFERENCES users ON DELETE SET NULL,
  UNIQUE (catalog_piece_id, ensemble_id),
  UNIQUE (ensemble_id, id)
);
CREATE INDEX ON library_pieces (submitted_by) WHERE submitted_by IS NOT NULL;

CREATE VIEW pieces AS
SELECT l.id, l.ensemble_id, l.catalog_piece_id, c.title, c.composer, c.arranger, c.state,
       c.rejection_reason
FROM library_pieces l JOIN catalog_pieces c ON c.id = l.catalog_piece_id;

CREATE TABLE program_items (
  ensemble_id uuid NOT NULL,
  project_id uuid NOT NULL,
  piece_id uuid NOT NULL,
  position int NOT NULL,
  PRIMARY KEY (project_id, piece_id),
  FOREIGN KEY (ensemble_id, project_id) REFERENCES projects (ensemble_id, id) ON DELETE CASCADE,
  FOREIGN KEY (ensemble_id, piece_id) REFERENCES library_pieces (ensemble_id, id) ON DELETE CASCADE
);
CREATE INDEX ON program_items (piece_id);

CREATE VIEW substitute_pieces AS
SELECT DISTINCT s.user_id, s.ensemble_id, s.role_id, i.piece_id
FROM substitute_projects s JOIN program_items i USING (project_id);

-- Each piece once for every member, except that a temporary member sees only those they play.
CREATE VIEW visible_pieces AS
SELECT m.user_id, l.id, l.ensemble_id
FROM library_pieces l JOIN active_members m ON m.ensemble_id = l.ensemble_id
WHERE NOT m.is_temporary
  OR EXISTS (SELECT FROM substitute_pieces s WHERE s.user_id = m.user_id AND s.piece_id = l.id);

-- One row for each role that a file serves. A role that holds parts cannot be deleted.
CREATE TABLE parts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL REFERENCES ensembles ON DELETE CASCADE,
  piece_id uuid NOT NULL,
  -- Null for a full score.
  role_id uuid,
  label text NOT NULL,
  file_key uuid NOT NULL REFERENCES files,
  pages int NOT NULL,
  -- Another role's part that fills a hole: it follows that part, until this role gets its own.
  is_borrowed boolean NOT NULL DEFAULT false,
  uploaded_at timestamptz NOT NULL,
  FOREIGN KEY (ensemble_id, piece_id) REFERENCES library_pieces (ensemble_id, id) ON DELETE CASCADE,
  FOREIGN KEY (ensemble_id, role_id) REFERENCES roles (ensemble_id, id)
);
CREATE UNIQUE INDEX ON parts (piece_id, role_id, lower(label)) NULLS NOT DISTINCT;
CREATE INDEX ON parts (ensemble_id, role_id);
CREATE INDEX ON parts (file_key);

-- The only statement of who sees a part: those whose role it has, and organizers.
-- In branches, so that a player's own parts are found by index and not among the whole library's.
CREATE VIEW visible_parts AS
SELECT m.user_id, true AS is_own, p.*
FROM parts p JOIN active_members m ON m.ensemble_id = p.ensemble_id AND m.own_role_id = p.role_id
UNION ALL
-- A substitute has the role's parts only in the projects of their events.
SELECT m.user_id, true, p.*
FROM parts p JOIN substitute_pieces s USING (piece_id, role_id)
JOIN active_members m ON m.user_id = s.user_id AND m.ensemble_id = s.ensemble_id
WHERE p.role_id IS DISTINCT FROM m.own_role_id
UNION ALL
-- A score is the own part of an organizer whose role has no parts, such as the conductor.
SELECT m.user_id,
       NOT EXISTS (SELECT FROM parts WHERE ensemble_id = m.ensemble_id AND role_id = m.own_role_id OFFSET 0),
       p.*
FROM parts p JOIN active_members m USING (ensemble_id)
WHERE m.organizes AND p.role_id IS NULL
UNION ALL
SELECT m.user_id, false, p.*
FROM parts p JOIN active_members m USING (ensemble_id)
WHERE m.organizes AND p.role_id IS NOT NULL AND p.role_id IS DISTINCT FROM m.own_role_id
  AND NOT (m.is_substituting AND EXISTS (
    SELECT FROM substitute_pieces s
    WHERE s.user_id = m.user_id AND s.piece_id = p.piece_id AND s.role_id = p.role_id));

CREATE TABLE recordings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL,
  piece_id uuid NOT NULL,
  file_key uuid NOT NULL UNIQUE REFERENCES files,
  position bigint GENERATED ALWAYS AS IDENTITY,
  FOREIGN KEY (ensemble_id, piece_id) REFERENCES library_pieces (ensemble_id, id) ON DELETE CASCADE
);
CREATE INDEX ON recordings (piece_id);
