import {
  createEventsInput,
  editEventInput,
  type CreateEventsInput,
  type EditEventInput,
  type EventDetail,
} from '@ripieno/contract/schedule/events';
import type { Project } from '@ripieno/contract/schedule/projects';
import { weeklySeries, type WeeklySeries } from '@ripieno/contract/schedule/series';
import { EVENT_TYPES, SERIES_SCOPES } from '@ripieno/contract/schedule/terms';
import { plainDate } from '@ripieno/contract/values';
import * as z from 'zod';
import { toInstants } from './event-times.ts';

export const clockTime = z.iso.time({ precision: -1, error: 'time' });
export const isDate = (value: string): boolean => plainDate.safeParse(value).success;

// Only what the form adds is checked here. The contract's schemas judge the result.
const typedEvent = z.object({
  type: z.enum(EVENT_TYPES),
  title: z.string(),
  date: plainDate,
  startTime: clockTime,
  endTime: clockTime,
  lastsDays: z.boolean(),
  endDate: z.string(),
  callTime: clockTime.or(z.literal('')),
  venue: z.string(),
  notes: z.string(),
  involves: z.enum(['everyone', 'sections']),
  sectionIds: z.array(z.string()),
  isPublic: z.boolean(),
  repeats: z.boolean(),
  repeatUntil: z.string(),
  skipDates: z.array(z.string()),
  scope: z.enum(SERIES_SCOPES),
});
export type EventValues = z.infer<typeof typedEvent>;
export type EventInput = CreateEventsInput & EditEventInput;

export interface EventSetting {
  project: Project;
  zone: string;
  /** The event being edited, if it is not a new one. */
  saved?: EventDetail;
}

const FIELD_OF_INPUT: Record<string, keyof EventValues> = {
  startsAt: 'startTime',
  endsAt: 'endTime',
  callAt: 'callTime',
};

export interface SeriesPreview extends WeeklySeries {
  /** The dates that are still ticked. */
  kept: string[];
}

export function previewSeries(values: EventValues, project: Project): SeriesPreview | null {
  const { repeats, date, repeatUntil, skipDates } = values;
  if (!repeats || !isDate(date) || !isDate(repeatUntil) || date < project.startDate) return null;
  const series = weeklySeries({ firstDate: date, repeatUntil, projectEnd: project.endDate });
  return { ...series, kept: series.dates.filter(day => !skipDates.includes(day)) };
}

/** Keys of the `problems` texts, by field. */
function findProblems(values: EventValues, project: Project): Record<string, string> {
  const problems: Record<string, string> = {};
  if (values.date < project.startDate || values.date > project.endDate)
    problems.date = 'outsideProject';
  else if (values.repeats && !isDate(values.repeatUntil)) problems.repeatUntil = 'date';
  else if (values.repeats && values.repeatUntil < values.date)
    problems.repeatUntil = 'endBeforeStart';
  else if (previewSeries(values, project)?.kept.length === 0) problems.skipDates = 'noneTicked';

  if (values.lastsDays && !isDate(values.endDate)) problems.endDate = 'date';
  // An empty list would invite everyone.
  if (values.involves === 'sections' && values.sectionIds.length === 0)
    problems.sectionIds = 'noneTicked';
  return problems;
}

function toInput(values: EventValues, { zone, saved }: EventSetting): EventInput {
  const { type, title, venue, notes, isPublic, scope, repeatUntil, skipDates } = values;
  return {
    type,
    title,
    venue,
    notes,
    isPublic,
    scope,
    sectionIds: values.involves === 'sections' ? values.sectionIds : [],
    ...toInstants({ ...values, endDate: values.lastsDays ? values.endDate : '' }, zone, saved),
    ...(values.repeats && { repeatUntil, skipDates }),
  };
}

export function eventFormSchema(setting: EventSetting): z.ZodType<EventInput, EventValues> {
  return typedEvent.transform((values, context) => {
    const problems = Object.entries(findProblems(values, setting.project));
    for (const [field, message] of problems)
      context.addIssue({ code: 'custom', path: [field], message });
    if (problems.length > 0) return z.NEVER;

    const result = (setting.saved ? editEventInput : createEventsInput).safeParse(
      toInput(values, setting),
    );
    for (const issue of result.error?.issues ?? []) {
      const name = String(issue.path[0]);
      context.addIssue({ ...issue, path: [FIELD_OF_INPUT[name] ?? name] });
    }
    return result.data ?? z.NEVER;
  });
}
