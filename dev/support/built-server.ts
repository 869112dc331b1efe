import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './free-port.ts';
import { SetupError } from './setup-error.ts';

const ENTRY = 'server/dist/main.js';

// Shared by all that one run starts, so that each accepts the others' tokens.
const SECRET = randomBytes(32).toString('hex');

export interface BuiltServer {
  url: string;
  pid: number;
  filesFolder: string;
  /** All of stdout and stderr so far. */
  getLog(): string;
  /** Sends SIGKILL. */
  stop(): Promise<void>;
  /** Sends SIGTERM, and resolves to the exit code. */
  shutDown(): Promise<number | null>;
}

/** Runs the production build on a free loopback port, with a temporary folder for its files. */
export async function startBuiltServer(
  settings: { DATABASE_URL: string; SMTP_URL: string } & Record<string, string>,
  { printsLog = true } = {},
): Promise<BuiltServer> {
  if (!existsSync(ENTRY)) throw new SetupError('There is no build yet: run `npm run build`.');
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const files = await mkdtemp(join(tmpdir(), 'ripieno-files-'));
  const child = spawn(process.execPath, ['--enable-source-maps', ENTRY], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      // As in the `serve` script.
      NODE_OPTIONS: '--max-old-space-size=1024 --max-semi-space-size=8',
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      SECRET,
      MAIL_FROM: 'Ripieno <ripieno@example.org>',
      FILES_DIR: files,
      ...settings,
    },
  });
  const kill = (): boolean => child.kill('SIGKILL');
  process.on('exit', kill);
  const ended = once(child, 'exit').then(() => {
    process.off('exit', kill);
    return rm(files, { recursive: true, force: true });
  });

  let log = '';
  const appendLog = (output: Buffer): void => {
    log += output.toString();
    if (printsLog) process.stderr.write(output);
  };
  child.stderr.on('data', appendLog);

  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (output: Buffer) => {
      if (output.includes('is listening')) resolve();
      else appendLog(output);
    });
    void ended.then(() => reject(new Error(`The server exited before it was listening.\n${log}`)));
  });

  return {
    url,
    pid: child.pid!,
    filesFolder: settings.FILES_DIR ?? files,
    getLog: () => log,
    async shutDown() {
      child.kill('SIGTERM');
      await ended;
      return child.exitCode;
    },
    stop() {
      kill();
      return ended;
    },
  };
}
