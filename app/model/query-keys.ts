// The query keys that several modules use.

export const scheduleKeys = {
  home: ['home'] as const,
  projects: (ensembleId: string) => ['projects', 'of', ensembleId] as const,
  project: (projectId?: string) => ['projects', 'one', projectId] as const,
  events: (projectId: string) => ['events', 'of', projectId] as const,
  event: (eventId: string) => ['events', 'one', eventId] as const,
  attendance: (eventId: string) => ['events', 'attendance', eventId] as const,
};

export const ensembleKeys = {
  list: (userId: string | null) => ['ensembles', 'of', userId] as const,
  ensemble: (ensembleId?: string) => ['ensembles', ensembleId] as const,
};

export const musicKeys = {
  myParts: ['music', 'mine'] as const,
  program: (projectId?: string) => ['music', 'program', projectId] as const,
  library: (ensembleId: string) => ['music', 'library', ensembleId] as const,
  pieces: ['music', 'piece'] as const,
  piece: (pieceId?: string) => ['music', 'piece', pieceId] as const,
};
