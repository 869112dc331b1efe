import { SIGNED_IN, type Expectations } from '../world.ts';

export default {
  'POST /me/offline-snapshot': { allowed: SIGNED_IN, call: () => ({ body: { fileKeys: [] } }) },
} satisfies Expectations;
