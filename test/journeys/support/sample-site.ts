import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { claimDatabase } from '../../../dev/database.ts';
import { openSmtpInbox } from '../../../dev/mailbox/smtp-inbox.ts';
import { runServer } from '../../../dev/run-server.ts';
import { freePort } from '../../../dev/support/free-port.ts';
import { createThrowawayDatabase } from '../../server/throwaway-database.ts';

/** Serves the production web build with the sample band, in a database of its own. */
export async function startSampleSite() {
  const database = await createThrowawayDatabase();
  const inbox = await openSmtpInbox();
  const filesDirectory = await mkdtemp(join(tmpdir(), 'ripieno-files-'));
  const releaseResources = () =>
    Promise.all([inbox.close(), database.drop(), rm(filesDirectory, { recursive: true })]);

  try {
    await claimDatabase(database.name);
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const settings = {
      ...process.env,
      DATABASE_CONNECTIONS: '5',
      DATABASE_URL: database.url,
      FILES_DIR: filesDirectory,
      HOST: '127.0.0.1',
      MAIL_FROM: 'Ripieno <ripieno@example.org>',
      PORT: String(port),
      PUBLIC_URL: url,
      PUSH_PORT: String(await freePort()),
      SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: inbox.url,
    };
    // One for each worker, since a build empties the directory that another server is loading from.
    const outputDirectory = `server/build/test-${process.env.TEST_PARALLEL_INDEX}`;
    const stopServer = await runServer(settings, true, outputDirectory);
    return { url, database: database.name, stop: () => stopServer().then(releaseResources) };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
