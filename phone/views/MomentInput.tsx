import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { getTimeZone } from 'react-native-localize';
import { styled, useTheme } from 'styled-components/native';
import { useDates } from '../../app/formatters/use-dates.ts';
import type { MomentInputProps } from '../../app/services/device.ts';
import { TOUCH_TARGET } from '../../app/theme/measures.ts';
import { Body, Inline } from '../../app/theme/primitives.ts';
import { Button } from '../../app/widgets/Button.tsx';
import { Touchable } from '../../app/widgets/Touchable.tsx';
import { plainDates, plainTimes } from './picker-values.ts';

const Opener = styled(Touchable)`
  flex: 1;
  justify-content: center;
  min-height: ${TOUCH_TARGET}px;
  padding-left: 12px;
`;

interface Props extends MomentInputProps {
  mode: 'date' | 'time';
  /** The value in the user's words. */
  shown: string;
}

function MomentInput({ mode, shown, value, label, onChange, onBlur }: Props): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { locale } = useDates();
  const [isOpen, setOpen] = useState(false);
  const values = mode === 'date' ? plainDates : plainTimes;
  const text = shown || t('field.choose');

  function open(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  function close(): void {
    setOpen(false);
    onBlur?.();
  }

  function confirm(picked: Date): void {
    onChange(values.fromDate(picked));
    close();
  }

  return (
    <Inline $gap={0}>
      <Opener aria-label={t('field.value', { label, value: text })} onPress={open}>
        <Body $tone={value ? 'ink' : 'muted'}>{text}</Body>
      </Opener>
      {!!value && (
        <Button
          bare
          iconOnly
          icon="close"
          label={t('field.clear', { label })}
          onPress={() => onChange('')}
        />
      )}
      {/* Mounted only while open: each picker that renders removes the listeners of all others. */}
      {isOpen && (
        <DatePicker
          modal
          open
          mode={mode}
          locale={locale}
          date={values.toDate(value)}
          title={label}
          confirmText={t('done')}
          cancelText={t('cancel')}
          theme={isDark ? 'dark' : 'light'}
          onConfirm={confirm}
          onCancel={close}
        />
      )}
    </Inline>
  );
}

export function DateInput(props: MomentInputProps): ReactNode {
  const dates = useDates();
  return <MomentInput {...props} mode="date" shown={props.value && dates.shortDay(props.value)} />;
}

export function TimeInput(props: MomentInputProps): ReactNode {
  const dates = useDates();
  const shown =
    props.value && dates.time(plainTimes.toDate(props.value).toISOString(), getTimeZone());
  return <MomentInput {...props} mode="time" shown={shown} />;
}
