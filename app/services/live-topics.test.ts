import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createLiveRefetcher } from './live-topics.ts';

const answered = { type: 'rsvp.changed', ensembleId: 'band', eventId: 'rehearsal' };

function watch(client, topic) {
  const queryFn = jest.fn(async () => 'fresh');
  const options = { queryKey: [topic, 'band'], queryFn, initialData: 'old', staleTime: Infinity };
  new QueryObserver(client, options).subscribe(() => {});
  return queryFn;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('seventy answers at once cause two refetches, and only of what they touch', async () => {
  const client = new QueryClient();
  const [events, members] = [watch(client, 'events'), watch(client, 'members')];
  const refetcher = createLiveRefetcher(client);
  for (let player = 0; player < 70; player++) refetcher.notice(answered);
  await jest.advanceTimersByTimeAsync(2000);
  expect(events).toHaveBeenCalledTimes(2);
  expect(members).not.toHaveBeenCalled();
});
