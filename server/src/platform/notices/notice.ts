import type { User } from '@ripieno/contract/accounts/schemas';
import type { Language } from '@ripieno/contract/languages';
import type { NotificationCategory } from '@ripieno/contract/notifications';
import type { Sql } from '../database.ts';
import type { Links } from '../links.ts';
import type { Translate } from '../texts.ts';
import type { Signer } from '../tokens.ts';

export type Tone = 'yes' | 'late' | 'no';

export interface LetterButton {
  label: string;
  url: string;
  tone?: Tone;
}

export type LetterFact = {
  label: string;
  value: string;
  /** Makes the value a link. */
  url?: string;
};

/** What a notice says, in plain text. Mail and push each lay it out in their own way. */
export interface Letter {
  subject: string;
  /** Shown above the heading. Leave it out if the heading names the ensemble. */
  ensembleName?: string;
  heading: string;
  /** Colors the heading. */
  tone?: Tone;
  paragraphs: string[];
  /** The body in a push and in the list. Set it where the default, the first paragraph, repeats the subject. */
  summary?: string;
  facts?: LetterFact[];
  /** A code to type, set large. */
  code?: string;
  buttons?: LetterButton[];
  /** Facts that follow the buttons, so that a long text does not push those out of view. */
  postscript?: LetterFact[];
  footnote?: string;
  /** The screen that it is about, from screen-paths.ts. Without one it is neither pushed nor listed. */
  path?: string;
}

/** What the layout of a mail needs besides its letter. */
export interface MailOptions {
  language: Language;
  /** The server that sent the mail. */
  site: LetterButton;
  unsubscribe?: LetterButton;
}

export interface Recipient {
  /** Null for an address that has no account. */
  userId: string | null;
  email: string;
  name: string;
  language: Language;
}

export function toRecipient({ id, email, name, language }: User): Recipient {
  return { userId: id, email, name, language };
}

export interface LetterContext {
  sql: Sql;
  recipient: Recipient;
  t: Translate;
  now: Date;
  links: Links;
  signer: Signer;
  /** The same on every attempt to deliver this letter to this person. */
  letterId: string;
  /** `app` is a push or the list in the app, which show the subject and the summary. */
  channel: 'mail' | 'app';
}

export interface Notice<Payload> {
  name: string;
  category: NotificationCategory | 'account';
  /** It goes out even to those who have switched its category off. */
  always?: boolean;
  /** What a push and the list keep of a payload that holds a secret for the mail. */
  withoutSecrets?(payload: Payload): Payload;
  /**
   * Runs at sending time and at each reading of the list, so it reads today's facts. Null drops a
   * notice that no longer holds, or whose subject the recipient may no longer see.
   */
  compose(payload: Payload, context: LetterContext): Promise<Letter | null> | Letter | null;
  /** Runs when the mail server refuses the mail for good. */
  onUndeliverable?(payload: Payload, context: LetterContext): Promise<void>;
}

const notices = new Map<string, Notice<unknown>>();

/** The payload is stored as JSON: keep it to ids where you can, and never a person's name. */
export function defineNotice<Payload>(notice: Notice<Payload>): Notice<Payload> {
  notices.set(notice.name, notice);
  return notice;
}

export function noticeNamed(name: string): Notice<unknown> {
  const notice = notices.get(name);
  if (!notice) throw new Error(`No notice is named ${name}`);
  return notice;
}
