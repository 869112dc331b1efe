CREATE TABLE seating_plans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL REFERENCES ensembles ON DELETE CASCADE,
  project_id uuid NOT NULL UNIQUE,
  layout text NOT NULL CHECK (layout IN ('semicircle', 'column', 'lines')),
  podium jsonb NOT NULL,
  -- A save names the version that it edited, and is refused if that is no longer this one.
  version int NOT NULL DEFAULT 1,
  UNIQUE (ensemble_id, id),
  FOREIGN KEY (ensemble_id, project_id) REFERENCES projects (ensemble_id, id) ON DELETE CASCADE
);

-- Empty seats have rows too: a plan's rows and their lengths are counted from here.
CREATE TABLE seats (
  ensemble_id uuid NOT NULL REFERENCES ensembles ON DELETE CASCADE,
  plan_id uuid NOT NULL,
  "row" smallint NOT NULL CHECK ("row" >= 0),
  "index" smallint NOT NULL CHECK ("index" >= 0),
  stand_id text,
  section_id uuid,
  role_id uuid,
  membership_id uuid,
  PRIMARY KEY (plan_id, "row", "index"),
  -- Checked at the end of a statement, so that one statement can swap two players.
  UNIQUE (membership_id, plan_id) DEFERRABLE,
  FOREIGN KEY (ensemble_id, plan_id) REFERENCES seating_plans (ensemble_id, id) ON DELETE CASCADE,
  FOREIGN KEY (ensemble_id, section_id) REFERENCES sections (ensemble_id, id) ON DELETE SET NULL (section_id),
  FOREIGN KEY (ensemble_id, role_id) REFERENCES roles (ensemble_id, id) ON DELETE SET NULL (role_id),
  FOREIGN KEY (ensemble_id, membership_id) REFERENCES memberships (ensemble_id, id)
    ON DELETE SET NULL (membership_id)
);
CREATE INDEX ON seats (ensemble_id);

-- A membership's row outlives it, so the foreign key alone would keep a leaver in their seat.
CREATE FUNCTION free_seats() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE seats SET membership_id = NULL WHERE membership_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER leaving_frees_seats AFTER UPDATE OF state ON memberships
FOR EACH ROW WHEN (OLD.state = 'active' AND NEW.state <> 'active') EXECUTE FUNCTION free_seats();
