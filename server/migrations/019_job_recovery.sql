-- One row for each running graphile-worker pool. Jobs locked by any other pool are unlocked.
CREATE TABLE job_leases (
  pool_id text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- Identifies the mail of a failed job, since the queue's public view has no payloads.
CREATE TABLE mail_failures (
  job_id bigint PRIMARY KEY,
  letter_id uuid NOT NULL,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  notice text NOT NULL
);
CREATE INDEX ON mail_failures (user_id);
