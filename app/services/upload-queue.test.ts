import { UploadQueue } from './upload-queue.ts';

const settled = () => new Promise(resolve => setImmediate(resolve));

function queueOf(count: number) {
  const calls = [];
  const queue = new UploadQueue(
    ({ name }, transfer) =>
      new Promise((resolve, reject) => calls.push({ name, resolve, reject, ...transfer })),
  );
  queue.add(Array.from({ length: count }, (_, index) => ({ name: `${index}.pdf` })));
  return { queue, calls, states: () => queue.snapshot().map(({ state }) => state) };
}

test('200 files go three at a time, each once and in order', async () => {
  const { queue, calls, states } = queueOf(200);
  for (let index = 0; index < 200; index++) {
    expect(calls).toHaveLength(Math.min(200, index + 3));
    calls[index].resolve({ name: calls[index].name });
    await settled();
  }
  expect(new Set(states())).toEqual(new Set(['done']));
  expect(queue.snapshot().every(({ file, local }) => file.name === local.name)).toBe(true);
});

test('a failure holds up no other file, and a retry starts from nothing', async () => {
  const { queue, calls, states } = queueOf(4);
  calls[0].onProgress(0.5);
  expect(queue.snapshot()[0].progress).toBe(0.5);
  calls[0].reject(new Error('No connection'));
  calls[1].resolve({});
  await settled();
  expect(states()).toEqual(['failed', 'done', 'sending', 'sending']);

  const [{ id }] = queue.snapshot();
  queue.retry(id);
  queue.retry(id);
  expect(queue.snapshot()[0]).toMatchObject({ state: 'sending', progress: 0, error: undefined });
  expect(calls).toHaveLength(5);
});

test('cancelling aborts what is on its way, and never sends what was waiting', async () => {
  const { queue, calls } = queueOf(5);
  queue.clear();
  expect(calls.map(({ signal }) => signal.aborted)).toEqual([true, true, true]);
  calls.forEach(({ reject }) => reject(new Error('Cancelled')));
  await settled();
  expect([calls.length, queue.snapshot()]).toEqual([3, []]);
});
