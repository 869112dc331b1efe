import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Hairline, Padded } from '../theme/primitives.ts';
import { Surroundings } from './pane.ts';
import { ScreenColumn } from './ScreenColumn.tsx';
import { SetFooterLayout } from './Toasts.tsx';

/** The bottom bar of a `Screen`. Toasts appear above it. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const { aboveTabBar } = useContext(Surroundings);
  const setFooterLayout = useContext(SetFooterLayout);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    setFooterLayout?.({ height, aboveTabBar });
    return () => setFooterLayout?.(undefined);
  }, [aboveTabBar, height, isFocused, setFooterLayout]);

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Hairline />
      <ScreenColumn>
        <Padded>{children}</Padded>
      </ScreenColumn>
    </View>
  );
}
