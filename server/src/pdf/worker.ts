import { Worker } from 'node:worker_threads';
import { MEGABYTE } from '@ripieno/contract/files/terms';
import { TASKS, type TaskReply, type TaskRequest } from './tasks.ts';

const MEMORY_LIMIT = 1536 * MEGABYTE;

// Node's own limit leaves out buffers, which is where a small file can unpack to gigabytes. The
// watch has a thread of its own, since such a file keeps the main one busy.
new Worker(
  `const parent = process.ppid;
   setInterval(() => {
     if (process.memoryUsage.rss() > ${MEMORY_LIMIT} || process.ppid !== parent)
       process.kill(process.pid, 'SIGKILL');
   }, 100)`,
  { eval: true, execArgv: [] },
).unref();

async function perform({ name, input }: TaskRequest): Promise<TaskReply> {
  try {
    return { result: await TASKS[name](input) };
  } catch (error) {
    return { failure: /password/i.test(String(error)) ? 'pdf_locked' : 'pdf_damaged' };
  }
}

process.on('message', (request: TaskRequest) => {
  void perform(request).then(reply =>
    process.send?.({ ...reply, isSpent: process.memoryUsage.rss() > MEMORY_LIMIT * 0.6 }),
  );
});
process.on('disconnect', () => process.exit());
