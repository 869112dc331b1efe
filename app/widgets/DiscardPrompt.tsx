import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type View } from 'react-native';
import { styled } from 'styled-components/native';
import { Padded, Strong } from '../theme/primitives.ts';
import { DialogActions } from './DialogActions.tsx';

interface DiscardPromptProps {
  onKeep(): void;
  onDiscard(): void;
}

const Frame = styled(Padded)`
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.muted};
  background-color: ${({ theme }) => theme.ground};
`;

/** The question at the bottom of a dialog that is closed with unsaved edits. */
export function DiscardPrompt({ onKeep, onDiscard }: DiscardPromptProps): ReactNode {
  const { t } = useTranslation();
  const keepButton = useRef<View>(null);

  useEffect(() => {
    Keyboard.dismiss();
    keepButton.current?.focus();
  }, []);

  return (
    <Frame role="alert">
      <Strong>{t('unsaved.title')}</Strong>
      <DialogActions
        actions={[
          { ref: keepButton, label: t('unsaved.keep'), onPress: onKeep },
          { filled: true, label: t('unsaved.discard'), tone: 'danger', onPress: onDiscard },
        ]}
      />
    </Frame>
  );
}
