export const AUTHOR_TYPES = ['user', 'ensemble'] as const;
export type AuthorType = (typeof AUTHOR_TYPES)[number];

export const REACTION_KINDS = ['like', 'love', 'applause'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];

export const REPORT_SUBJECT_TYPES = [
  'post',
  'post_comment',
  'message_comment',
  'direct_message',
  'announcement',
  'profile',
] as const;
export type ReportSubjectType = (typeof REPORT_SUBJECT_TYPES)[number];

export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'other'] as const;

export const SOCIAL_LIMITS = {
  follows: 1000,
  postsPerDay: 50,
  reportsPerDay: 30,
  postsPerPage: 20,
} as const;
