/** The maximum number of stored files whose access one snapshot request checks. */
export const MAX_CHECKED_FILES = 2000;
