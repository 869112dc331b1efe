CREATE TABLE ensembles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  type text NOT NULL CHECK (
    type IN ('orchestra', 'wind_band', 'fanfare', 'brass_band', 'big_band', 'choir', 'custom')
  ),
  time_zone text NOT NULL,
  is_public boolean NOT NULL DEFAULT false,
  city text NOT NULL DEFAULT '',
  -- Kept readable, since admins look the link up again. It leads to a request, never straight in.
  join_token text UNIQUE,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON ensembles (created_by);

-- Foreign keys on (ensemble_id, id) keep every reference inside one ensemble.
CREATE TABLE sections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL REFERENCES ensembles ON DELETE CASCADE,
  name text NOT NULL,
  position int NOT NULL,
  UNIQUE (ensemble_id, id)
);

CREATE TABLE roles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL,
  section_id uuid NOT NULL,
  name text NOT NULL,
  position int NOT NULL,
  UNIQUE (ensemble_id, id),
  FOREIGN KEY (ensemble_id, section_id) REFERENCES sections (ensemble_id, id) ON DELETE CASCADE
);
CREATE INDEX ON roles (section_id);

CREATE DOMAIN member_status AS text CHECK (VALUE IN ('permanent', 'substitute', 'extra'));
CREATE DOMAIN member_permission AS text CHECK (VALUE IN ('admin', 'organizer', 'member'));

-- Someone who is only invited has a row in invitations, since they may have no account.
CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL REFERENCES ensembles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role_id uuid,
  status member_status NOT NULL DEFAULT 'permanent',
  is_leader boolean NOT NULL DEFAULT false,
  board_position text,
  permission member_permission NOT NULL DEFAULT 'member',
  state text NOT NULL CHECK (state IN ('requested', 'active', 'rejected', 'removed')),
  state_since timestamptz NOT NULL,
  request_note text NOT NULL DEFAULT '',
  -- The role of the member's next row in event_substitutes. role_id keeps their own role meanwhile.
  substitute_role_id uuid,
  -- Set for a temporary member: the state that follows their last substitution.
  next_state text CHECK (next_state IN ('requested', 'removed')),
  CHECK (state = 'active' OR num_nonnulls(substitute_role_id, next_state) = 0),
  CHECK (next_state IS NULL OR permission = 'member'),
  UNIQUE (user_id, ensemble_id),
  UNIQUE (ensemble_id, id),
  FOREIGN KEY (ensemble_id, substitute_role_id) REFERENCES roles (ensemble_id, id)
    ON DELETE SET NULL (substitute_role_id),
  FOREIGN KEY (ensemble_id, role_id) REFERENCES roles (ensemble_id, id) ON DELETE SET NULL (role_id)
);
CREATE INDEX ON memberships (ensemble_id) WHERE state = 'requested';

-- role_id and own_role_id differ only during a substitution. A temporary member has no own role.
CREATE VIEW active_members AS
SELECT m.id, m.ensemble_id, m.user_id, coalesce(m.substitute_role_id, m.role_id) AS role_id,
       r.section_id, m.status, m.is_leader, m.board_position, m.permission,
       m.permission <> 'member' AS organizes, m.state_since AS joined_at,
       CASE WHEN m.next_state IS NULL THEN m.role_id END AS own_role_id,
       m.substitute_role_id IS NOT NULL AS is_substituting, m.next_state IS NOT NULL AS is_temporary
FROM memberships m
LEFT JOIN roles r ON r.id = coalesce(m.substitute_role_id, m.role_id)
WHERE m.state = 'active';

-- Those who can run an ensemble today. Every change of members must leave one.
CREATE VIEW acting_admins AS
SELECT m.ensemble_id, m.user_id
FROM memberships m JOIN users u ON u.id = m.user_id
WHERE m.state = 'active' AND m.permission = 'admin' AND u.state = 'active' AND NOT u.must_confirm;

CREATE VIEW join_requests AS
SELECT m.id, m.ensemble_id, m.user_id, u.name, m.role_id, m.request_note AS note,
       m.state_since AS requested_at
FROM memberships m JOIN users u ON u.id = m.user_id
WHERE m.state = 'requested' AND u.state = 'active';

CREATE EXTENSION IF NOT EXISTS unaccent;

-- The words of a name, without case or accents, for finding people by how those words begin.
CREATE FUNCTION name_words(name text) RETURNS tsvector LANGUAGE sql IMMUTABLE
  RETURN to_tsvector('simple', regexp_replace(unaccent('unaccent', name), '[[:punct:]]', ' ', 'g'));

CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL REFERENCES ensembles ON DELETE CASCADE,
  email text NOT NULL CHECK (email = lower(email)),
  name text NOT NULL DEFAULT '',
  role_id uuid,
  status member_status NOT NULL DEFAULT 'permanent',
  permission member_permission NOT NULL DEFAULT 'member',
  -- Null once the link has been used.
  token_hash text UNIQUE,
  invited_by uuid REFERENCES users ON DELETE SET NULL,
  expires_at timestamptz NOT NULL,
  accepted_at timestamptz,
  declined boolean NOT NULL DEFAULT false,
  mail_failed boolean NOT NULL DEFAULT false,
  -- Who accepted. Before that, who was picked from a search: their address is not shown.
  invitee_id uuid REFERENCES users ON DELETE CASCADE,
  UNIQUE (email, ensemble_id),
  FOREIGN KEY (ensemble_id, role_id) REFERENCES roles (ensemble_id, id) ON DELETE SET NULL (role_id)
);
CREATE INDEX ON invitations (ensemble_id);
CREATE INDEX ON invitations (invitee_id) WHERE invitee_id IS NOT NULL;
