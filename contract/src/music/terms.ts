export const PIECE_STATES = ['pending', 'approved', 'rejected'] as const;

export const MUSIC_LIMITS = {
  piecesPerProgram: 200,
  submissionsPerDay: 200,
  folderMegabytes: 200,
  rolesPerPart: 500,
} as const;
