import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { build, type BuildOptions, watch } from 'rolldown';
import serverConfig from '../server/rolldown.config.ts';
import { SetupError } from './support/setup-error.ts';

function createBuildOptions(outputDirectory: string): BuildOptions {
  return {
    ...serverConfig,
    input: { ...(serverConfig.input as Record<string, string>), main: 'dev/server.ts' },
    // The release plugins reject development sources.
    plugins: [],
    output: { ...serverConfig.output, dir: outputDirectory },
  };
}

/**
 * Runs dev/server.ts until this process ends, or until the function that it resolves to is called.
 * Unless `built`, a change to its source restarts it. Each build empties `outputDirectory`, which
 * must be inside the server's workspace, where the bundle's external packages resolve.
 */
export function runServer(
  env: NodeJS.ProcessEnv,
  built: boolean,
  outputDirectory = 'server/build/dev',
): Promise<() => Promise<void>> {
  const bundle = createBuildOptions(outputDirectory);
  let child: ChildProcess | undefined;
  let ended: Promise<unknown> = Promise.resolve();
  process.on('exit', () => child?.kill());

  async function stopServer(): Promise<void> {
    child?.kill();
    await ended;
  }

  return new Promise((ready, failed) => {
    async function restart(): Promise<void> {
      await stopServer();
      const started = fork(`${outputDirectory}/main.js`, {
        env,
        execArgv: ['--enable-source-maps'],
      });
      child = started.once('message', () => ready(stopServer));
      ended = once(started, 'exit').then(() => {
        if (!started.killed) failed(new SetupError('The server could not start.'));
      });
    }

    if (built) return void build(bundle).then(restart, failed);

    let restarts = Promise.resolve();
    watch(bundle).on('event', event => {
      if (event.code === 'ERROR') console.error(event.error.message);
      if (event.code !== 'BUNDLE_END') return;
      if (child) console.log('The server changed and is restarting.');
      restarts = restarts.then(restart);
      return event.result.close();
    });
  });
}
