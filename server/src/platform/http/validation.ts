import { StandardSchemaValidationPipe } from '@nestjs/common';
import { describeIssue, type Problem } from '@ripieno/contract/problems';
import type * as z from 'zod';
import { InvalidInput } from '../refusal.ts';

const PROBLEMS_REPORTED = 20;

export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory(issues) {
    const problems: Record<string, Problem> = {};
    for (const issue of issues.slice(0, PROBLEMS_REPORTED) as z.core.$ZodIssue[]) {
      problems[issue.path.join('.') || 'body'] ??= describeIssue(issue);
    }
    return new InvalidInput(problems);
  },
});
