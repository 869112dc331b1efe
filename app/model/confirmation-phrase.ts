import * as z from 'zod';
import { collapseWhitespace } from '../formatters/text.ts';

// Phone keyboards replace a straight apostrophe with a curly one.
const normalizePhrase = (text: string): string =>
  collapseWhitespace(text.trim().toLowerCase()).replace(/[‘’]/g, "'");

/** Accepts only `phrase`, ignoring letter case and extra whitespace. */
export function createPhraseSchema(phrase: string): z.ZodString {
  return z.string().refine(text => normalizePhrase(text) === normalizePhrase(phrase), 'phrase');
}
