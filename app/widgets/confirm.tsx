import { createContext, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequiredContext } from '../contexts/required-context.ts';
import { DialogFrame } from './DialogFrame.tsx';

interface Question {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Each screen and dialog has its own: iOS presents a modal only from the topmost view controller. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Question & { resolve(agreed: boolean): void }>();
  const confirm = useCallback<Confirm>(
    question => new Promise(resolve => setAsked({ ...question, resolve })),
    [],
  );

  function answer(agreed: boolean): void {
    asked?.resolve(agreed);
    setAsked(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <DialogFrame
          open
          title={asked.title}
          onClose={() => answer(false)}
          actions={[
            { label: asked.cancelLabel ?? t('cancel'), onPress: () => answer(false) },
            {
              filled: true,
              label: asked.confirmLabel,
              tone: asked.danger ? 'danger' : 'accent',
              onPress: () => answer(true),
            },
          ]}
        >
          {asked.text}
        </DialogFrame>
      )}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}
