export const MEGABYTE = 1024 * 1024;

/** An `image` has been cleaned and has a thumbnail. A `document` can only be saved or shared. */
export const FILE_KINDS = ['pdf', 'image', 'audio', 'video', 'document'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export const FILE_LIMITS = { bytes: 100 * MEGABYTE, batch: 200 } as const;
