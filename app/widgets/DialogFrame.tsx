import { createContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { GUTTER } from '../theme/measures.ts';
import { Grow, Inline, RowTitle, Stack, Strong } from '../theme/primitives.ts';
import { Button } from './Button.tsx';
import { Overlay, Sheet } from './Overlay.tsx';
import { Prose } from './Prose.tsx';
import { ToastsOnTop } from './Toasts.tsx';

export interface DialogProps {
  open: boolean;
  title: string;
  onClose(): void;
  /** Buttons, the main one last. */
  actions?: ReactNode;
  /** For content that scrolls itself: a fixed height and no padding. */
  fill?: boolean;
  children?: ReactNode;
}

/** Lets a form report its unsaved state to the enclosing dialog. */
export const ReportUnsaved = createContext<((unsaved: boolean) => void) | null>(null);

// In a browser `box-none` works only from a style sheet.
const { centred } = StyleSheet.create({
  centred: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
});

const Card = styled(Sheet)<{ $fill?: boolean }>`
  flex-shrink: 1;
  width: 100%;
  max-width: 480px;
  ${({ $fill }) => $fill && 'height: 620px;'}
`;

const Heading = styled(Inline)`
  padding: 4px 4px 4px ${GUTTER}px;
`;

const Content = styled(Stack)`
  padding: 4px ${GUTTER}px ${GUTTER}px;
`;

const Actions = styled(Inline)`
  justify-content: flex-end;
  padding: 0px ${GUTTER}px ${GUTTER}px;
`;

/** The layout of a dialog. Screens use `Dialog`. */
export function DialogFrame({
  open,
  title,
  onClose,
  actions,
  fill,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [unsaved, setUnsaved] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  if (isConfirmingClose && !(open && unsaved)) setIsConfirmingClose(false);
  const requestClose = (): void => (unsaved ? setIsConfirmingClose(true) : onClose());

  return (
    <Overlay open={open} label={title} onClose={requestClose}>
      <KeyboardAvoidingView behavior="padding" style={centred}>
        <Card
          $fill={fill}
          style={{ marginTop: insets.top + GUTTER, marginBottom: insets.bottom + GUTTER }}
        >
          <Heading $spread>
            <RowTitle role="heading" aria-level={2}>
              {title}
            </RowTitle>
            <Button bare iconOnly icon="close" label={t('close')} onPress={requestClose} />
          </Heading>
          <ReportUnsaved value={setUnsaved}>
            {fill ? (
              <Grow>{children}</Grow>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled">
                <Content $gap={16}>
                  <Prose>{children}</Prose>
                </Content>
              </ScrollView>
            )}
          </ReportUnsaved>
          {isConfirmingClose && (
            <Actions $wrap role="alert">
              <Strong>{t('unsaved.title')}</Strong>
              <Inline>
                <Button label={t('unsaved.keep')} onPress={() => setIsConfirmingClose(false)} />
                <Button label={t('unsaved.discard')} tone="danger" onPress={onClose} />
              </Inline>
            </Actions>
          )}
          {!isConfirmingClose && !!actions && <Actions $wrap>{actions}</Actions>}
        </Card>
      </KeyboardAvoidingView>
      <ToastsOnTop />
    </Overlay>
  );
}
