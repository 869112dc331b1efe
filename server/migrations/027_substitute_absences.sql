-- A trigger, because answers arrive from the app, from emails and from absences.
CREATE FUNCTION enqueue_substitute_absence() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.answer IS DISTINCT FROM 'no'
    AND EXISTS (SELECT FROM event_substitutes WHERE user_id = NEW.user_id AND event_id = NEW.event_id)
  THEN
    PERFORM graphile_worker.add_job(
      'report_substitute_absence', json_build_object('eventId', NEW.event_id, 'userId', NEW.user_id));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER report_substitute_absence AFTER INSERT OR UPDATE OF answer ON rsvps
FOR EACH ROW WHEN (NEW.answer = 'no' AND NEW.via <> 'organizer') EXECUTE FUNCTION enqueue_substitute_absence();
