import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, Easing } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { useDevice } from '../contexts/device.tsx';
import { Detail, Stack, Strong } from '../theme/primitives.ts';
import { ButtonFrame } from './Button.tsx';
import { IsInJustifiedRow } from './ButtonRow.tsx';
import { useConfirm } from './confirm.tsx';
import { Icon, type IconName } from './Icon.tsx';

const HOLD_MS = 1000;

interface HoldButtonProps {
  label: string;
  /** What will be lost, for the question that a plain press asks. */
  warning?: string;
  icon?: IconName;
  busy?: boolean;
  onConfirm(): void;
}

const Frame = styled(Stack)<{ $justified: boolean }>`
  flex-grow: ${({ $justified }) => ($justified ? 1 : 0)};
  max-width: 100%;
`;

const Progress = styled(Animated.View)`
  position: absolute;
  z-index: -1;
  top: 0px;
  bottom: 0px;
  left: 0px;
  opacity: 0.4;
  background-color: ${({ theme }) => theme.danger};
`;

/** Destroys on a long hold. A tap, a key or a screen reader gets a question instead. */
export function HoldButton({
  label,
  warning,
  icon = 'delete-outline',
  busy,
  onConfirm,
}: HoldButtonProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const device = useDevice();
  const confirm = useConfirm();
  const isInJustifiedRow = useContext(IsInJustifiedRow);
  const [held] = useState(() => new Animated.Value(0));

  const fillTo = (toValue: number, duration: number): void =>
    Animated.timing(held, {
      toValue,
      duration,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();

  async function ask(): Promise<void> {
    const text = warning ?? t('hold.question');
    if (await confirm({ title: label, text, confirmLabel: label, danger: true })) onConfirm();
  }

  return (
    <Frame $gap={4} $justified={isInJustifiedRow}>
      <ButtonFrame
        $edge={theme.danger}
        aria-label={label}
        aria-busy={busy}
        disabled={busy}
        delayLongPress={HOLD_MS}
        onPressIn={() => fillTo(1, HOLD_MS)}
        onPressOut={() => fillTo(0, 120)}
        onPress={() => void ask()}
        onLongPress={() => {
          device.haptic('warning');
          onConfirm();
        }}
      >
        <Progress
          style={{ width: held.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] }) }}
        />
        {busy ? (
          <ActivityIndicator aria-hidden color={theme.ink} />
        ) : (
          <Icon name={icon} size={20} />
        )}
        <Strong selectable={false}>{label}</Strong>
      </ButtonFrame>
      <Detail $center>{t('hold.hint')}</Detail>
    </Frame>
  );
}
