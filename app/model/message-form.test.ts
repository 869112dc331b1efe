import { randomUUID } from 'node:crypto';
import { BLANK_OPTION, blankMessage, messageFormSchema, resumeDraft } from './message-form.ts';

const check = values =>
  messageFormSchema(randomUUID()).safeParse({ ...blankMessage(), body: 'When?', ...values });
const wrongFields = values => [
  ...new Set(check(values).error.issues.map(issue => issue.path.join('.'))),
];
const datePoll = (...rows) => ({
  hasPoll: true,
  options: rows.map(row => ({ ...BLANK_OPTION, ...row })),
});

test('a blank row of a poll is left out', () => {
  const { data } = check(
    datePoll({ date: '2027-03-06' }, {}, { date: '2027-03-07', time: '10:00' }),
  );
  expect(data.poll).toEqual({ kind: 'date', options: ['2027-03-06', '2027-03-07T10:00'] });
});

test('a problem is shown at the row that has it', () => {
  const day = { date: '2027-03-06' };
  expect(wrongFields(datePoll(day, {}))).toEqual(['options.1.date']);
  expect(wrongFields(datePoll(day, {}, day))).toEqual(['options.2.date']);
  expect(wrongFields(datePoll({ time: '10:00' }, day))).toEqual(['options.0.date']);
});

test('a draft for a section that is gone cannot go to everyone', () => {
  const draft = {
    ...blankMessage(),
    body: 'Mutes',
    targetKind: 'sections',
    sections: [randomUUID()],
  };
  expect(wrongFields(resumeDraft(draft, { sections: [] }))).toEqual(['sections']);
});
