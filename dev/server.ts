// The server as `npm run dev` runs it: the real ports, plus a push sender and the sample data.
import { startServer } from '../server/src/create-app.ts';
import { realPorts } from '../server/src/platform/real-ports.ts';
import { readSettings } from '../server/src/platform/settings.ts';
import { localPushSender } from './local-push-sender.ts';
import { seedSample } from './sample/seed.ts';
import { samplePassword } from './secrets.ts';

// So that it never outlives the command that started it.
process.once('disconnect', () => process.kill(process.pid));

const settings = readSettings(process.env);
const push = localPushSender(settings.HOST, Number(process.env.PUSH_PORT));
const app = await startServer(settings, { ...realPorts(settings), push });
await seedSample(app, samplePassword());
process.send?.('ready');
