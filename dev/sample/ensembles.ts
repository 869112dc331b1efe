import { DAY } from '@ripieno/contract/durations';
import { startingLineUp } from '@ripieno/contract/ensembles/line-ups';
import type { EnsembleType, MemberStatus, Permission } from '@ripieno/contract/ensembles/terms';
import { LIMITS } from '@ripieno/contract/limits';
import { insertLineUp } from '../../server/src/ensembles/ensembles.queries.ts';
import type { Sql } from '../../server/src/platform/database.ts';
import { LOGINS } from './logins.ts';
import { PEOPLE, PLAYERS } from './people.ts';
import { insertRows, type Sample, sampleId } from './sample.ts';

export const WIND_BAND = sampleId('ensemble', 1);
export const BIG_BAND = sampleId('ensemble', 2);
const CHOIR = sampleId('ensemble', 3);

interface Chair {
  /** The next of `PLAYERS`, if left out. */
  user?: string;
  leads?: boolean;
  status?: MemberStatus;
  permission?: Permission;
  board?: string;
}

interface SampleEnsemble {
  id: string;
  name: string;
  type: EnsembleType;
  /** By role. A number stands for that many ordinary members. */
  chairs: Record<string, (Chair | number)[]>;
}

const leader: Chair = { leads: true };
const substitute: Chair = { status: 'substitute' };
const extra: Chair = { status: 'extra' };

const ENSEMBLES: SampleEnsemble[] = [
  {
    id: WIND_BAND,
    name: 'Exampleton Wind Band',
    type: 'wind_band',
    chairs: {
      Piccolo: [1],
      'Flute 1': [leader, 2],
      'Flute 2': [{ board: 'Secretary', permission: 'organizer' }, 2, substitute],
      'Oboe 1': [leader],
      'Oboe 2': [1],
      'Bassoon 1': [1],
      'Bassoon 2': [extra],
      'E♭ clarinet': [1],
      'Clarinet 1': [leader, { user: PEOPLE.admin, permission: 'admin', board: 'Chair' }, 2],
      'Clarinet 2': [4],
      'Clarinet 3': [4, substitute],
      'Bass clarinet': [2],
      'Alto sax 1': [leader, 1],
      'Alto sax 2': [2],
      'Tenor sax': [1, substitute],
      'Baritone sax': [{ board: 'Treasurer' }],
      'Horn 1': [leader],
      'Horn 2': [1],
      'Horn 3': [1],
      'Horn 4': [1, substitute],
      'Trumpet 1': [leader, 2],
      'Trumpet 2': [{ user: PEOPLE.member }, 2],
      'Trumpet 3': [2, substitute],
      'Trombone 1': [leader, 1],
      'Trombone 2': [2],
      'Bass trombone': [1],
      Euphonium: [{ board: 'Librarian', permission: 'organizer' }, 2],
      Tuba: [3],
      'Double bass': [extra],
      Timpani: [leader],
      'Percussion 1': [2],
      'Percussion 2': [1, substitute],
      Mallets: [1, extra],
      'Drum kit': [1],
      Conductor: [{ user: PEOPLE.organizer, permission: 'organizer' }],
    },
  },
  {
    id: BIG_BAND,
    name: 'Sample Street Big Band',
    type: 'big_band',
    chairs: {
      'Alto sax 1': [{ leads: true, permission: 'admin' }],
      'Alto sax 2': [1],
      'Tenor sax 1': [1],
      'Tenor sax 2': [{ user: PEOPLE.admin }],
      'Baritone sax': [1],
      'Trombone 1': [leader],
      'Trombone 2': [1],
      'Trombone 3': [1],
      'Bass trombone': [1],
      'Trumpet 1': [leader],
      'Trumpet 2': [1],
      'Trumpet 3': [{ user: PEOPLE.member }],
      'Trumpet 4': [1],
      Piano: [leader],
      Guitar: [1],
      Bass: [1],
      Drums: [1],
      Vocals: [extra],
    },
  },
  {
    id: CHOIR,
    name: 'Little Fiction Chamber Choir',
    type: 'choir',
    chairs: {
      'Soprano 1': [{ leads: true, permission: 'admin' }],
      'Alto 1': [leader],
      'Tenor 1': [leader],
      'Bass 1': [leader],
    },
  },
];

const INVITATIONS = [
  {
    ensembleId: WIND_BAND,
    name: 'Nina Novella',
    email: 'nina.novella@example.org',
    role: 'Oboe 2',
  },
  { ensembleId: CHOIR, ...LOGINS.member, role: 'Alto 2' },
];

export async function roleId(tx: Sql, ensembleId: string, role: string): Promise<string> {
  const [id] = await tx.column('SELECT id FROM roles WHERE ensemble_id = $1 AND name = $2', [
    ensembleId,
    role,
  ]);
  if (!id) throw new Error(`The sample ensemble has no role named ${role}.`);
  return id;
}

export async function seedEnsembles({ tx, timeZone }: Sample): Promise<void> {
  const unseated = [...PLAYERS];
  const founded = new Date(Date.now() - 400 * DAY);

  for (const { chairs, ...ensemble } of ENSEMBLES) {
    await insertRows(tx, 'ensembles', [
      { ...ensemble, time_zone: timeZone, city: 'Exampleton', created_at: founded },
    ]);
    await insertLineUp(tx, ensemble.id, startingLineUp(ensemble.type, 'en'));
    for (const [role, entries] of Object.entries(chairs)) {
      const role_id = await roleId(tx, ensemble.id, role);
      const members = entries
        .flatMap(entry => (typeof entry === 'number' ? Array<Chair>(entry).fill({}) : entry))
        .map(chair => ({
          ensemble_id: ensemble.id,
          role_id,
          user_id: chair.user ?? unseated.shift(),
          is_leader: chair.leads ?? false,
          status: chair.status ?? 'permanent',
          permission: chair.permission ?? 'member',
          board_position: chair.board ?? null,
          state: 'active',
          state_since: founded,
        }));
      await insertRows(tx, 'memberships', members);
    }
  }

  for (const { ensembleId, name, email, role } of INVITATIONS) {
    await tx.run(
      `INSERT INTO invitations (ensemble_id, name, email, role_id, invited_by, expires_at)
       SELECT $1, $2, $3, $4, user_id, now() + $5 * interval '1 day'
       FROM memberships WHERE ensemble_id = $1 AND permission = 'admin'`,
      [ensembleId, name, email, await roleId(tx, ensembleId, role), LIMITS.invitationDays],
    );
  }
}
