import type { LiveEvent } from '@ripieno/contract/realtime';
import type { QueryClient } from '@tanstack/react-query';

/** The first element of a query key. */
export type Topic =
  | 'home'
  | 'notifications'
  | 'inbox'
  | 'threads'
  | 'conversations'
  | 'ensembles'
  | 'members'
  | 'music'
  | 'network'
  | 'followers'
  | 'postComments'
  | 'reports'
  | 'projects'
  | 'substitutions'
  | 'events';

const SCHEDULE: readonly Topic[] = ['home', 'projects', 'events'];
const MESSAGES: readonly Topic[] = ['home', 'inbox', 'threads'];
export const MEMBERSHIP: readonly Topic[] = [
  ...MESSAGES,
  'conversations',
  'ensembles',
  'music',
  'members',
  'network',
  'substitutions',
  ...SCHEDULE,
];

const STALE_AFTER: Record<LiveEvent['type'], readonly Topic[]> = {
  'notification.new': ['home', 'notifications', 'followers', 'postComments'],
  'message.new': ['home', 'inbox'],
  'comment.new': MESSAGES,
  'message.changed': MESSAGES,
  'poll.changed': ['threads'],
  'dm.new': ['home', 'conversations'],
  'dm.changed': ['home', 'conversations'],
  'inbox.changed': [...MESSAGES, 'conversations', 'notifications'],
  'rsvp.changed': SCHEDULE,
  'music.changed': ['music'],
  'rollcall.changed': ['events'],
  'seating.changed': ['projects', 'events'],
  'substitution.changed': ['substitutions'],
  'event.cancelled': ['substitutions', ...SCHEDULE],
  'schedule.changed': ['music', 'substitutions', ...SCHEDULE],
  'members.changed': MEMBERSHIP,
  'standing.changed': ['notifications', ...MEMBERSHIP],
  'request.new': ['home', 'members'],
};

const BURST_MS = 300;

export function refetchTopics(client: QueryClient, topics: Iterable<Topic>): Promise<void> {
  const stale = new Set<unknown>(topics);
  return client.invalidateQueries({ predicate: query => stale.has(query.queryKey[0]) });
}

interface LiveRefetcher {
  notice(event: LiveEvent): void;
  stop(): void;
}

/** Refetches at once for a lone event, and once per short while when a whole band is answering. */
export function createLiveRefetcher(client: QueryClient): LiveRefetcher {
  const stale = new Set<Topic>();
  let busy = false;

  async function drain(): Promise<void> {
    busy = true;
    while (stale.size > 0) {
      const refetching = refetchTopics(client, stale);
      stale.clear();
      await refetching;
      await new Promise(resume => setTimeout(resume, BURST_MS));
    }
    busy = false;
  }

  return {
    notice(event) {
      // A newer server may send types that this app does not know.
      STALE_AFTER[event.type]?.forEach(topic => stale.add(topic));
      if (!busy) void drain();
    },
    stop: () => stale.clear(),
  };
}
