import { startServer } from './create-app.ts';
import { realPorts } from './platform/real-ports.ts';
import { readSettings, SettingsError } from './platform/settings.ts';

try {
  const settings = readSettings(process.env);
  await startServer(settings, realPorts(settings));
  console.log(
    `Ripieno is listening on ${settings.HOST}:${settings.PORT} for ${settings.PUBLIC_URL}`,
  );
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
