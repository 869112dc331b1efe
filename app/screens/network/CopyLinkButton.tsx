import { APP_BASE } from '@ripieno/contract/screen-paths';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device.tsx';
import { Button, type Action } from '../../widgets/Button.tsx';
import { useCopyText } from '../../widgets/use-copy-text.ts';

/** `path` is a `screenPath`. */
export function useCopyLinkAction(path: string): Action {
  const { t } = useTranslation('social');
  const url = useDevice().serverUrl + APP_BASE + path;
  const copyText = useCopyText(t('link.copied'));
  return { icon: 'link-variant', label: t('link.copy'), onPress: () => copyText(url) };
}

export function CopyLinkButton({ path }: { path: string }): ReactNode {
  return <Button iconOnly {...useCopyLinkAction(path)} />;
}
