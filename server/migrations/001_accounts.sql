CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE CHECK (email = lower(email)),
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('musician', 'audience')),
  language text NOT NULL DEFAULT 'en',
  password_hash text,
  email_confirmed boolean NOT NULL DEFAULT false,
  -- Joined an ensemble by typing an invited address, which proves nothing yet.
  must_confirm boolean NOT NULL DEFAULT false,
  is_moderator boolean NOT NULL DEFAULT false,
  is_private boolean NOT NULL DEFAULT true,
  state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'suspended', 'banned', 'deleted')),
  -- Set it to DEFAULT to end the old feed address.
  calendar_token text NOT NULL UNIQUE DEFAULT replace(gen_random_uuid()::text, '-', ''),
  created_at timestamptz NOT NULL,
  CHECK ((email IS NULL) = (state = 'deleted')),
  CHECK (NOT (email_confirmed AND must_confirm))
);

-- One row for each sign-in on a device.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  serial bigint GENERATED ALWAYS AS IDENTITY,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (session_id);

-- Tied to the sign-in, so that signing out stops a device's pushes.
CREATE TABLE device_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token text NOT NULL UNIQUE
);
CREATE INDEX ON device_tokens (user_id);

CREATE TABLE email_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL,
  -- The address that typing the code proves.
  email text NOT NULL,
  code_hash text NOT NULL,
  tries int NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

-- Keys are keyed hashes, so that no email or IP address is kept here.
CREATE TABLE allowances (
  key text PRIMARY KEY,
  used int NOT NULL,
  resets_at timestamptz NOT NULL
);

-- Triggers, so that no way of ending access can leave a socket open.
CREATE FUNCTION announce_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('access_ended', json_build_object('userId', OLD.user_id, 'sessionId', OLD.id)::text);
  RETURN NULL;
END $$;

CREATE TRIGGER session_ended AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION announce_session_end();

CREATE FUNCTION announce_account_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('access_ended', json_build_object('userId', OLD.id)::text);
  RETURN NULL;
END $$;

CREATE TRIGGER account_ended AFTER UPDATE OF state ON users
  FOR EACH ROW WHEN (NEW.state <> 'active') EXECUTE FUNCTION announce_account_end();
