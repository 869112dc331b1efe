export const TARGET_KINDS = ['all', 'sections', 'roles'] as const;

export const POLL_KINDS = ['date', 'venue', 'program'] as const;

export const MESSAGE_LIMITS = {
  attachments: 20,
  targets: 1000,
  pollOptions: 20,
  pinned: 5,
  /** A badge shows "99+" from here on, so counting stops. */
  unread: 100,
  strangersPerDay: 20,
} as const;

/** The characters of a body that a list entry carries: enough for two lines. */
export const EXCERPT_LENGTH = 160;
