export const SCHEDULE_REFUSALS = {
  event_cancelled: 409,
  event_started: 409,
  event_changed: 409,
  roll_call_too_early: 409,
  not_involved: 403,
  outside_project: 400,
  no_dates: 400,
  series_times_clash: 409,
  project_has_events: 409,
  asked_recently: 429,
} as const;
