CREATE TABLE projects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL REFERENCES ensembles ON DELETE CASCADE,
  theme text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  is_public boolean NOT NULL DEFAULT false,
  UNIQUE (ensemble_id, id)
);

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL REFERENCES ensembles ON DELETE CASCADE,
  project_id uuid NOT NULL,
  series_id uuid,
  type text NOT NULL CHECK (type IN ('rehearsal', 'concert', 'performance', 'meeting')),
  title text NOT NULL DEFAULT '',
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  call_at timestamptz CHECK (call_at <= starts_at),
  venue text NOT NULL DEFAULT '',
  notes text NOT NULL DEFAULT '',
  -- Stated, not inferred from event_sections, so that losing a row there cannot open the event to all.
  whole_ensemble boolean NOT NULL,
  is_public boolean NOT NULL DEFAULT false,
  state text NOT NULL DEFAULT 'scheduled' CHECK (state IN ('scheduled', 'cancelled')),
  cancel_reason text CHECK ((cancel_reason IS NULL) = (state = 'scheduled')),
  -- The feed's SEQUENCE and DTSTAMP. Every edit must raise the first, or feeds stay cached.
  sequence int NOT NULL DEFAULT 0,
  revised_at timestamptz NOT NULL,
  reminder_sent_at timestamptz,
  UNIQUE (id, ensemble_id),
  -- No cascade: a project never takes its events along by accident.
  FOREIGN KEY (ensemble_id, project_id) REFERENCES projects (ensemble_id, id)
);
CREATE INDEX ON events (ensemble_id, ends_at);
CREATE INDEX ON events (project_id, starts_at);
CREATE INDEX ON events (series_id, starts_at) WHERE series_id IS NOT NULL AND state = 'scheduled';
CREATE INDEX ON events (starts_at) WHERE reminder_sent_at IS NULL AND state = 'scheduled';

-- A section in use cannot be deleted. The cascade from ensembles clears these rows before that is
-- checked, so a whole ensemble can be.
CREATE TABLE event_sections (
  ensemble_id uuid NOT NULL REFERENCES ensembles ON DELETE CASCADE,
  event_id uuid NOT NULL,
  section_id uuid NOT NULL,
  PRIMARY KEY (event_id, section_id),
  FOREIGN KEY (event_id, ensemble_id) REFERENCES events (id, ensemble_id) ON DELETE CASCADE,
  FOREIGN KEY (ensemble_id, section_id) REFERENCES sections (ensemble_id, id)
);
CREATE INDEX ON event_sections (ensemble_id, section_id);

-- Who stands in at an event, and in which role. The rows are deleted when the substitution ends.
CREATE TABLE event_substitutes (
  ensemble_id uuid NOT NULL,
  user_id uuid NOT NULL,
  event_id uuid NOT NULL,
  role_id uuid NOT NULL,
  PRIMARY KEY (user_id, event_id),
  FOREIGN KEY (user_id, ensemble_id) REFERENCES memberships (user_id, ensemble_id) ON DELETE CASCADE,
  FOREIGN KEY (event_id, ensemble_id) REFERENCES events (id, ensemble_id) ON DELETE CASCADE,
  FOREIGN KEY (ensemble_id, role_id) REFERENCES roles (ensemble_id, id) ON DELETE CASCADE
);
CREATE INDEX ON event_substitutes (event_id);

-- A function, because a subquery would be planned and initialised for members who never reach it.
CREATE FUNCTION get_substitute_role(substitute uuid, event uuid) RETURNS uuid
LANGUAGE sql STABLE PARALLEL SAFE COST 1
RETURN (SELECT role_id FROM event_substitutes WHERE user_id = substitute AND event_id = event);

CREATE VIEW substitute_projects AS
SELECT s.user_id, s.ensemble_id, s.role_id, e.project_id
FROM event_substitutes s JOIN events e ON e.id = s.event_id;

-- Each project once for every member, except that a temporary member sees only those they play in.
CREATE VIEW visible_projects AS
SELECT m.user_id, p.*
FROM projects p JOIN active_members m ON m.ensemble_id = p.ensemble_id
WHERE NOT m.is_temporary
  OR EXISTS (SELECT FROM substitute_projects s WHERE s.user_id = m.user_id AND s.project_id = p.id);

-- Each event once for everyone who may see it: those whom it involves, and organizers.
-- This is the only statement of who is involved.
CREATE VIEW visible_events AS
SELECT * FROM (
  SELECT m.user_id, m.id AS membership_id, coalesce(substitute.role_id, m.own_role_id) AS role_id,
         played.section_id, m.organizes,
         NOT m.is_temporary AND (e.whole_ensemble OR EXISTS (
           SELECT FROM event_sections s JOIN roles r USING (section_id)
           WHERE s.event_id = e.id AND r.id = m.own_role_id
         )) OR substitute.role_id IS NOT NULL AS involved,
         e.*
  FROM events e
  JOIN active_members m ON m.ensemble_id = e.ensemble_id
  CROSS JOIN LATERAL (
    SELECT CASE WHEN m.is_substituting THEN get_substitute_role(m.user_id, e.id) END AS role_id
  ) substitute
  LEFT JOIN roles played ON played.id = coalesce(substitute.role_id, m.own_role_id)
) pairs
WHERE involved OR organizes;

CREATE VIEW involvements AS
SELECT id AS event_id, ensemble_id, user_id, membership_id, role_id, section_id
FROM visible_events WHERE involved;

-- Someone who is involved and has no row here is pending.
CREATE TABLE rsvps (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  answered_at timestamptz NOT NULL,
  answer text NOT NULL CHECK (answer IN ('yes', 'late', 'no')),
  via text NOT NULL CHECK (via IN ('app', 'email', 'organizer', 'away')),
  note text NOT NULL DEFAULT '',
  -- The answer that an absence replaced, restored when the absence no longer covers the event.
  replaced_rsvp jsonb CHECK (replaced_rsvp IS NULL OR via = 'away'),
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON rsvps (user_id);

-- The three answer buttons of one email or page. The row appears when the first of them is used.
CREATE TABLE button_sets (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  spent text[] NOT NULL DEFAULT '{}',
  -- The last answer that posted itself and the one that it replaced, in case a scanner sent it.
  last_automatic jsonb,
  needs_tap boolean NOT NULL DEFAULT false
);
CREATE INDEX ON button_sets (event_id);
CREATE INDEX ON button_sets (user_id);
