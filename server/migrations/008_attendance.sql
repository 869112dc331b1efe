-- An event's answer counts, and the roles whose involved players have all answered no.
-- The join is a left join in effect. As a full join, it reads the event's answers in one scan.
-- OFFSET 0 has the view planned on its own, which drops its unused joins.
CREATE FUNCTION summarize_answers(target_event_id uuid)
RETURNS TABLE (counts json, missing_role_ids json) LANGUAGE sql STABLE AS $$
  SELECT json_build_object(
           'yes', coalesce(sum(yes), 0), 'late', coalesce(sum(late), 0),
           'no', coalesce(sum(no), 0), 'pending', coalesce(sum(pending), 0)),
         coalesce(json_agg(role_id) FILTER (WHERE role_id IS NOT NULL AND yes + late + pending = 0), '[]')
  FROM (
    SELECT i.role_id,
           count(*) FILTER (WHERE r.answer = 'yes')::int AS yes,
           count(*) FILTER (WHERE r.answer = 'late')::int AS late,
           count(*) FILTER (WHERE r.answer = 'no')::int AS no,
           count(*) FILTER (WHERE r.answer IS NULL)::int AS pending
    FROM (SELECT user_id, role_id FROM involvements WHERE event_id = target_event_id OFFSET 0) i
    FULL JOIN (SELECT user_id, answer FROM rsvps WHERE event_id = target_event_id) r USING (user_id)
    WHERE num_nulls(i.user_id) = 0
    GROUP BY i.role_id
  ) role_counts
$$;

-- Inclusive days on which a user is away from all their ensembles.
CREATE TABLE absences (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  note text NOT NULL DEFAULT '',
  UNIQUE (user_id, end_date, start_date)
);

-- Joining an ensemble or changing role can involve a user in events during an existing absence.
CREATE FUNCTION enqueue_apply_absences() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM absences WHERE user_id = NEW.user_id) THEN
    PERFORM graphile_worker.add_job('apply_absences', json_build_object('userId', NEW.user_id));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER apply_absences AFTER INSERT OR UPDATE OF state, role_id, substitute_role_id ON memberships
FOR EACH ROW WHEN (NEW.state = 'active') EXECUTE FUNCTION enqueue_apply_absences();

-- Who came. Separate from rsvps, so that a roll call never rewrites what a player answered.
CREATE TABLE roll_call_marks (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  presence text NOT NULL CHECK (presence IN ('present', 'late', 'absent')),
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON roll_call_marks (user_id);
