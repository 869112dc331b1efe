import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { Poll } from '@ripieno/contract/messages/polls';
import { readersOf } from '../messages/access.ts';
import { Database } from '../platform/database.ts';
import { publish, Realtime } from '../platform/realtime/realtime.ts';
import { InvalidInput, Refusal } from '../platform/refusal.ts';
import * as queries from './polls.queries.ts';

@Injectable()
export class PollsService {
  constructor(
    private readonly db: Database,
    realtime: Realtime,
  ) {
    realtime.route('poll.changed', (sql, { messageId }) => readersOf(sql, messageId));
  }

  vote(me: User, pollId: string, option: number | null): Promise<Poll> {
    return this.db.transaction(async tx => {
      const { messageId, isClosed, optionCount } = await queries.lockPoll(tx, me.id, pollId);
      if (isClosed) throw new Refusal('poll_closed');
      if (option === null) await queries.deleteVote(tx, me.id, pollId);
      else if (option < optionCount) await queries.saveVote(tx, me.id, pollId, option);
      else throw new InvalidInput({ option: { key: 'choice' } });
      await publish(tx, { type: 'poll.changed', messageId });
      return queries.readPoll(tx, me.id, messageId);
    });
  }

  setClosed(me: User, pollId: string, isClosed: boolean): Promise<Poll> {
    return this.db.transaction(async tx => {
      const {
        messageId,
        organizes,
        isClosed: wasClosed,
      } = await queries.lockPoll(tx, me.id, pollId);
      if (!organizes) throw new Refusal('organizers_only');
      if (isClosed && !wasClosed) await queries.deleteFormerReaderVotes(tx, pollId, messageId);
      await queries.setClosed(tx, pollId, isClosed);
      await publish(tx, { type: 'message.changed', messageId });
      return queries.readPoll(tx, me.id, messageId);
    });
  }
}
