import type { ReactNode } from 'react';
import type { Action } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';
import type { IconName } from './Icon.tsx';
import { useGoBack } from './use-go-back.ts';

interface NotFoundStateProps {
  icon?: IconName;
  title: string;
  text: string;
  /** The button that leaves the screen. */
  backButton?: Pick<Action, 'label' | 'icon'>;
}

/** For a record or link that is deleted, expired or inaccessible, which a retry would not change. */
export function NotFoundState({
  icon = 'link-off',
  title,
  text,
  backButton,
}: NotFoundStateProps): ReactNode {
  const goBack = useGoBack();
  const action = backButton && { ...backButton, onPress: goBack };
  return <EmptyState icon={icon} title={title} text={text} action={action} />;
}
