// Keys that the offline snapshot writes to, beside those in schedule-cache.ts.

export const ensembleKeys = {
  ensemble: (ensembleId?: string) => ['ensembles', ensembleId] as const,
};

export const musicKeys = {
  myParts: ['music', 'mine'] as const,
  program: (projectId?: string) => ['music', 'program', projectId] as const,
  pieces: ['music', 'piece'] as const,
  piece: (pieceId?: string) => ['music', 'piece', pieceId] as const,
};
