import type { ReactNode } from 'react';
import { css, styled, useTheme } from 'styled-components/native';
import { GUTTER, TOUCH_TARGET } from '../theme/measures.ts';
import { Body, Grow, Inline, RowTitle, Stack, Strong } from '../theme/primitives.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

export interface RowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** A chevron unless given, if the row can be pressed. Such a row's buttons go in `footer`. */
  trailing?: ReactNode;
  selected?: boolean;
  expanded?: boolean;
  struck?: boolean;
  /** The title is a whole sentence, so it is set smaller. */
  wordy?: boolean;
  /** As high as the row beside it, in a `TileList`. */
  fill?: boolean;
  onPress?(): void;
  /** More lines below the detail. */
  children?: ReactNode;
  /** Full width, inside the part that is pressed, such as an `AnswersBar`. */
  summary?: ReactNode;
  /** Full width, outside the part that is pressed. */
  footer?: ReactNode;
}

const Frame = styled.View<{ $raised?: boolean; $fill?: boolean }>`
  flex-grow: ${({ $fill }) => ($fill ? 1 : 0)};
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.line};
  background-color: ${({ theme, $raised }) => ($raised ? theme.panel : 'transparent')};
`;

const face = css`
  justify-content: center;
  min-height: ${TOUCH_TARGET + 8}px;
  padding: 10px ${GUTTER}px;
`;
const StillFace = styled.View`
  ${face}
`;
const PressableFace = styled(Touchable)`
  ${face}
`;

const Leading = styled.View`
  align-self: flex-start;
`;

/** A `trailing` that would leave it less than this wraps below it. */
const MainColumn = styled(Grow)`
  min-width: 45%;
`;

const Footer = styled(Stack)`
  padding: 0px ${GUTTER}px 12px;
`;

export function Row(props: RowProps): ReactNode {
  const { title, detail, icon, leading, selected, struck, onPress, children, footer } = props;
  const { trailing = onPress && <Icon name="chevron-right" tone="muted" /> } = props;
  const { hasLargeText } = useTheme();
  const Heading = props.wordy ? Strong : RowTitle;
  const content = (
    <>
      <Inline $wrap $gap={12}>
        {icon && <Icon name={icon} tone="accent" />}
        {!!leading && <Leading>{leading}</Leading>}
        <MainColumn>
          <Heading
            $struck={struck}
            $tone={struck ? 'muted' : 'ink'}
            numberOfLines={hasLargeText || props.wordy ? undefined : 2}
          >
            {title}
          </Heading>
          {!!detail && <Body $tone="muted">{detail}</Body>}
          {children}
        </MainColumn>
        {trailing}
      </Inline>
      {props.summary}
    </>
  );
  return (
    <Frame $fill={props.fill} $raised={selected || props.expanded}>
      {onPress ? (
        <PressableFace
          aria-current={selected}
          aria-expanded={props.expanded}
          onPress={() => onPress()}
        >
          {content}
        </PressableFace>
      ) : (
        <StillFace>{content}</StillFace>
      )}
      {!!footer && <Footer>{footer}</Footer>}
    </Frame>
  );
}
