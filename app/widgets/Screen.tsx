import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { FORM_WIDTH, GUTTER } from '../theme/measures.ts';
import { Ground, Grow, Hairline, Padded } from '../theme/primitives.ts';
import { InDetailPane, Surroundings } from './pane.ts';
import { RefreshScrollView } from './RefreshScrollView.tsx';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader.tsx';
import type { Refresh } from './use-pull-to-refresh.ts';

interface ScreenFrameProps extends ScreenHeaderProps {
  /** `scroll` for full-width rows, `form` for a padded column, `fill` for what scrolls itself. */
  layout?: 'scroll' | 'form' | 'fill';
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: Refresh;
  children?: ReactNode;
}

const AboveKeyboard = styled.KeyboardAvoidingView`
  flex: 1;
`;

const ReadableColumn = styled(Padded)`
  align-self: center;
  width: 100%;
  max-width: ${FORM_WIDTH + 2 * GUTTER}px;
`;

export function Screen({
  layout = 'scroll',
  footer,
  onRefresh,
  children,
  ...header
}: ScreenFrameProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const inDetailPane = useContext(InDetailPane);
  const { aboveTabBar } = useContext(Surroundings);
  const Footer = layout === 'form' ? ReadableColumn : Padded;

  useEffect(() => {
    if (!inDetailPane) navigation.setOptions({ title: header.title });
  }, [navigation, inDetailPane, header.title]);

  return (
    <Ground style={{ paddingBottom: aboveTabBar ? 0 : insets.bottom }}>
      <AboveKeyboard behavior="padding">
        <ScreenHeader {...header} />
        {layout === 'fill' ? (
          <Grow>{children}</Grow>
        ) : (
          <RefreshScrollView onRefresh={onRefresh}>
            {layout === 'form' ? <ReadableColumn $gap={16}>{children}</ReadableColumn> : children}
          </RefreshScrollView>
        )}
        {!!footer && (
          <>
            <Hairline />
            <Footer>{footer}</Footer>
          </>
        )}
      </AboveKeyboard>
    </Ground>
  );
}
