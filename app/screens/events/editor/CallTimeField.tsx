import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EventValues } from '../../../model/event-form.ts';
import { Inline, Stack } from '../../../theme/primitives.ts';
import { Button } from '../../../widgets/Button.tsx';
import { TimeField } from '../../../widgets/fields/TimeField.tsx';

/** Adds a clear button, which a browser's time input lacks. */
export function CallTimeField(): ReactNode {
  const { t } = useTranslation('schedule');
  const { field } = useController<EventValues, 'callTime'>({ name: 'callTime' });
  return (
    <Stack $gap={0}>
      <TimeField
        name="callTime"
        label={t('eventEditor.callTime')}
        hint={t('eventEditor.callTimeHint')}
      />
      {field.value !== '' && (
        <Inline>
          <Button
            bare
            icon="close"
            label={t('eventEditor.clearCallTime')}
            onPress={() => field.onChange('')}
          />
        </Inline>
      )}
    </Stack>
  );
}
