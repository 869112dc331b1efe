// People and bands made through the API alone, so that they serve either server.
import { sessionSchema, userSchema } from '@ripieno/contract/accounts/schemas';
import {
  ensembleSchema,
  sentInvitationSchema,
  type Ensemble,
} from '@ripieno/contract/ensembles/schemas';
import { eventListSchema } from '@ripieno/contract/schedule/events';
import { projectSchema } from '@ripieno/contract/schedule/projects';
import { randomUUID } from 'node:crypto';
import { Client } from './client.ts';

/** Where a server's clock must stand for the dates below to lie ahead. */
export const SCENE_TIME = '2027-02-24T09:00:00Z';

export const REHEARSAL = {
  type: 'rehearsal',
  startsAt: '2027-03-02T19:30:00+01:00',
  endsAt: '2027-03-02T21:45:00+01:00',
  venue: 'School hall',
  sectionIds: [],
};

export interface Stage {
  url: string;
  mailedCode(email: string): Promise<string>;
  mailedInviteToken(email: string): Promise<string>;
}

export type Person = Awaited<ReturnType<typeof signUp>>;

export const newAddress = () => `${randomUUID()}@example.org`;

export async function signUp(stage: Stage, details: object = {}) {
  const password = randomUUID();
  const input = { email: newAddress(), password, name: 'Ada Reed', kind: 'musician', ...details };
  const session = await new Client(stage.url).create(sessionSchema, '/auth/signup', input);
  return { ...session, password, api: new Client(stage.url, session.accessToken) };
}

export async function signUpConfirmed(stage: Stage, details?: object): Promise<Person> {
  const person = await signUp(stage, details);
  const code = await stage.mailedCode(person.user.email);
  return { ...person, user: await person.api.ask(userSchema, 'POST /auth/confirm', { code }) };
}

export function invite(admin: Person, ensemble: Ensemble, details: object = {}) {
  const input = { email: newAddress(), roleId: ensemble.sections[0].roles[0].id, ...details };
  return admin.api.create(sentInvitationSchema, `/ensembles/${ensemble.id}/invitations`, input);
}

/** A wind band in Paris with its admin, one player in its first section, and an empty project. */
export async function foundBand(stage: Stage) {
  const admin = await signUpConfirmed(stage);
  const ensemble = await admin.api.create(ensembleSchema, '/ensembles', {
    name: 'Riverside Winds',
    type: 'wind_band',
    timeZone: 'Europe/Paris',
  });
  const project = await admin.api.create(projectSchema, `/ensembles/${ensemble.id}/projects`, {
    theme: 'Spring concert',
    startDate: '2027-03-01',
    endDate: '2027-04-30',
  });

  const { email } = await invite(admin, ensemble);
  const inviteToken = await stage.mailedInviteToken(email);
  const player = await signUp(stage, { email, inviteToken, name: 'Ben Flute' });

  async function plan(details: object = {}) {
    const path = `/projects/${project.id}/events`;
    return (await admin.api.create(eventListSchema, path, { ...REHEARSAL, ...details })).events;
  }

  return { admin, player, ensemble, project, plan };
}
