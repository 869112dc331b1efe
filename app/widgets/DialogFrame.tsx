import { createContext, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { GUTTER } from '../theme/measures.ts';
import { Grow, Hairline, Inline, RowTitle, Stack, Strong } from '../theme/primitives.ts';
import { Button, type ButtonProps } from './Button.tsx';
import { DialogActions } from './DialogActions.tsx';
import { DiscardPrompt } from './DiscardPrompt.tsx';
import { Overlay, Sheet } from './Overlay.tsx';
import { Prose } from './Prose.tsx';
import { SetSubmitAction } from './submit-action.ts';
import { ToastsOnTop } from './Toasts.tsx';

export interface DialogProps {
  open: boolean;
  title: string;
  onClose(): void;
  /** Buttons, the main one last. */
  actions?: readonly ButtonProps[];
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

const TitleBox = styled(Grow)`
  padding: 10px 0px 4px;
`;

const Content = styled(Stack)`
  padding: 4px ${GUTTER}px ${GUTTER}px;
`;

const Footer = styled.View`
  padding: 12px ${GUTTER}px ${GUTTER}px;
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
  const { hasLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const closeButton = useRef<View>(null);
  const [submitAction, setSubmitAction] = useState<ButtonProps>();
  const [unsaved, setUnsaved] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  if (isConfirmingClose && !(open && unsaved)) setIsConfirmingClose(false);

  function keepEditing(): void {
    closeButton.current?.focus();
    setIsConfirmingClose(false);
  }

  function requestClose(): void {
    if (isConfirmingClose) keepEditing();
    else if (unsaved) setIsConfirmingClose(true);
    else onClose();
  }

  const Title = hasLargeText ? Strong : RowTitle;
  const heading = (
    <Heading $top $gap={4}>
      <TitleBox>
        <Title role="heading" aria-level={2}>
          {title}
        </Title>
      </TitleBox>
      <Button
        ref={closeButton}
        bare
        iconOnly
        icon="close"
        label={t('close')}
        onPress={requestClose}
      />
    </Heading>
  );
  const footerActions = submitAction ? [submitAction] : actions;
  const footer = footerActions && !isConfirmingClose && (
    <>
      {submitAction && <Hairline />}
      <Footer>
        <DialogActions actions={footerActions} />
      </Footer>
    </>
  );
  // With large text, a fixed heading and footer would leave no room for the content.
  const scrollsAsWhole = hasLargeText && !fill;

  return (
    <Overlay open={open} label={title} onClose={requestClose}>
      <KeyboardAvoidingView behavior="padding" style={centred}>
        <Card
          $fill={fill}
          style={{ marginTop: insets.top + GUTTER, marginBottom: insets.bottom + GUTTER }}
        >
          {!scrollsAsWhole && heading}
          <ReportUnsaved value={setUnsaved}>
            <SetSubmitAction value={setSubmitAction}>
              {fill ? (
                <Grow>{children}</Grow>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled">
                  {scrollsAsWhole && heading}
                  {!!children && (
                    <Content $gap={16}>
                      <Prose>{children}</Prose>
                    </Content>
                  )}
                  {scrollsAsWhole && footer}
                </ScrollView>
              )}
            </SetSubmitAction>
          </ReportUnsaved>
          {!scrollsAsWhole && footer}
          {isConfirmingClose && <DiscardPrompt onKeep={keepEditing} onDiscard={onClose} />}
        </Card>
      </KeyboardAvoidingView>
      <ToastsOnTop />
    </Overlay>
  );
}
