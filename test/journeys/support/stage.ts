import { randomBytes } from 'node:crypto';
import { DAY, HOUR } from '@ripieno/contract/durations';
import { Client, ok } from '../../server/client.ts';
import type { Mailbox } from './mailbox.ts';

export const PASSWORD = randomBytes(9).toString('hex');

/** The tests of a worker share a server, so each person needs an address of their own. */
export const newAddress = (name = 'player') =>
  `${name.toLowerCase().replace(/[^a-z]+/g, '')}.${randomBytes(4).toString('hex')}@example.org`;

/** A plain date, counted from today. */
export const inDays = (days: number) =>
  new Date(Date.now() + days * DAY).toISOString().slice(0, 10);

/** Sets a journey's scene through the API, so that the browser does only what is being tested. */
export class Stage {
  private readonly anonymous: Client;

  constructor(
    origin: string,
    private readonly mailbox: Mailbox,
  ) {
    this.anonymous = new Client(origin);
  }

  /** A signed-in user whose password is `PASSWORD`. */
  async person({
    name = 'Sam Player',
    email = newAddress(name),
    kind = 'musician',
    confirmed = true,
    ...fields
  } = {}) {
    const session = await ok(
      this.anonymous.post('/auth/signup', { name, email, kind, password: PASSWORD, ...fields }),
    );
    const person = new Client(this.anonymous.origin, session);
    if (confirmed) await ok(person.post('/auth/confirm', { code: await this.mailbox.code(email) }));
    return person;
  }

  /** An ensemble with its admin, and ways to fill it. */
  async band({ admin = undefined, ...fields } = {}) {
    const founder: Client = admin ?? (await this.person({ name: 'Ada Admin' }));
    const ensemble = await ok(
      founder.post('/ensembles', {
        name: 'Riverside Winds',
        type: 'wind_band',
        timeZone: 'Europe/Paris',
        ...fields,
      }),
    );
    const roles = ensemble.sections.flatMap(section =>
      section.roles.map(role => ({ ...role, sectionId: section.id })),
    );

    const roleNamed = (name: string) => {
      const found = roles.find(role => role.name === name);
      if (!found)
        throw new Error(`${name} is not one of ${roles.map(role => role.name).join(', ')}`);
      return found;
    };

    /** Invites someone, a new user unless `person` is given, and has them accept. */
    const join = async ({
      person = undefined,
      role = '',
      permission = 'member',
      status = 'permanent',
      ...profile
    } = {}) => {
      const member: Client = person ?? (await this.person(profile));
      const terms = {
        email: member.email,
        roleId: role ? roleNamed(role).id : null,
        permission,
        status,
      };
      const invitation = await ok(founder.post(`/ensembles/${ensemble.id}/invitations`, terms));
      await this.mailbox.take(member.email, /\/invitation\//);
      await ok(member.post(`/invitations/${invitation.id}/accept`));
      return member;
    };

    const project = (changes = {}) =>
      ok(
        founder.post(`/ensembles/${ensemble.id}/projects`, {
          theme: 'Music from the Movies',
          startDate: inDays(-1),
          endDate: inDays(90),
          ...changes,
        }),
      );

    /** A rehearsal of two hours, a week from today and in a new project, unless told otherwise. */
    const event = async ({
      projectId = undefined,
      startsAt = `${inDays(7)}T18:30:00Z`,
      ...changes
    } = {}) => {
      const endsAt = new Date(Date.parse(startsAt) + 2 * HOUR).toISOString();
      const path = `/projects/${projectId ?? (await project()).id}/events`;
      const { events } = await ok(
        founder.post(path, { type: 'rehearsal', venue: 'Band room', startsAt, endsAt, ...changes }),
      );
      return events[0];
    };

    return {
      ...ensemble,
      admin: founder,
      roleId: (role: string): string => roleNamed(role).id,
      sectionIdOf: (role: string): string => roleNamed(role).sectionId,
      join,
      project,
      event,
    };
  }
}
