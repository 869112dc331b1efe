// What `npm run dev` serves: the real browser services, plus the local push gateway.
import { start } from '../../web/start.tsx';
import { localPush } from './local-push.ts';

start({ push: localPush(location.origin) });
