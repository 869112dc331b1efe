import { spawn } from 'node:child_process';
import { expect, it, onTestFinished, vi } from 'vitest';
import { PdfProcess } from './pdf-process.ts';

const STAND_IN = `process.on('message', ({ input }) => {
  if (input === 'endless') for (;;);
  if (input === 'fatal') process.kill(process.pid, 'SIGKILL');
  process.send({ result: process.pid, isSpent: input === 'large' });
})`;

function start() {
  const pdfs = new PdfProcess({
    start: () => spawn(process.execPath, ['-e', STAND_IN], { stdio: ['ignore', 1, 2, 'ipc'] }),
  });
  onTestFinished(() => {
    pdfs.onApplicationShutdown();
    vi.useRealTimers();
  });
  return (file: string) => pdfs.run('countPages', file).catch(error => error.code);
}

it('gives up on a file after 30 seconds, and goes on with the next', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const replies = Promise.all(['endless', 'plain'].map(start()));
  await vi.advanceTimersByTimeAsync(30_000);
  expect(await replies).toEqual(['pdf_too_heavy', expect.any(Number)]);
});

it('starts a new process after one that died or grew large', async () => {
  const replies = await Promise.all(['fatal', 'plain', 'large', 'plain'].map(start()));
  expect(replies).toEqual(['pdf_too_heavy', expect.any(Number), replies[1], expect.any(Number)]);
  expect(replies[3]).not.toBe(replies[1]);
});
