import { LIMITS } from '@ripieno/contract/limits';
import type { Project } from '@ripieno/contract/schedule/projects';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../formatters/use-dates.ts';
import type { SeriesPreview } from '../../../model/event-form.ts';
import { Inline } from '../../../theme/primitives.ts';
import { Button } from '../../../widgets/Button.tsx';
import { DateField } from '../../../widgets/fields/DateField.tsx';
import { FieldFrame } from '../../../widgets/fields/FieldFrame.tsx';
import { SwitchField } from '../../../widgets/fields/SwitchField.tsx';
import { useField } from '../../../widgets/fields/use-field.ts';
import { Notice } from '../../../widgets/Notice.tsx';

interface RepeatFieldsProps {
  repeats: boolean;
  series: SeriesPreview | null;
  project: Project;
}

export function RepeatFields({ repeats, series, project }: RepeatFieldsProps): ReactNode {
  const { t } = useTranslation('schedule');
  const dates = useDates();
  const last = series?.dates[series.dates.length - 1];
  return (
    <>
      <SwitchField name="repeats" label={t('series.repeats')} />
      {repeats && <DateField name="repeatUntil" label={t('series.until')} />}
      {series?.cutBy && !!last && (
        <Notice tone="late">
          {t(`series.cutBy.${series.cutBy}`, {
            limit: LIMITS.eventsPerSeries,
            last: dates.date(last),
            end: dates.date(project.endDate),
          })}
        </Notice>
      )}
      {series && !!last && <SeriesDates days={series.dates} />}
    </>
  );
}

/** The form holds the unticked dates, so that a longer series starts with its new weeks ticked. */
function SeriesDates({ days }: { days: string[] }): ReactNode {
  const { t } = useTranslation('schedule');
  const dates = useDates();
  const { value: skipped = [], error, onChange } = useField<string[]>('skipDates');
  return (
    <FieldFrame label={t('series.dates')} hint={t('series.datesHint')} error={error}>
      <Inline $wrap role="group" aria-label={t('series.dates')}>
        {days.map(day => {
          const kept = !skipped.includes(day);
          return (
            <Button
              key={day}
              role="checkbox"
              label={dates.shortDay(day)}
              icon={kept ? 'checkbox-marked-outline' : 'checkbox-blank-outline'}
              chosen={kept}
              onPress={() =>
                onChange(kept ? [...skipped, day] : skipped.filter(other => other !== day))
              }
            />
          );
        })}
      </Inline>
    </FieldFrame>
  );
}
