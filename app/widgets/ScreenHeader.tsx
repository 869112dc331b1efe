import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { GUTTER, MAX_BAR_FONT_SCALE, TOUCH_TARGET } from '../theme/measures.ts';
import { Detail, Inline, LongTitle, TextColumn, Title } from '../theme/primitives.ts';
import { useFontScale } from '../theme/use-font-scale.ts';
import { Button } from './Button.tsx';
import { InDetailPane, Surroundings } from './pane.ts';
import { ScreenColumn } from './ScreenColumn.tsx';
import { useGoBack } from './use-go-back.ts';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Drawn in place of the title, which then only names the browser tab. */
  heading?: ReactNode;
  /** Tabs and the detail half of a `Split` never have the arrow. */
  back?: boolean;
  actions?: ReactNode;
  /** More of the panel below the title, such as `Tabs`. It spans the full width. */
  header?: ReactNode;
}

const Panel = styled.View<{ $top: number }>`
  padding-top: ${({ $top }) => $top}px;
  background-color: ${({ theme }) => theme.panel};
`;

const TitleBar = styled(Inline)<{ $arrow: boolean }>`
  min-height: 72px;
  padding: 8px ${GUTTER}px 8px ${({ $arrow }) => ($arrow ? 4 : GUTTER)}px;
`;

/** Starts at the title's left edge, and runs on below the actions. */
const WideSubtitle = styled(Detail)<{ $arrow: boolean }>`
  margin-top: -8px;
  padding: 0px ${GUTTER}px 6px ${({ $arrow }) => ($arrow ? TOUCH_TARGET + 8 : GUTTER)}px;
`;

/** Heights between those of one line and two, at the default text size. */
const TITLE_WRAP_THRESHOLD = 54;
const SUBTITLE_WRAP_THRESHOLD = 30;

export function ScreenHeader({
  title,
  subtitle,
  heading,
  back = true,
  actions,
  header,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const inDetailPane = useContext(InDetailPane);
  const { topLevel } = useContext(Surroundings);
  const arrow = back && !inDetailPane && !topLevel;
  // A title that wraps is set smaller, and a subtitle that wraps moves below the actions.
  const [movedSubtitle, setMovedSubtitle] = useState<string>();
  const [shrunkTitle, setShrunkTitle] = useState<string>();
  const subtitleBeside = !!subtitle && subtitle !== movedSubtitle;
  const Heading = title === shrunkTitle ? LongTitle : Title;

  function shrinkWrappedTitle({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const titleScale = Math.min(fontScale, MAX_BAR_FONT_SCALE);
    if (layout.height > TITLE_WRAP_THRESHOLD * titleScale) setShrunkTitle(title);
  }

  function moveWrappedSubtitle({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (actions && layout.height > SUBTITLE_WRAP_THRESHOLD * fontScale) setMovedSubtitle(subtitle);
  }

  return (
    <Panel $top={insets.top}>
      <ScreenColumn>
        <TitleBar $gap={4} $arrow={arrow}>
          {arrow && <Button bare iconOnly icon="arrow-left" label={t('back')} onPress={goBack} />}
          <TextColumn>
            {heading ?? (
              <Heading
                role="heading"
                aria-level={inDetailPane ? 2 : 1}
                numberOfLines={2}
                onLayout={shrinkWrappedTitle}
              >
                {title}
              </Heading>
            )}
            {subtitleBeside && (
              <Detail numberOfLines={2} onLayout={moveWrappedSubtitle}>
                {subtitle}
              </Detail>
            )}
          </TextColumn>
          <Inline>{actions}</Inline>
        </TitleBar>
        {!!subtitle && !subtitleBeside && (
          <WideSubtitle $arrow={arrow} numberOfLines={2}>
            {subtitle}
          </WideSubtitle>
        )}
        {header}
      </ScreenColumn>
    </Panel>
  );
}
