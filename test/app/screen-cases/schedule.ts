import { filledPlanSchema, planSchema } from '@ripieno/contract/seating/schemas';
import type { Fixture, ScreenCase } from '../support/screen-case.ts';

export async function createEvent({ plan }: Fixture) {
  const [event] = await plan({ title: 'Tutti', repeatUntil: '2027-03-09' });
  return { eventId: event.id };
}

async function createSeatedEvent(fixture: Fixture) {
  const { api } = fixture.admin;
  const { id } = await api.create(planSchema, `/projects/${fixture.project.id}/seating`, {});
  await api.ask(filledPlanSchema, `POST /seating/${id}/autofill`);
  return createEvent(fixture);
}

export const scheduleCases: ScreenCase[] = [
  { path: '/home', expectedText: 'Tutti', setUp: createEvent },
  { path: '/calendar', expectedText: /\.ics/ },
  { path: '/projects', expectedText: 'Spring concert' },
  { path: '/projects/:projectId', expectedText: 'Tutti', setUp: createEvent },
  { path: '/projects/:projectId/edit', expectedText: 'First day' },
  { path: '/projects/:projectId/new-event', expectedText: 'Starts' },
  { path: '/ensembles/:ensembleId/new-project', expectedText: 'First day' },
  { path: '/events/:eventId', expectedText: 'Whole ensemble', setUp: createEvent },
  { path: '/events/:eventId?view=list', expectedText: 'No role', setUp: createEvent },
  { path: '/events/:eventId/edit', expectedText: 'Starts', setUp: createEvent },
  { path: '/events/:eventId?view=seating', expectedText: /Flutes/, setUp: createSeatedEvent },
  { path: '/projects/:projectId?tab=seating', expectedText: 'Use this plan' },
  { path: '/projects/:projectId?tab=seating', expectedText: /Flutes/, setUp: createSeatedEvent },
  { path: '/projects/:projectId/seating', expectedText: /^2 seats/, setUp: createSeatedEvent },
];
