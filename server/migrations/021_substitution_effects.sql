-- A rejected applicant who stands in is a rejected applicant again afterwards, with the same date.
ALTER TABLE memberships
  DROP CONSTRAINT memberships_next_state_check,
  ADD CONSTRAINT memberships_next_state_check CHECK (next_state IN ('requested', 'rejected', 'removed')),
  -- The state_since that goes with next_state. Ignored while next_state is null.
  ADD next_state_since timestamptz;

-- The own role that a member leaves by standing in at an event, if the event involves that role.
-- A function, because a subquery would be planned and initialised for events without substitutes.
CREATE FUNCTION get_vacated_role(substitute uuid, event uuid) RETURNS uuid
LANGUAGE sql STABLE PARALLEL SAFE COST 1
RETURN (
  SELECT r.id FROM event_substitutes s
  JOIN active_members m USING (user_id, ensemble_id)
  JOIN roles r ON r.id = m.own_role_id AND r.id <> s.role_id
  JOIN events e ON e.id = s.event_id
  WHERE s.user_id = substitute AND s.event_id = event AND (
    e.whole_ensemble OR r.section_id IN (SELECT section_id FROM event_sections WHERE event_id = event)));

-- An event's answer counts, and the roles whose players have all answered no or stand in elsewhere.
-- The join is a left join in effect. As a full join, it reads the event's answers in one scan.
-- OFFSET 0 has the view planned on its own, which drops its unused joins.
CREATE OR REPLACE FUNCTION summarize_answers(target_event_id uuid)
RETURNS TABLE (counts json, missing_role_ids json) LANGUAGE sql STABLE AS $$
  SELECT json_build_object(
           'yes', coalesce(sum(yes), 0), 'late', coalesce(sum(late), 0),
           'no', coalesce(sum(no), 0), 'pending', coalesce(sum(pending), 0)),
         coalesce(json_agg(role_id) FILTER (WHERE role_id IS NOT NULL AND yes + late + pending = 0), '[]')
  FROM (
    SELECT role_id,
           count(*) FILTER (WHERE answer = 'yes')::int AS yes,
           count(*) FILTER (WHERE answer = 'late')::int AS late,
           count(*) FILTER (WHERE answer = 'no')::int AS no,
           count(*) FILTER (WHERE answer IS NULL)::int AS pending
    FROM (
      SELECT i.role_id, r.answer
      FROM (SELECT user_id, role_id FROM involvements WHERE event_id = target_event_id OFFSET 0) i
      FULL JOIN (SELECT user_id, answer FROM rsvps WHERE event_id = target_event_id) r USING (user_id)
      WHERE num_nulls(i.user_id) = 0
      UNION ALL
      SELECT get_vacated_role(user_id, event_id), 'vacated' FROM event_substitutes WHERE event_id = target_event_id
    ) role_answers
    GROUP BY role_id
  ) role_counts
$$;
