-- A piece's PDFs that wait for review. Nothing here is a part yet, and only organizers see it.
CREATE TABLE filing_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL,
  piece_id uuid NOT NULL,
  file_key uuid NOT NULL REFERENCES files,
  position bigint GENERATED ALWAYS AS IDENTITY,
  -- Of the labels that are proposed.
  language text NOT NULL,
  -- A file is skimmed for its text, and studied (drawn, with OCR) only if that leaves a doubt.
  state text NOT NULL DEFAULT 'skimming' CHECK (state IN ('skimming', 'studying', 'read', 'failed')),
  failure text CHECK ((failure IS NULL) = (state <> 'failed')),
  pages int NOT NULL DEFAULT 0,
  -- Counts changes, so that a confirmation covers only what its sender saw.
  revision int NOT NULL DEFAULT 0,
  changed_at timestamptz NOT NULL,
  UNIQUE (file_key, piece_id),
  UNIQUE (ensemble_id, id),
  FOREIGN KEY (ensemble_id, piece_id) REFERENCES library_pieces (ensemble_id, id) ON DELETE CASCADE
);
CREATE INDEX ON filing_files (piece_id, position);

-- Kept while a file is being read, so that the work can pause for other pieces and for a restart.
CREATE TABLE filing_pages (
  file_id uuid REFERENCES filing_files ON DELETE CASCADE,
  page int,
  signs json NOT NULL,
  PRIMARY KEY (file_id, page)
);

-- A part runs to the page before the next one.
CREATE TABLE filing_parts (
  file_id uuid REFERENCES filing_files ON DELETE CASCADE,
  first_page int CHECK (first_page > 0),
  fate text NOT NULL CHECK (fate IN ('roles', 'score', 'left_out')),
  label text NOT NULL,
  doubt text CHECK (doubt IN ('unnamed', 'no_role', 'contradicted')),
  PRIMARY KEY (file_id, first_page)
);

CREATE TABLE filing_roles (
  ensemble_id uuid NOT NULL,
  file_id uuid,
  first_page int,
  role_id uuid,
  PRIMARY KEY (file_id, first_page, role_id),
  FOREIGN KEY (file_id, first_page) REFERENCES filing_parts ON DELETE CASCADE,
  FOREIGN KEY (ensemble_id, file_id) REFERENCES filing_files (ensemble_id, id) ON DELETE CASCADE,
  FOREIGN KEY (ensemble_id, role_id) REFERENCES roles (ensemble_id, id) ON DELETE CASCADE
);
CREATE INDEX ON filing_roles (ensemble_id, role_id);
