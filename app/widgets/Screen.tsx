import { useNavigation } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { Ground, Grow, Padded } from '../theme/primitives.ts';
import { Button, type ButtonProps } from './Button.tsx';
import { InDetailPane, Surroundings } from './pane.ts';
import { RefreshScrollView } from './RefreshScrollView.tsx';
import { IsScreenCentered } from './ScreenColumn.tsx';
import { ScreenFooter } from './ScreenFooter.tsx';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader.tsx';
import { SetSubmitAction } from './submit-action.ts';
import type { Refresh } from './use-pull-to-refresh.ts';

interface ScreenFrameProps extends ScreenHeaderProps {
  /** `scroll` for full-width rows, `form` for a padded column, `fill` for what scrolls itself. */
  layout?: 'scroll' | 'form' | 'fill';
  /** Keeps the header, content and footer in one readable column. A form is by default. */
  centered?: boolean;
  /** Stays at the bottom, above the keyboard. A form's `FooterSubmitButton` renders below it. */
  footer?: ReactNode;
  onRefresh?: Refresh;
  children?: ReactNode;
}

const AboveKeyboard = styled.KeyboardAvoidingView`
  flex: 1;
`;

export function Screen({
  layout = 'scroll',
  centered = layout === 'form',
  footer,
  onRefresh,
  children,
  ...header
}: ScreenFrameProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const inDetailPane = useContext(InDetailPane);
  const { aboveTabBar } = useContext(Surroundings);
  const [submitAction, setSubmitAction] = useState<ButtonProps>();

  useEffect(() => {
    // A transition, because new options render the navigator again and would delay the first frame.
    if (!inDetailPane) startTransition(() => navigation.setOptions({ title: header.title }));
  }, [navigation, inDetailPane, header.title]);

  return (
    <IsScreenCentered value={centered}>
      <Ground style={{ paddingBottom: aboveTabBar ? 0 : insets.bottom }}>
        <AboveKeyboard behavior="padding">
          <ScreenHeader {...header} />
          <SetSubmitAction value={setSubmitAction}>
            {layout === 'fill' ? (
              <Grow>{children}</Grow>
            ) : (
              <RefreshScrollView onRefresh={onRefresh}>
                {layout === 'form' ? <Padded $gap={16}>{children}</Padded> : children}
              </RefreshScrollView>
            )}
          </SetSubmitAction>
          {!!(footer || submitAction) && (
            <ScreenFooter>
              {footer}
              {submitAction && <Button {...submitAction} />}
            </ScreenFooter>
          )}
        </AboveKeyboard>
      </Ground>
    </IsScreenCentered>
  );
}
