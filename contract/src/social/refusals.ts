export const SOCIAL_REFUSALS = {
  ensemble_not_public: 409,
  too_many_follows: 429,
  too_many_follow_requests: 429,
  too_many_posts: 429,
  too_many_reports: 429,
} as const;
