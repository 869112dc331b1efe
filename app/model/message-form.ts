import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import {
  messageInput,
  type MessageInput,
  type TargetInput,
} from '@ripieno/contract/messages/messages';
import { readDateOption, writeDateOption } from '@ripieno/contract/messages/poll-rules';
import { POLL_KINDS, TARGET_KINDS } from '@ripieno/contract/messages/terms';
import * as z from 'zod';
import { newClientKey } from './drafts.ts';

// Switching the target or the poll's kind and back loses nothing, so each keeps its own values.
const typedMessage = z.object({
  targetKind: z.enum(TARGET_KINDS),
  sections: z.array(z.string()),
  roles: z.array(z.string()),
  body: z.string(),
  fileKeys: z.array(z.string()),
  hasPoll: z.boolean(),
  pollKind: z.enum(POLL_KINDS),
  options: z.array(z.object({ text: z.string(), date: z.string(), time: z.string() })),
  emailCopy: z.boolean(),
  clientKey: z.string(),
});
export type MessageValues = z.infer<typeof typedMessage>;

export const BLANK_OPTION = { text: '', date: '', time: '' };

export const blankMessage = (): MessageValues => ({
  targetKind: 'all',
  sections: [],
  roles: [],
  body: '',
  fileKeys: [],
  hasPoll: false,
  pollKind: 'date',
  options: [BLANK_OPTION, BLANK_OPTION],
  emailCopy: true,
  clientKey: newClientKey(),
});

export const isWorthKeeping = ({ body, fileKeys, hasPoll }: MessageValues): boolean =>
  body.trim() !== '' || fileKeys.length > 0 || hasPoll;

/** A kept draft, without the sections and roles that have been deleted since. */
export function resumeDraft(draft: MessageValues, { sections }: Ensemble): MessageValues {
  const ids = new Set(sections.flatMap(({ id, roles }) => [id, ...roles.map(role => role.id)]));
  const exists = (id: string): boolean => ids.has(id);
  return { ...draft, sections: draft.sections.filter(exists), roles: draft.roles.filter(exists) };
}

export function targetOf(ensembleId: string, values: MessageValues): TargetInput {
  const { targetKind } = values;
  return { ensembleId, targetKind, targetIds: targetKind === 'all' ? [] : values[targetKind] };
}

/** The poll's options with their fields. Blank rows are left out, once two others are filled in. */
function optionsOf({
  options,
  pollKind,
}: MessageValues): { option: string; field: PropertyKey[] }[] {
  const rows = options.map((row, index) =>
    pollKind === 'date'
      ? { option: writeDateOption(row), field: ['options', index, 'date'] }
      : { option: row.text.trim(), field: ['options', index, 'text'] },
  );
  const filled = rows.filter(({ option }) => option !== '');
  return filled.length >= 2 ? filled : rows;
}

export function messageFormSchema(ensembleId: string): z.ZodType<MessageInput, MessageValues> {
  return typedMessage.transform((values, context) => {
    const rows = values.hasPoll ? optionsOf(values) : [];
    for (const { option, field } of rows) {
      if (values.pollKind === 'date' && !readDateOption(option))
        context.addIssue({ code: 'custom', path: field, message: 'date' });
    }
    const poll = values.hasPoll
      ? { kind: values.pollKind, options: rows.map(row => row.option) }
      : null;
    const result = messageInput.safeParse({ ...values, ...targetOf(ensembleId, values), poll });
    for (const issue of result.error?.issues ?? []) {
      const [name, , index] = issue.path;
      const field = name === 'targetIds' ? [values.targetKind] : rows[Number(index)]?.field;
      context.addIssue({ ...issue, path: field ?? issue.path });
    }
    return result.data ?? z.NEVER;
  });
}
