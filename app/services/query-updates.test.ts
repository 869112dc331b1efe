import { QueryClient } from '@tanstack/react-query';
import { storeWriteResult } from './query-updates.ts';

const queryKey = ['threads', 'poll'];

function createClient() {
  const pendingReplies = [];
  const queryFn = () => new Promise(resolve => pendingReplies.push(resolve));
  const client = new QueryClient({ defaultOptions: { queries: { queryFn, gcTime: Infinity } } });
  client.setQueryData(queryKey, { votes: 0 });
  return { client, pendingReplies };
}

test('a fetch that began before the write does not overwrite its result', async () => {
  const { client, pendingReplies } = createClient();
  void client.prefetchQuery({ queryKey });

  storeWriteResult(client, queryKey, { votes: 1 });
  pendingReplies[0]({ votes: 0 });
  await new Promise(setImmediate);

  expect(client.getQueryData(queryKey)).toEqual({ votes: 1 });
});

test('an idle query is not fetched again', () => {
  const { client, pendingReplies } = createClient();
  storeWriteResult(client, queryKey, { votes: 1 });
  expect(pendingReplies).toEqual([]);
});
