import { Injectable } from '@nestjs/common';
import type { PushPayload } from '@ripieno/contract/notifications';
import { Database } from '../database.ts';
import { Links } from '../links.ts';
import { Clock } from '../ports.ts';
import { translator } from '../texts.ts';
import { Signer } from '../tokens.ts';
import { truncateText } from '../truncate-text.ts';
import { noticeNamed, type LetterContext, type Recipient } from './notice.ts';

const BODY_LENGTH = 200;

/** One notice for one person, before it has words. */
export interface Unwritten {
  letterId: string;
  notice: string;
  payload: unknown;
}

/** Gives notices their words, from today's facts. */
@Injectable()
export class Letters {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly links: Links,
    private readonly signer: Signer,
  ) {}

  contextFor(
    recipient: Recipient,
    letterId: string,
    channel: LetterContext['channel'],
  ): LetterContext {
    const { db: sql, links, signer } = this;
    const t = translator(recipient.language);
    return { sql, links, signer, recipient, letterId, channel, t, now: this.clock.now() };
  }

  /** The short form, for a push or the list. It has none of the letter's links, which may be secret. */
  async inBrief(unwritten: Unwritten, recipient: Recipient): Promise<PushPayload | null> {
    const notice = noticeNamed(unwritten.notice);
    const context = this.contextFor(recipient, unwritten.letterId, 'app');
    const letter = await notice.compose(unwritten.payload, context);
    if (!letter?.path || notice.category === 'account') return null;
    return {
      id: unwritten.letterId,
      category: notice.category,
      title: letter.subject,
      body: truncateText(letter.summary || (letter.paragraphs[0] ?? ''), BODY_LENGTH),
      path: letter.path,
    };
  }
}
