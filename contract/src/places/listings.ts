import * as z from 'zod';
import { text } from '../values.ts';
import { pointFields, wholePoint } from './values.ts';

/** How a public ensemble presents itself: its description, and its pin, which is not rounded. */
export const listingSchema = z.object({ description: text, ...pointFields }).check(wholePoint);
export type Listing = z.infer<typeof listingSchema>;
