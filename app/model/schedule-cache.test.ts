import { QueryClient } from '@tanstack/react-query';
import { scheduleKeys } from './query-keys.ts';
import { storeAttendeeAnswer } from './schedule-cache.ts';

const queryKey = scheduleKeys.attendance('rehearsal');
const CHANGE = { eventId: 'rehearsal', userId: 'ben', answer: 'late' };
const BEFORE = {
  counts: { yes: 1, late: 0, no: 0, pending: 1 },
  attendees: [
    { userId: 'ada', answer: 'yes' },
    { userId: 'ben', answer: 'pending' },
  ],
};
const EXPECTED = {
  counts: { yes: 1, late: 1, no: 0, pending: 0 },
  attendees: [
    { userId: 'ada', answer: 'yes' },
    { userId: 'ben', answer: 'late' },
  ],
};

function createClient() {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  client.setQueryData(queryKey, BEFORE);
  return client;
}

test('a live answer updates its attendee and the counts', () => {
  const client = createClient();
  storeAttendeeAnswer(client, CHANGE);
  expect(client.getQueryData(queryKey)).toEqual(EXPECTED);
});

test('a live answer of an unlisted user changes nothing', () => {
  const client = createClient();
  storeAttendeeAnswer(client, { ...CHANGE, userId: 'cleo' });
  expect(client.getQueryData(queryKey)).toEqual(BEFORE);
});

test('a request that started before a live answer does not overwrite it', async () => {
  const client = createClient();
  const staleRequest = client.prefetchQuery({ queryKey, queryFn: async () => BEFORE });
  storeAttendeeAnswer(client, CHANGE);
  await staleRequest;
  expect(client.getQueryData(queryKey)).toEqual(EXPECTED);
});
