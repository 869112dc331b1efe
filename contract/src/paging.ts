import * as z from 'zod';

/** `before` is the previous page's `next`. Omit it for the first page. */
export const pageQuery = z.object({
  before: z.coerce.number().int().min(0).default(Number.MAX_SAFE_INTEGER),
});
export type PageQuery = z.infer<typeof pageQuery>;
