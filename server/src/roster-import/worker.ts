// The child process of ListReader. It parses one file, and its parent then kills it.
import { Refusal } from '../platform/refusal.ts';
import type { WorkerReply } from './list-reader.ts';
import { openFile } from './open-list.ts';

async function parseFile(bytes: Buffer): Promise<WorkerReply> {
  try {
    return { sheets: await openFile(bytes) };
  } catch (error) {
    const { code, values } = error instanceof Refusal ? error : new Refusal('list_unreadable');
    return { code, values };
  }
}

process.on('message', async (bytes: Buffer) => process.send?.(await parseFile(bytes)));
