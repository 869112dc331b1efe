import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { PdfViewProps } from '../../../app/services/device-files.ts';

/** Fetches pdf.js, which is larger than the rest of the app, when a PDF is first opened. */
export function PdfView(props: PdfViewProps): ReactNode {
  const [module, setModule] = useState<{ PdfPages: ComponentType<PdfViewProps> }>();
  const fail = useLatestCallback(() => props.onFail('unavailable'));
  useEffect(() => void import('./PdfPages.tsx').then(setModule, fail), [fail]);
  return module && <module.PdfPages {...props} />;
}
