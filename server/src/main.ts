import { startServer } from './create-app.ts';
import { logError } from './platform/logging.ts';
import { realPorts } from './platform/real-ports.ts';
import { readSettings, SettingsError } from './platform/settings.ts';

// Node's default handler prints every property of the error, such as a rejected row.
process.on('uncaughtException', error => {
  logError('Process', 'Uncaught exception', error);
  process.exit(1);
});

try {
  const settings = readSettings(process.env);
  if (settings.PUBLIC_URL.startsWith('https:') && settings.TRUSTED_PROXIES.length === 0)
    console.warn(
      "TRUSTED_PROXIES is not set: all clients share the rate limits of the proxy's IP address.",
    );
  await startServer(settings, realPorts(settings));
  console.log(
    `Ripieno is listening on ${settings.HOST}:${settings.PORT} for ${settings.PUBLIC_URL}`,
  );
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
