import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../contexts/device.tsx';
import { useDates } from '../../../formatters/use-dates.ts';
import { zoneName } from '../../../formatters/zones.ts';
import { isDate, type EventValues } from '../../../model/event-form.ts';
import { Inline, Stack, TextColumn } from '../../../theme/primitives.ts';
import { DateField } from '../../../widgets/fields/DateField.tsx';
import { SwitchField } from '../../../widgets/fields/SwitchField.tsx';
import { TimeField } from '../../../widgets/fields/TimeField.tsx';
import { Remark } from '../../../widgets/Remark.tsx';

export function WhenFields({ values, zone }: { values: EventValues; zone: string }): ReactNode {
  const { t } = useTranslation('schedule');
  const dates = useDates();
  const isElsewhere = useDevice().timeZone() !== zone;
  const { date, startTime, endTime, lastsDays } = values;
  const endsNextDay = !lastsDays && endTime !== '' && endTime < startTime;
  return (
    <>
      <DateField
        name="date"
        label={t('eventEditor.date')}
        hint={isDate(date) ? dates.longDay(date) : undefined}
      />
      <Stack $gap={4}>
        <Inline $top $wrap>
          <TextColumn>
            <TimeField name="startTime" label={t('eventEditor.startTime')} />
          </TextColumn>
          <TextColumn>
            <TimeField
              name="endTime"
              label={t('eventEditor.endTime')}
              hint={endsNextDay ? t('eventEditor.nextDay') : undefined}
            />
          </TextColumn>
        </Inline>
        {isElsewhere && (
          <Remark icon="earth">{t('eventEditor.zone', { zone: zoneName(zone) })}</Remark>
        )}
      </Stack>
      <SwitchField name="lastsDays" label={t('eventEditor.lastsDays')} />
      {lastsDays && <DateField name="endDate" label={t('eventEditor.endDate')} />}
    </>
  );
}
