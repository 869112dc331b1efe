// What debug builds load from Metro: the real phone services, plus the local push gateway.
import { phoneDevice } from '../../phone/device.ts';
import { registerApp } from '../../phone/register-app.tsx';
import { localPush } from './local-push.ts';

registerApp(serverUrl => ({ ...phoneDevice(serverUrl), push: localPush(serverUrl) }));
