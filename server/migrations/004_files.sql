-- A file lives while a foreign key refers to it. The row outlasts its uploader and its ensemble, so
-- that the sweep can still find the content and remove it.
CREATE TABLE files (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  mime text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('pdf', 'image', 'audio', 'video', 'document')),
  size int NOT NULL,
  width int,
  height int,
  uploaded_by uuid REFERENCES users ON DELETE SET NULL,
  -- Whose storage it takes up. Without an ensemble, its uploader's.
  ensemble_id uuid REFERENCES ensembles ON DELETE SET NULL,
  attached boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON files (uploaded_by, ensemble_id) INCLUDE (size);
CREATE INDEX ON files (ensemble_id) INCLUDE (size) WHERE ensemble_id IS NOT NULL;

-- The contract's FileInfo, or null for a null key. It checks no permission.
CREATE FUNCTION file_info(wanted uuid) RETURNS json LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
  RETURN (
    SELECT json_build_object('fileKey', key, 'name', name, 'mime', mime, 'size', size, 'kind', kind,
                             'width', width, 'height', height)
    FROM files WHERE key = wanted
  );
END $$;
