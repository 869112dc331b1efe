import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { LOOPBACK, MAILBOX_URL, PORTS, SITE_URL } from './addresses.ts';
import { prepareDatabase } from './database.ts';
import { serveMailbox } from './mailbox/serve.ts';
import { openSmtpInbox } from './mailbox/smtp-inbox.ts';
import { runClient } from './run-client.ts';
import { runServer } from './run-server.ts';
import { LOGINS } from './sample/logins.ts';
import { samplePassword, signingSecret } from './secrets.ts';
import { freePort } from './support/free-port.ts';
import { exitWith, SetupError } from './support/setup-error.ts';

async function requireFreePorts(): Promise<void> {
  for (const port of Object.values(PORTS)) {
    await freePort(port).catch(() => {
      throw new SetupError(`Port ${port} is in use: set PORT to the first of five free ports.`);
    });
  }
}

function printWelcome(): void {
  const logins = Object.values(LOGINS).map(({ email, about }) => `${email.padEnd(24)}${about}`);
  console.log(`
Ripieno is running.

  App        ${SITE_URL}
  Mailbox    ${MAILBOX_URL}
  API        ${SITE_URL}/openapi.json

Sample logins, all with the password ${samplePassword()}

  ${logins.join('\n  ')}
`);
}

async function start(): Promise<void> {
  const flag = { type: 'boolean', default: false } as const;
  const { built, reset } = parseArgs({ options: { built: flag, reset: flag } }).values;

  await requireFreePorts();
  const DATABASE_URL = await prepareDatabase(reset);
  const inbox = await openSmtpInbox(PORTS.smtp);
  await serveMailbox(inbox, PORTS.mailbox);
  const FILES_DIR = resolve('.dev/files');
  mkdirSync(FILES_DIR, { recursive: true });

  const settings = {
    DATABASE_CONNECTIONS: '5',
    ...process.env,
    DATABASE_URL,
    FILES_DIR,
    HOST: LOOPBACK,
    PORT: String(PORTS.api),
    PUSH_PORT: String(PORTS.push),
    PUBLIC_URL: SITE_URL,
    SECRET: signingSecret(),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Ripieno <ripieno@example.org>',
  };
  await Promise.all([runServer(settings, built), runClient(built)]);
  printWelcome();
}

// Ending through `exit` lets its handlers stop the server too.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
// npm passes a signal on to its shell only, which ends and leaves this process behind.
const shell = process.ppid;
setInterval(() => process.ppid !== shell && process.exit(), 250);

start().catch(exitWith);
