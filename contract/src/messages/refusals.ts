export const MESSAGE_REFUSALS = {
  author_only: 403,
  already_sent: 409,
  too_many_pinned: 409,
  poll_closed: 409,
  conversation_closed: 403,
  too_many_conversations: 429,
} as const;
