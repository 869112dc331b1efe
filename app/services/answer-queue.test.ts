import AsyncStorage from '@react-native-async-storage/async-storage';
import { AnswerQueue } from './answer-queue.ts';
import { Refusal, Unreachable } from './failures.ts';

const event = { id: 'tutti', projectId: 'spring' };
const RETRY_INTERVAL = 15_000;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const acceptAnswer = async (_path, body) => ({ note: '', ...body });
const createFailingPost = () => jest.fn().mockRejectedValue(new Unreachable('offline'));
const listStatuses = queue => queue.getEntries().map(({ status }) => status);
const listBodies = post => post.mock.calls.map(([, body]) => body);

let stopFunctions = [];

async function startQueue(post, userId = 'oboist') {
  const queue = new AnswerQueue({
    userId,
    api: { post },
    onResponse() {},
    onImmediateRefusal() {},
  });
  stopFunctions.push(queue.start());
  await flushPromises();
  return queue;
}

async function addAnswer(queue, input) {
  queue.addAnswer({ event, ...input });
  await flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => {
  stopFunctions.forEach(stop => stop());
  stopFunctions = [];
  jest.useRealTimers();
});

test('a retry carries the time of the tap', async () => {
  const post = createFailingPost();
  const answeredAt = new Date().toISOString();
  await addAnswer(await startQueue(post), { answer: 'yes' });
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL);
  expect(listBodies(post).map(body => body.answeredAt)).toEqual([answeredAt, answeredAt]);
});

test('several offline answers to one event are sent as one, with the earlier note', async () => {
  const queue = await startQueue(createFailingPost());
  await addAnswer(queue, { answer: 'late', note: 'Train' });
  await addAnswer(queue, { answer: 'no' });

  const post = jest.fn(acceptAnswer);
  await startQueue(post);
  expect(listBodies(post)).toMatchObject([{ answer: 'no', note: 'Train' }]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('of two taps before the request starts, only the second is sent', async () => {
  const post = jest.fn(acceptAnswer);
  const queue = await startQueue(post);
  queue.addAnswer({ event, answer: 'yes' });
  await addAnswer(queue, { answer: 'no' });
  expect(listBodies(post).map(({ answer }) => answer)).toEqual(['no']);
});

test('a tap during a request is sent after its response', async () => {
  let resolveRequest;
  const post = jest.fn(acceptAnswer);
  post.mockReturnValueOnce(new Promise(resolve => (resolveRequest = resolve)));
  const queue = await startQueue(post);
  await addAnswer(queue, { answer: 'yes' });
  await addAnswer(queue, { answer: 'no' });
  expect(post).toHaveBeenCalledTimes(1);

  resolveRequest({ answer: 'yes', note: '' });
  await flushPromises();
  expect(listBodies(post).map(({ answer }) => answer)).toEqual(['yes', 'no']);
});

test('a request without a response shows as waiting after three seconds', async () => {
  const queue = await startQueue(() => new Promise(() => {}));
  await addAnswer(queue, { answer: 'yes' });
  expect(listStatuses(queue)).toEqual(['sending']);
  await jest.advanceTimersByTimeAsync(3000);
  expect(listStatuses(queue)).toEqual(['waiting']);
});

test("an online tap is applied although the device's clock runs behind", async () => {
  const post = jest.fn(acceptAnswer).mockResolvedValueOnce({ answer: 'no', note: '' });
  const queue = await startQueue(post);
  await addAnswer(queue, { answer: 'yes' });
  expect(listBodies(post)[1]).toEqual({ answer: 'yes' });
  expect(listStatuses(queue)).toEqual([]);
});

test('a rate-limited answer stays queued', async () => {
  const refusal = new Refusal({ code: 'too_many_requests', message: 'Wait' });
  const queue = await startQueue(jest.fn().mockRejectedValue(refusal));
  await addAnswer(queue, { answer: 'yes' });
  expect(listStatuses(queue)).toEqual(['waiting']);
});

test('a rejection is restored after a restart and is not sent again', async () => {
  const post = createFailingPost();
  await addAnswer(await startQueue(post), { answer: 'yes' });
  post.mockRejectedValue(new Refusal({ code: 'event_started', message: 'It has begun.' }));
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL);

  const restarted = await startQueue(post.mockClear());
  expect(restarted.getEntries()).toMatchObject([{ refusalMessage: 'It has begun.' }]);
  expect(post).not.toHaveBeenCalled();
});

test("one user's answers are neither shown to nor sent by the next user", async () => {
  await addAnswer(await startQueue(createFailingPost()), { answer: 'yes' });
  const post = jest.fn(acceptAnswer);
  const queue = await startQueue(post, 'tubist');
  expect(queue.getEntries()).toEqual([]);
  expect(post).not.toHaveBeenCalled();
});
