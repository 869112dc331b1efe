import { describeIssue } from '@ripieno/contract/problems';
import '../widgets/fields/use-schema-form.ts';
import { newEventValues, savedEventValues } from './event-form-defaults.ts';
import { eventFormSchema, previewSeries } from './event-form.ts';

const zone = 'Europe/Paris';
const project = { startDate: '2027-03-01', endDate: '2027-04-30' };
const JANUARY = Date.UTC(2027, 0, 7);
const tuesday = { ...newEventValues({ project, zone }, [], JANUARY), date: '2027-03-02' };
const submit = changes => eventFormSchema({ project, zone }).safeParse({ ...tuesday, ...changes });

test('once use-schema-form is loaded, repeated validation does not call eval', () => {
  const compile = jest.spyOn(globalThis, 'Function');
  const schema = eventFormSchema({ project, zone });
  for (const venue of ['A', 'B', 'C']) schema.safeParse({ ...tuesday, venue });
  expect(compile).not.toHaveBeenCalled();
  compile.mockRestore();
});

test('one switch repeats a rehearsal to the end of the project, without the unticked dates', () => {
  const changes = { repeats: true, skipDates: ['2027-04-06'] };
  const series = previewSeries({ ...tuesday, ...changes }, project);
  expect([series.dates.length, series.kept.length]).toEqual([9, 8]);
  expect(submit(changes).data).toMatchObject({
    startsAt: '2027-03-02T18:30:00.000Z',
    repeatUntil: '2027-04-30',
    skipDates: ['2027-04-06'],
  });
});

test('what a switch hides is not sent', () => {
  const { data } = submit({ sectionIds: ['brass'], endDate: '2027-03-09' });
  expect(data).toMatchObject({ sectionIds: [], endsAt: '2027-03-02T20:30:00.000Z' });
  expect(data.repeatUntil).toBeUndefined();
});

test.each([
  [{ date: '' }, 'date', 'date'],
  [{ date: '2027-05-01' }, 'date', 'outsideProject'],
  [{ startTime: '' }, 'startTime', 'time'],
  [{ endTime: '19:30' }, 'endTime', 'endBeforeStart'],
  [{ callTime: '20:00' }, 'callTime', 'callAfterStart'],
  [{ lastsDays: true }, 'endDate', 'date'],
  [{ involves: 'sections' }, 'sectionIds', 'noneTicked'],
  [{ repeats: true, repeatUntil: '2027-03-01' }, 'repeatUntil', 'endBeforeStart'],
  [
    { repeats: true, repeatUntil: '2027-03-02', skipDates: ['2027-03-02'] },
    'skipDates',
    'noneTicked',
  ],
  [{ notes: 'x'.repeat(10_001) }, 'notes', 'tooLong'],
])('mistake %# is shown beside its field', (changes, field, problem) => {
  const [issue] = submit(changes).error.issues;
  expect([issue.path, describeIssue(issue).key]).toEqual([[field], problem]);
});

test('a new event starts from the usual rehearsal, on a day that is still to come', () => {
  const weekly = {
    type: 'rehearsal',
    seriesId: 'tuesdays',
    startsAt: '2027-03-02T19:00:00Z',
    endsAt: '2027-03-02T21:15:00Z',
    venue: 'School hall',
  };
  const planned = [weekly, weekly, { ...weekly, id: 'dress', seriesId: null, venue: 'Theatre' }];
  expect(
    newEventValues({ project, zone }, planned, Date.parse('2027-03-10T20:00:00Z')),
  ).toMatchObject({
    date: '2027-03-11',
    startTime: '20:00',
    endTime: '22:15',
    venue: 'School hall',
  });
});

test('an event of several days, saved unchanged, is sent back as it was', () => {
  const saved = {
    type: 'performance',
    title: 'Tour',
    startsAt: '2027-04-09T16:00:00.000Z',
    endsAt: '2027-04-11T14:00:00.000Z',
    callAt: null,
    venue: '',
    notes: 'Black',
    sectionIds: [],
    isPublic: true,
  };
  const sent = eventFormSchema({ project, zone, saved }).parse(savedEventValues(saved, zone));
  expect(sent).toEqual({ ...saved, scope: 'this' });
});
