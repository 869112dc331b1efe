import type * as z from 'zod';
import english from './locales/en.json';

export type ProblemKey = keyof typeof english;

/** What is wrong with one value, ready for i18next's `problems` namespace. */
export interface Problem {
  key: ProblemKey;
  limit?: number;
}

export function describeIssue(issue: z.core.$ZodIssue): Problem {
  if (issue.message in english) return { key: issue.message as ProblemKey };
  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'string') return { key: limit === 1 ? 'required' : 'tooShort', limit };
      return { key: issue.origin === 'array' ? 'tooFew' : 'tooLow', limit };
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return { key: 'tooLong', limit };
      return { key: issue.origin === 'array' ? 'tooMany' : 'tooHigh', limit };
    }
    case 'invalid_value':
      return { key: 'choice' };
    default:
      return { key: 'invalid' };
  }
}
