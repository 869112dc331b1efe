const config = { configFile: 'dev/client/vite.config.mts' };

/** Serves the web client with hot reloading, or from one build. */
export async function runClient(built: boolean): Promise<void> {
  const vite = await import('vite');
  if (built) {
    await vite.build(config);
    await vite.preview(config);
  } else {
    await (await vite.createServer(config)).listen();
  }
}
