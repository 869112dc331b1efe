-- An event's answer counts, and the roles whose involved players have all answered no.
-- The join is a left join in effect. As a full join, it reads the event's answers in one scan.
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
    FROM (SELECT user_id, role_id FROM involvements WHERE event_id = target_event_id) i
    FULL JOIN (SELECT user_id, answer FROM rsvps WHERE event_id = target_event_id) r USING (user_id)
    WHERE num_nulls(i.user_id) = 0
    GROUP BY i.role_id
  ) role_counts
$$;
