import type { DeviceFiles } from '../../app/services/device-files.ts';
import { browserCache } from './cache.ts';
import { choosing } from './choosing.ts';

export const browserFiles: DeviceFiles = {
  ...choosing,
  persistent: browserCache('ripieno-files'),
  temporary: browserCache(),
  save: async (href, { name }) =>
    Object.assign(document.createElement('a'), { href, download: name }).click(),
  print: async uri => (await import('../views/pdf/print.ts')).printPdf(uri),
};
