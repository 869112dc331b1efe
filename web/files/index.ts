import type { DeviceFiles } from '../../app/services/device-files.ts';
import { browserCache } from './cache.ts';
import { choosing } from './choosing.ts';

let printFrame: HTMLIFrameElement | undefined;

async function print(uri: string): Promise<void> {
  // Nothing tells when the dialog has closed, so each frame stays until the next.
  printFrame?.remove();
  const frame = (printFrame = document.createElement('iframe'));
  frame.style.cssText = 'position: fixed; width: 1px; height: 1px; visibility: hidden';
  frame.src = uri;
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const browserFiles: DeviceFiles = {
  ...choosing,
  kept: browserCache('ripieno-files'),
  passing: browserCache(),
  save: async (href, { name }) =>
    Object.assign(document.createElement('a'), { href, download: name }).click(),
  print: navigator.pdfViewerEnabled ? print : undefined,
};
