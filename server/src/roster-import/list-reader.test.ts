import { spawn } from 'node:child_process';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ListReader } from './list-reader.ts';

const MOCK_WORKER = `process.on('message', bytes => {
  if (String(bytes) === 'crash') process.exit(1);
  if (String(bytes) === 'valid') process.send({ sheets: [] });
})`;

function createReader() {
  const reader = new ListReader({
    start: () =>
      spawn(process.execPath, ['-e', MOCK_WORKER], {
        stdio: ['ignore', 1, 2, 'ipc'],
        serialization: 'advanced',
      }),
  });
  return (content: string) => reader.readFile(Buffer.from(content)).catch(error => error.code);
}

it('reads the next file after one that crashes the worker', async () => {
  const results = await Promise.all(['crash', 'valid'].map(createReader()));
  expect(results).toEqual(['workbook_too_large', []]);
});

it('refuses a file after a timeout of 30 seconds', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const result = createReader()('no reply');
  await vi.advanceTimersByTimeAsync(30_000);
  expect(await result).toBe('workbook_too_large');
});
