-- A category without a row is switched on.
CREATE TABLE notification_prefs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category text NOT NULL,
  push boolean NOT NULL,
  email boolean NOT NULL,
  PRIMARY KEY (user_id, category)
);

-- The list in the app. It keeps no words: they are composed anew at each reading, so that they
-- follow today's access and today's names.
CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  serial bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  notice text NOT NULL,
  payload json NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, serial);
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;

-- Where a waiting mail goes, when that is not a user's present address. Kept out of the job queue,
-- so that deleting an account can find it.
CREATE TABLE addressees (
  letter_id uuid PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  name text NOT NULL,
  language text NOT NULL,
  created_at timestamptz NOT NULL
);
