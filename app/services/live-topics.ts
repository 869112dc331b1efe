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

export const SCHEDULE_TOPICS: readonly Topic[] = ['home', 'projects', 'events'];
const MESSAGE_TOPICS: readonly Topic[] = ['home', 'inbox', 'threads'];
export const MEMBERSHIP_TOPICS: readonly Topic[] = [
  ...MESSAGE_TOPICS,
  'conversations',
  'ensembles',
  'music',
  'members',
  'network',
  'substitutions',
  ...SCHEDULE_TOPICS,
];

const STALE_AFTER: Record<LiveEvent['type'], readonly Topic[]> = {
  'notification.new': ['home', 'notifications', 'followers', 'postComments'],
  'message.new': ['home', 'inbox'],
  'comment.new': MESSAGE_TOPICS,
  'message.changed': MESSAGE_TOPICS,
  'poll.changed': ['threads'],
  'dm.new': ['home', 'conversations'],
  'dm.changed': ['home', 'conversations'],
  'inbox.changed': [...MESSAGE_TOPICS, 'conversations', 'notifications'],
  'rsvp.changed': SCHEDULE_TOPICS,
  'music.changed': ['music'],
  'rollcall.changed': ['events'],
  'seating.changed': ['projects', 'events'],
  'substitution.changed': ['substitutions'],
  'event.cancelled': ['substitutions', ...SCHEDULE_TOPICS],
  'schedule.changed': ['music', 'substitutions', ...SCHEDULE_TOPICS],
  'members.changed': MEMBERSHIP_TOPICS,
  'standing.changed': ['notifications', ...MEMBERSHIP_TOPICS],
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
