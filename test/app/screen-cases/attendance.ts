import { absenceListSchema } from '@ripieno/contract/attendance/absences';
import { attendanceGridSchema } from '@ripieno/contract/attendance/grid';
import { rollCallSchema } from '@ripieno/contract/attendance/roll-call';
import { eventSchema } from '@ripieno/contract/schedule/events';
import { randomUUID } from 'node:crypto';
import type { Fixture, ScreenCase } from '../support/screen-case.ts';

function stubAbsences({ server }: Fixture) {
  server.stubRoute('GET /me/absences', absenceListSchema, {
    absences: [
      { id: randomUUID(), startDate: '2027-03-09', endDate: '2027-03-16', note: 'Skiing' },
    ],
  });
}

async function stubRollCall({ server, plan }: Fixture) {
  const [event] = await plan();
  server.stubRoute('GET /events/:id', eventSchema, { ...event, startsAt: '2020-03-03T18:30:00Z' });
  server.stubRoute('GET /events/:id/roll-call', rollCallSchema, {
    isTaken: false,
    entries: [
      { userId: randomUUID(), name: 'Ben Flute', roleId: null, answer: 'yes', presence: 'present' },
    ],
  });
  return { eventId: event.id };
}

async function stubGrid({ server, plan }: Fixture) {
  const [event] = await plan();
  const rates = { presenceRate: 100, yesRate: null };
  const member = {
    userId: randomUUID(),
    name: 'Ben Flute',
    sectionName: 'Flutes',
    roleName: 'Flute 1',
  };
  server.stubRoute('GET /projects/:id/attendance', attendanceGridSchema, {
    ...rates,
    events: [{ ...event, ...rates, date: '2027-03-02' }],
    members: [{ ...member, ...rates, cells: ['present'] }],
  });
}

export const attendanceCases: ScreenCase[] = [
  { path: '/away', expectedText: 'Skiing', setUp: stubAbsences },
  { path: '/events/:eventId/roll-call', expectedText: 'Ben Flute', setUp: stubRollCall },
  { path: '/projects/:projectId/attendance', expectedText: 'Ben Flute', setUp: stubGrid },
];
