import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { HOUR, MINUTE } from '@ripieno/contract/durations';
import type { Language } from '@ripieno/contract/languages';
import { listBriefings, type Briefing } from '../events/briefings.queries.ts';
import { Allowances, type Allowance } from '../platform/allowances.ts';
import { Database, type Sql } from '../platform/database.ts';
import { findRecipient } from '../platform/notices/notices.queries.ts';
import { Notices } from '../platform/notices/notices.ts';
import { Clock, fromNow } from '../platform/ports.ts';
import { isRefusal } from '../platform/refusal.ts';
import { Signer } from '../platform/tokens.ts';
import { readRsvp } from './answers.queries.ts';
import { newButtonsNotice } from './attendance-request.notice.ts';
import {
  BUTTON_PURPOSE,
  signButtons,
  type AnswerButton,
  type ButtonClaims,
} from './button-tokens.ts';
import { lockButtonSet, readButtonSet, saveButtonSet, type ButtonSet } from './buttons.queries.ts';
import { recordAnswer, undoAnswer, whyClosed } from './record-answer.ts';

const RESENDING: Allowance = { limit: 3, per: HOUR, refusal: 'too_many_requests' };

/** A genuine button of someone whom the event involves today. */
export interface Visit {
  token: string;
  claims: ButtonClaims;
  expired: boolean;
  language: Language;
  event: Briefing;
}

/** These show nothing of the event. */
interface Barred {
  state: 'unknown' | 'account_closed' | 'not_involved';
  language?: Language;
}

export type Outcome =
  | Barred
  | (Visit & { state: 'saved'; buttons: AnswerButton[] })
  | (Visit & {
      state:
        | 'ready'
        | 'needs_tap'
        | 'spent'
        | 'expired'
        | 'resent'
        | 'resent_too_often'
        | 'event_cancelled'
        | 'event_started';
    });

type Presser = 'script' | 'hand';

@Injectable()
export class ButtonsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly signer: Signer,
    private readonly notices: Notices,
    private readonly allowances: Allowances,
  ) {}

  /** Writes nothing: mail programs and scanners fetch links that nobody tapped. */
  open(token: string): Promise<Outcome> {
    return this.whileAnswerable(token, async visit => {
      if (visit.expired) return { ...visit, state: 'expired' };
      const { spent, needsTap } = await readButtonSet(this.db, visit.claims);
      if (spent.includes(visit.claims.answer)) return { ...visit, state: 'spent' };
      return { ...visit, state: needsTap ? 'needs_tap' : 'ready' };
    });
  }

  press(token: string, by: Presser): Promise<Outcome> {
    return this.whileAnswerable(token, async visit =>
      visit.expired
        ? { ...visit, state: 'expired' }
        : this.db.transaction(tx => this.spend(tx, visit, by)),
    );
  }

  resend(token: string): Promise<Outcome> {
    return this.whileAnswerable(token, async visit => {
      const { eventId, userId } = visit.claims;
      try {
        await this.db.transaction(async tx => {
          await this.allowances.spend(tx, RESENDING, `buttons ${eventId} ${userId}`);
          await this.notices.send(tx, newButtonsNotice, [userId], { eventId }, { only: 'mail' });
        });
        return { ...visit, state: 'resent' };
      } catch (error) {
        if (isRefusal(error, RESENDING.refusal)) return { ...visit, state: 'resent_too_often' };
        throw error;
      }
    });
  }

  private async whileAnswerable(
    token: string,
    act: (visit: Visit) => Promise<Outcome>,
  ): Promise<Outcome> {
    const verified = await this.signer.inspect<ButtonClaims>(BUTTON_PURPOSE, token);
    if (!verified) return { state: 'unknown' };
    const { userId, eventId } = verified.claims;
    const language = (await findRecipient(this.db, userId))?.language;
    if (!language) return { state: 'account_closed' };
    const [event] = await listBriefings(this.db, userId, [eventId]);
    if (!event) return { state: 'not_involved', language };

    const visit = { ...verified, token, language, event };
    const closed = whyClosed(event, this.clock.now());
    return closed ? { ...visit, state: closed } : act(visit);
  }

  private async spend(tx: Sql, visit: Visit, by: Presser): Promise<Outcome> {
    const { claims, event } = visit;
    const { eventId, userId, answer } = claims;
    const set = await lockButtonSet(tx, claims);
    const current = await readRsvp(tx, eventId, userId);
    if (set.spent.includes(answer))
      return { ...visit, event: { ...event, answer: current.answer }, state: 'spent' };
    if (by === 'script' && (set.needsTap || (await this.undoIfScanned(tx, visit, set))))
      return { ...visit, state: 'needs_tap' };

    const saved = await recordAnswer(
      tx,
      { eventId, userId, answer, via: 'email' },
      this.clock.now(),
    );
    await saveButtonSet(tx, claims, {
      ...set,
      spent: [...set.spent, answer],
      lastAutomatic: by === 'script' ? { saved, replaced: current } : null,
    });
    return {
      ...visit,
      state: 'saved',
      buttons: await signButtons(this.signer, randomUUID(), userId, event),
    };
  }

  /** Two buttons of one email that post themselves within a minute look like a scanner that runs scripts. */
  private async undoIfScanned(
    tx: Sql,
    { claims, event }: Visit,
    { spent, lastAutomatic }: ButtonSet,
  ): Promise<boolean> {
    if (!lastAutomatic?.saved.answeredAt) return false;
    if (new Date(lastAutomatic.saved.answeredAt) < fromNow(this.clock, -MINUTE)) return false;
    const { saved, replaced } = lastAutomatic;
    await undoAnswer(tx, event.ensembleId, saved, replaced);
    await saveButtonSet(tx, claims, {
      spent: spent.filter(answer => answer !== saved.answer),
      lastAutomatic: null,
      needsTap: true,
    });
    return true;
  }
}
