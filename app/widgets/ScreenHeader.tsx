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

/** A little more than one line of title above one of subtitle. */
const ROOMY_HEIGHT = 70;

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
  // Words that wrap beside the actions get more room: the subtitle moves, then the title shrinks.
  const [movedSubtitle, setMovedSubtitle] = useState<string>();
  const [shrunkTitle, setShrunkTitle] = useState<string>();
  const subtitleBeside = !!subtitle && subtitle !== movedSubtitle;
  const Heading = title === shrunkTitle ? LongTitle : Title;

  function makeRoom({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height <= ROOMY_HEIGHT * Math.min(fontScale, MAX_BAR_FONT_SCALE)) return;
    if (subtitleBeside) setMovedSubtitle(subtitle);
    else setShrunkTitle(title);
  }

  return (
    <Panel $top={insets.top}>
      <TitleBar $gap={4} $arrow={arrow}>
        {arrow && <Button bare iconOnly icon="arrow-left" label={t('back')} onPress={goBack} />}
        <TextColumn onLayout={makeRoom}>
          {heading ?? (
            <Heading role="heading" aria-level={inDetailPane ? 2 : 1} numberOfLines={2}>
              {title}
            </Heading>
          )}
          {subtitleBeside && <Detail numberOfLines={2}>{subtitle}</Detail>}
        </TextColumn>
        <Inline>{actions}</Inline>
      </TitleBar>
      {!!subtitle && !subtitleBeside && (
        <WideSubtitle $arrow={arrow} numberOfLines={2}>
          {subtitle}
        </WideSubtitle>
      )}
      {header}
    </Panel>
  );
}
