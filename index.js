import { phoneDevice } from './phone/device.ts';
import { registerApp } from './phone/register-app.tsx';

registerApp(phoneDevice);
