import { randomUUID } from 'node:crypto';
import problems from '@ripieno/contract/locales/en.json';
import { describeIssue } from '@ripieno/contract/problems';
import { REFUSAL_STATUS, type RefusalBody, type RefusalCode } from '@ripieno/contract/refusals';
import type * as z from 'zod';

export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(code: RefusalCode, message = `Refused: ${code}.`, fields?: RefusalBody['fields']) {
    super(message);
    this.status = REFUSAL_STATUS[code];
    const ticket = code === 'account_suspended' ? randomUUID() : undefined;
    this.body = { code, message, fields, ticket };
  }
}

export function refuse(code: RefusalCode): never {
  throw new Refusal(code);
}

export function validate(schema: z.ZodType, body: unknown): unknown {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) {
    const { key, limit } = describeIssue(issue);
    fields[issue.path.join('.')] ??= problems[key].replace(/{{.+}}/, String(limit));
  }
  throw new Refusal('invalid_input', undefined, fields);
}
