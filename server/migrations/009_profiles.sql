-- A person's latitude or longitude. No column of this type can hold an exact one.
CREATE DOMAIN rounded_degrees AS float8 CHECK (VALUE = round(VALUE * 20) / 20);

CREATE FUNCTION is_point_or_none(lat float8, lng float8) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN (lat IS NULL) = (lng IS NULL) AND coalesce(abs(lat) <= 90 AND abs(lng) <= 180, true);

-- Along the Earth's surface (haversine). Null if either point is.
CREATE FUNCTION distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE
-- The factor keeps rounding errors at opposite points inside the domain of asin.
RETURN 12742 * asin(0.999999999999 * sqrt(
  (1 - cos(radians(lat2 - lat1))
     + cos(radians(lat1)) * cos(radians(lat2)) * (1 - cos(radians(lng2 - lng1)))) / 2));

-- Few accounts are not active, so lists exclude those instead of joining all the others.
CREATE INDEX users_not_active ON users (id) WHERE state <> 'active';

-- A user has no row here until they first save their profile.
CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  photo_key uuid REFERENCES files,
  about text NOT NULL DEFAULT '',
  city text NOT NULL DEFAULT '',
  lat rounded_degrees,
  lng rounded_degrees,
  hide_location boolean NOT NULL DEFAULT false,
  CHECK (is_point_or_none(lat, lng))
);
CREATE INDEX ON profiles (photo_key) WHERE photo_key IS NOT NULL;

CREATE TABLE profile_instruments (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  instrument text NOT NULL,
  years int CHECK (years >= 0),
  level text CHECK (level IN ('beginner', 'intermediate', 'advanced', 'professional')),
  position int NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, instrument)
);

-- The contract's ProfileInstrument[]. It checks no permission.
CREATE FUNCTION instruments_of(player uuid) RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN array_to_json(ARRAY(
    SELECT json_build_object('instrument', instrument, 'years', years, 'level', level)
    FROM profile_instruments WHERE user_id = player ORDER BY position));
END $$;

CREATE TABLE profile_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('experience', 'education')),
  title text NOT NULL,
  from_date date NOT NULL,
  to_date date CHECK (to_date >= from_date)
);
CREATE INDEX ON profile_entries (user_id);

-- Of a person or of an ensemble. Until approved, it is a request to a private profile.
CREATE TABLE follows (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial bigint GENERATED ALWAYS AS IDENTITY,
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  ensemble_id uuid REFERENCES ensembles ON DELETE CASCADE,
  approved boolean NOT NULL,
  created_at timestamptz NOT NULL,
  -- Whether the follower could see the user's name when they asked. An approval also reveals it.
  is_name_known boolean NOT NULL DEFAULT false,
  UNIQUE (follower_id, user_id),
  UNIQUE (follower_id, ensemble_id),
  CHECK (num_nonnulls(user_id, ensemble_id) = 1),
  CHECK (follower_id <> user_id)
);
CREATE INDEX ON follows (user_id, approved, serial) WHERE user_id IS NOT NULL;
CREATE INDEX ON follows (ensemble_id) WHERE ensemble_id IS NOT NULL;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  -- Whether the blocker could see the user's name when they blocked them.
  is_name_known boolean NOT NULL DEFAULT false,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

-- A block works both ways, whoever made it.
CREATE VIEW blocked_pairs (user_id, other_id) AS
SELECT blocker_id, blocked_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks;

-- The users whose private profiles a viewer can see, subject to visible_profiles. Pairs may repeat.
CREATE VIEW profile_contacts AS
SELECT follower_id AS viewer_id, user_id FROM follows WHERE approved AND user_id IS NOT NULL
UNION ALL
SELECT mine.user_id, theirs.user_id FROM active_members mine JOIN active_members theirs USING (ensemble_id);

-- Who may see whose profile. Always ask it about one viewer.
CREATE VIEW visible_profiles AS
SELECT viewer.id AS viewer_id, u.id AS user_id
FROM users viewer, users u
WHERE u.state = 'active'
  AND NOT EXISTS (SELECT FROM blocked_pairs b WHERE b.user_id = viewer.id AND b.other_id = u.id)
  AND (viewer.id = u.id OR viewer.kind = 'musician' AND u.kind = 'musician' AND (
    NOT u.is_private AND u.email_confirmed
    OR EXISTS (SELECT FROM profile_contacts c WHERE c.viewer_id = viewer.id AND c.user_id = u.id)));

ALTER TABLE ensembles
  ADD description text NOT NULL DEFAULT '',
  ADD lat float8,
  ADD lng float8,
  ADD CHECK (is_point_or_none(lat, lng));
CREATE INDEX ON ensembles (lat, lng) INCLUDE (id, type, name) WHERE is_public;

-- The ensembles that outsiders may see. One whose admins are all suspended is hidden.
CREATE VIEW public_ensembles AS
SELECT e.id, e.name, e.type, e.time_zone, e.city, e.description, e.lat, e.lng
FROM ensembles e
WHERE e.is_public AND e.id NOT IN (
  SELECT away.ensemble_id
  FROM active_members away JOIN users u ON u.id = away.user_id AND u.state <> 'active'
  WHERE away.permission = 'admin' AND NOT EXISTS (
    SELECT FROM active_members other JOIN users o ON o.id = other.user_id AND o.state = 'active'
    WHERE other.ensemble_id = away.ensemble_id AND other.permission = 'admin'));

CREATE TABLE open_positions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL,
  role_id uuid NOT NULL,
  -- What the map's filter finds it by. Null if the role names no known instrument.
  instrument text,
  text text NOT NULL DEFAULT '',
  open boolean NOT NULL DEFAULT true,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (ensemble_id, role_id),
  FOREIGN KEY (ensemble_id, role_id) REFERENCES roles (ensemble_id, id) ON DELETE CASCADE
);
CREATE INDEX ON open_positions (created_by);

-- The positions that outsiders may see.
CREATE VIEW listed_positions AS
SELECT p.id, p.ensemble_id, p.role_id, r.name AS role_name, p.instrument, p.text, p.created_by, p.created_at
FROM open_positions p
JOIN public_ensembles e ON e.id = p.ensemble_id
JOIN roles r ON r.id = p.role_id
WHERE p.open;

CREATE TABLE announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  lat rounded_degrees,
  lng rounded_degrees,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  -- How far the musician will travel.
  radius_km int NOT NULL CHECK (radius_km > 0),
  active boolean NOT NULL DEFAULT true,
  -- Copied from profiles by the triggers below, so that a map query reads no profiles.
  hide_location boolean NOT NULL DEFAULT false,
  kind text NOT NULL CHECK (kind IN ('join', 'fill_in', 'extra')),
  instrument text NOT NULL,
  city text NOT NULL DEFAULT '',
  text text NOT NULL DEFAULT '',
  CHECK (is_point_or_none(lat, lng))
);
CREATE INDEX ON announcements (user_id);
CREATE INDEX ON announcements (lat, lng, instrument) INCLUDE (user_id, expires_at, kind)
  WHERE active AND NOT hide_location;
CREATE INDEX ON announcements (instrument, hide_location, lat, lng) WHERE active AND kind <> 'join';

-- Both triggers lock the user, so that a new announcement cannot miss a concurrent profile change.
CREATE FUNCTION copy_hide_location() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id = NEW.user_id FOR NO KEY UPDATE;
  NEW.hide_location := EXISTS (SELECT FROM profiles WHERE user_id = NEW.user_id AND hide_location);
  RETURN NEW;
END $$;

CREATE FUNCTION propagate_hide_location() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id = NEW.user_id FOR NO KEY UPDATE;
  UPDATE announcements SET hide_location = NEW.hide_location WHERE user_id = NEW.user_id;
  RETURN NULL;
END $$;

CREATE TRIGGER announcement_inserted BEFORE INSERT ON announcements
  FOR EACH ROW EXECUTE FUNCTION copy_hide_location();
CREATE TRIGGER profile_inserted AFTER INSERT ON profiles
  FOR EACH ROW WHEN (NEW.hide_location) EXECUTE FUNCTION propagate_hide_location();
CREATE TRIGGER profile_updated AFTER UPDATE ON profiles
  FOR EACH ROW WHEN (NEW.hide_location <> OLD.hide_location) EXECUTE FUNCTION propagate_hide_location();

-- The announcements that a musician may see, without the place of those who hide theirs.
-- PostgreSQL inlines it. NOT IN is hashed whatever the planner guesses of the size of a map view.
CREATE FUNCTION listed_announcements(viewer uuid, moment timestamptz)
RETURNS TABLE (id uuid, user_id uuid, instrument text, kind text, text text, radius_km int,
               created_at timestamptz, city text, lat float8, lng float8)
LANGUAGE sql STABLE AS $$
  SELECT id, user_id, instrument, kind, text, radius_km, created_at, shown_city, shown_lat, shown_lng
  FROM (
    SELECT *, city AS shown_city, lat::float8 AS shown_lat, lng::float8 AS shown_lng
    FROM announcements WHERE NOT hide_location
    UNION ALL
    SELECT *, ''::text, NULL::float8, NULL::float8
    FROM announcements WHERE hide_location) a
  WHERE active AND expires_at > moment
    AND user_id NOT IN (
      SELECT id FROM users WHERE state <> 'active'
      UNION ALL
      SELECT other_id FROM blocked_pairs b WHERE b.user_id = viewer)
$$;
