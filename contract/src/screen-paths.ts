/** Where the server serves the web client. */
export const APP_BASE = '/app';

/** The screens that mail and notifications lead to, below `APP_BASE`. */
export const screenPath = {
  notificationSettings: (): string => '/notification-settings',
  home: (): string => '/home',
  event: (eventId: string): string => `/events/${eventId}`,
  attendance: (eventId: string): string => `/events/${eventId}?view=list`,
  file: (fileKey: string): string => `/files/${fileKey}`,
  message: (messageId: string): string => `/messages/${messageId}`,
  conversation: (conversationId: string): string => `/conversations/${conversationId}`,
  piece: (pieceId: string): string => `/pieces/${pieceId}`,
  part: (pieceId: string, partId: string): string => `/pieces/${pieceId}/parts/${partId}`,
  substitution: (substitutionId: string): string => `/substitutions/${substitutionId}`,
  substitutionOffer: (offerId: string): string => `/substitution-offers/${offerId}`,
  post: (postId: string): string => `/posts/${postId}`,
  profile: (userId: string): string => `/people/${userId}`,
  publicPage: (ensembleId: string): string => `/ensembles/${ensembleId}/page`,
  followRequests: (): string => '/follow-requests',
  joinLink: (token: string): string => `/join/${token}`,
  requests: (ensembleId: string): string => `/ensembles/${ensembleId}/requests`,
  invitation: (token: string): string => `/invitation/${token}`,
};
