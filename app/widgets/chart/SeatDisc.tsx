import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useDevice } from '../../contexts/device.tsx';
import { joinFacts } from '../../formatters/facts.ts';
import { getInitials } from '../../formatters/text.ts';
import { FONT } from '../../theme/measures.ts';
import type { IconName } from '../Icon.tsx';

/** How one seat looks. It says more as it gets more room. */
export interface SeatFace {
  spoken: string;
  colour: string;
  filled: boolean;
  /** Drawn in the disc. Without one, the disc holds the role, or the initials when it is small. */
  icon?: IconName;
  name: string;
  role: string;
  dimmed: boolean;
}

interface SeatDiscProps extends SeatFace {
  at: number;
  /** Its centre and the width of a seat, in pixels. */
  left: number;
  top: number;
  scale: number;
  ringed: boolean;
  onPress(at: number): void;
  onFocus(at: number): void;
  setView(index: number, view: View | null): void;
}

// Pixels for each seat.
const INITIALS_FROM = 20;
const ONE_LINE_FROM = 42;
const TWO_LINES_FROM = 76;
const RING = 4;

// A plan has up to a thousand of these, which is too many for styled components.
const styles = StyleSheet.create({
  centred: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  words: { fontFamily: FONT.regular, textAlign: 'center' },
  mark: { fontFamily: FONT.semibold, textAlign: 'center' },
  below: { position: 'absolute', pointerEvents: 'none' },
});

const circle = (size: number): object => ({ width: size, height: size, borderRadius: size / 2 });

export function discSize(scale: number): number {
  if (scale < ONE_LINE_FROM) return 0.76 * scale;
  return (scale < TWO_LINES_FROM ? 0.54 : 0.46) * scale;
}

function getSeatLabels(
  { name, role, icon }: SeatFace,
  scale: number,
): { mark: string; lines: string[] } {
  const [first = '', ...rest] = name.split(' ');
  if (scale < ONE_LINE_FROM) {
    const initials = getInitials(name);
    return { mark: scale < INITIALS_FROM ? '' : initials || role.slice(0, 3).trim(), lines: [] };
  }
  if (scale < TWO_LINES_FROM) return { mark: role, lines: [(icon && role) || first] };
  return { mark: role, lines: [first, icon ? role : rest.join(' ')] };
}

export const SeatDisc = memo(function SeatDisc(props: SeatDiscProps): ReactNode {
  const { at, scale, colour, filled, icon, ringed } = props;
  const theme = useTheme();
  const { Glyph } = useDevice().views;
  const disc = discSize(scale);
  const reach = 0.9 * scale;
  const ink = filled ? theme.ground : colour;
  const { mark, lines } = getSeatLabels(props, scale);
  const markLines = mark.length > 4 ? mark.split(' ', 2).map(word => word.slice(0, 7)) : [mark];
  // A disc is narrower above its middle, where the first of two lines is.
  const letters =
    Math.max(...markLines.map(line => line.length)) + (markLines.length > 1 ? 1.2 : 0);
  const markSize = disc * Math.min(0.5, 1.7 / letters);
  const fontSize = Math.min(15, lines.length > 1 ? 0.15 * scale : 6 + 0.1 * scale);
  const visibleText = [...(icon ? [] : markLines), ...lines].filter(Boolean).join(' ');

  return (
    <Pressable
      ref={view => props.setView(at, view)}
      role="button"
      // Starts with the visible text, which is what a user of voice control says.
      aria-label={joinFacts(visibleText, props.spoken)}
      aria-pressed={ringed}
      onPress={() => props.onPress(at)}
      onFocus={() => props.onFocus(at)}
      style={({ pressed }) => [
        styles.centred,
        circle(reach),
        {
          left: props.left - reach / 2,
          top: props.top - reach / 2,
          opacity: props.dimmed ? 0.35 : pressed ? 0.7 : 1,
        },
      ]}
    >
      {ringed && (
        <View
          style={[
            styles.centred,
            circle(disc + 2 * RING),
            { borderWidth: 2, borderColor: theme.ink },
          ]}
        />
      )}
      <View
        style={[
          styles.centred,
          circle(disc),
          {
            borderColor: colour,
            borderWidth: filled ? 0 : Math.min(2, disc / 12),
            backgroundColor: filled ? colour : theme.ground,
          },
        ]}
      >
        {icon && <Glyph name={icon} size={0.62 * disc} color={ink} />}
        {!icon && !!mark && (
          <Text
            allowFontScaling={false}
            style={[
              styles.mark,
              { width: scale, color: ink, fontSize: markSize, lineHeight: 1.05 * markSize },
            ]}
          >
            {markLines.join('\n')}
          </Text>
        )}
      </View>
      {lines.map(
        (line, number) =>
          !!line && (
            <Text
              key={number}
              numberOfLines={1}
              allowFontScaling={false}
              style={[
                styles.words,
                styles.below,
                {
                  top: (reach + disc) / 2 + (ringed ? RING - 1 : 1) + number * 1.05 * fontSize,
                  width: 0.92 * scale,
                  fontSize,
                  lineHeight: 1.25 * fontSize,
                  color: line === props.role ? theme.muted : theme.ink,
                },
              ]}
            >
              {line}
            </Text>
          ),
      )}
    </Pressable>
  );
});
