-- A search for one player, in one role, for some events. While active, it is filled if one of its
-- offers is accepted and open otherwise, so deleting the substitute's account reopens it.
CREATE TABLE substitutions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ensemble_id uuid NOT NULL,
  role_id uuid NOT NULL,
  note text NOT NULL DEFAULT '',
  state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'withdrawn', 'ended')),
  created_at timestamptz NOT NULL,
  UNIQUE (ensemble_id, id),
  FOREIGN KEY (ensemble_id, role_id) REFERENCES roles (ensemble_id, id) ON DELETE CASCADE
);
CREATE INDEX ON substitutions (ensemble_id) WHERE state = 'active';

CREATE TABLE substitution_events (
  ensemble_id uuid NOT NULL,
  substitution_id uuid NOT NULL,
  event_id uuid NOT NULL,
  PRIMARY KEY (substitution_id, event_id),
  FOREIGN KEY (ensemble_id, substitution_id) REFERENCES substitutions (ensemble_id, id) ON DELETE CASCADE,
  FOREIGN KEY (event_id, ensemble_id) REFERENCES events (id, ensemble_id) ON DELETE CASCADE
);
CREATE INDEX ON substitution_events (event_id);

-- No time is copied from events, so a substitution follows a moved or cancelled event.
CREATE VIEW scheduled_substitution_events AS
SELECT s.substitution_id, e.id, e.type, e.starts_at, e.ends_at, e.call_at
FROM substitution_events s JOIN events e ON e.id = s.event_id
WHERE e.state = 'scheduled';

-- One row for each candidate whom an organizer has selected.
CREATE TABLE substitution_offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  substitution_id uuid NOT NULL REFERENCES substitutions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  asked_by uuid REFERENCES users ON DELETE SET NULL,
  state text NOT NULL CHECK (state IN (
    'awaiting_approval', 'not_sent', 'pending', 'declined', 'accepted', 'superseded', 'backed_out')),
  UNIQUE (substitution_id, user_id)
);
CREATE UNIQUE INDEX one_accepted_offer ON substitution_offers (substitution_id) WHERE state = 'accepted';
CREATE INDEX ON substitution_offers (user_id);
CREATE INDEX ON substitution_offers (asked_by);

-- The offers that their recipients may see. A block hides any that is not accepted.
CREATE VIEW received_offers AS
SELECT o.* FROM substitution_offers o
WHERE o.state NOT IN ('awaiting_approval', 'not_sent') AND (
  o.state = 'accepted'
  OR NOT EXISTS (SELECT FROM blocked_pairs b WHERE b.user_id = o.user_id AND b.other_id = o.asked_by));

ALTER TABLE event_substitutes ADD substitution_id uuid NOT NULL REFERENCES substitutions ON DELETE CASCADE;
CREATE INDEX ON event_substitutes (substitution_id);
