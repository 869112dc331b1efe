import { useEffect, useMemo, useState } from 'react';
import type { ServerSelector } from '../app/services/device.ts';
import {
  findServerProblem,
  loadServerUrl,
  parseServerUrl,
  replaceServerUrl,
} from './services/server-url.ts';

interface ServerSelection {
  /** Undefined until the stored URL has been read. */
  serverUrl?: string;
  serverSelector: ServerSelector;
}

export function useServerSelection(defaultUrl: string): ServerSelection {
  const [serverUrl, setServerUrl] = useState<string>();

  useEffect(() => {
    loadServerUrl().then(
      storedUrl => setServerUrl(storedUrl ?? defaultUrl),
      () => setServerUrl(defaultUrl),
    );
  }, [defaultUrl]);

  const serverSelector = useMemo(
    (): ServerSelector => ({
      defaultUrl,
      async selectServer(address) {
        const selectedUrl = parseServerUrl(address);
        if (!selectedUrl) return 'malformed';
        if (selectedUrl === serverUrl) return null;
        const problem = await findServerProblem(selectedUrl, defaultUrl);
        if (problem) return problem;
        await replaceServerUrl(selectedUrl, defaultUrl);
        setServerUrl(selectedUrl);
        return null;
      },
    }),
    [defaultUrl, serverUrl],
  );

  return { serverUrl, serverSelector };
}
