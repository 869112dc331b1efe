import { DAY, HOUR } from '@ripieno/contract/durations';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithProject } from '../../../test/server/schedule.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

/** Two horn sectionals. The first has started; Ann answered yes to it, Bob late and Cat nothing. */
async function createStartedSectional() {
  const band = await bandWithProject(server);
  const ann = await band.join({ role: 'Horn 1', name: 'Ann' });
  const bob = await band.join({ role: 'Horn 2', name: 'Bob' });
  const cat = await band.join({ role: 'Horn 3', name: 'Cat' });
  const [event, nextEvent] = await band.plan({
    repeatUntil: '2027-03-09',
    sectionIds: [band.sectionIdOf('Horn 1')],
  });
  await ok(ann.post(`/events/${event.id}/rsvp`, { answer: 'yes' }));
  await ok(bob.post(`/events/${event.id}/rsvp`, { answer: 'late' }));
  server.now = new Date(event.startsAt);

  const path = `/events/${event.id}/roll-call`;
  return {
    band,
    ann,
    bob,
    cat,
    event,
    nextEvent,
    saveMark: (player, presence) =>
      band.admin.put(path, { marks: [{ userId: player.id, presence }] }),
    listPresences: async () =>
      (await ok(band.admin.get(path))).entries.map(({ presence }) => presence),
    getGrid: () => ok(band.admin.get(`/projects/${band.project.id}/attendance`)),
  };
}

const findMember = (grid, player) => grid.members.find(({ userId }) => userId === player.id);

describe('roll call', () => {
  test('is prefilled from the answers', async () => {
    const { listPresences } = await createStartedSectional();
    expect(await listPresences()).toEqual(['present', 'late', 'absent']);
  });

  test('leaves the answers unchanged', async () => {
    const { band, ann, event, saveMark } = await createStartedSectional();
    await ok(saveMark(ann, 'absent'));
    expect((await band.answerOf(event, ann)).answer).toBe('yes');
  });

  test('saves a mark whose userId is in upper case', async () => {
    const { ann, saveMark, listPresences } = await createStartedSectional();
    await ok(saveMark({ id: ann.id.toUpperCase() }, 'absent'));
    expect(await listPresences()).toEqual(['absent', 'late', 'absent']);
  });

  test('keeps the marks of two concurrent saves', async () => {
    const { ann, cat, saveMark, listPresences } = await createStartedSectional();
    await listPresences();
    await Promise.all([ok(saveMark(ann, 'absent')), ok(saveMark(cat, 'present'))]);
    expect(await listPresences()).toEqual(['absent', 'late', 'present']);
  });

  test('opens two hours before the start', async () => {
    const { ann, event, saveMark } = await createStartedSectional();
    server.now = new Date(Date.parse(event.startsAt) - 2 * HOUR - 1);
    expect(await outcome(saveMark(ann, 'present'))).toBe('409 roll_call_too_early');
    await server.advance(1);
    expect(await outcome(saveMark(ann, 'present'))).toBe('200');
  });

  test('is refused for a cancelled event', async () => {
    const { band, ann, event, saveMark } = await createStartedSectional();
    await band.cancel(event);
    expect(await outcome(saveMark(ann, 'present'))).toBe('409 event_cancelled');
  });

  test('does not mark a player absent who joined after the event', async () => {
    const { band, ann, saveMark, listPresences } = await createStartedSectional();
    await server.advance(DAY);
    await band.join({ role: 'Horn 4', name: 'Dan' });
    await ok(saveMark(ann, 'present'));
    expect(await listPresences()).toEqual(['present', 'late', 'absent', null]);
  });

  test('refuses a mark for a user outside the ensemble', async () => {
    const { saveMark } = await createStartedSectional();
    expect(await outcome(saveMark(await server.person(), 'present'))).toBe('404 not_found');
  });

  test('ignores a mark for a member who has just left', async () => {
    const { band, cat, saveMark, listPresences } = await createStartedSectional();
    await ok(cat.post(`/ensembles/${band.id}/leave`));
    await ok(saveMark(cat, 'present'));
    expect(await listPresences()).toEqual(['present', 'late']);
  });
});

describe('grid', () => {
  test('shows marks where a roll call was taken, and answers elsewhere', async () => {
    const { ann, nextEvent, saveMark, getGrid } = await createStartedSectional();
    await ok(ann.post(`/events/${nextEvent.id}/rsvp`, { answer: 'no' }));
    await ok(saveMark(ann, 'absent'));
    expect((await getGrid()).members).toMatchObject([
      { name: 'Ann', cells: ['absent', 'no'] },
      { name: 'Bob', cells: ['came_late', 'pending'] },
      { name: 'Cat', cells: ['absent', 'pending'] },
      { name: 'Ada Admin', cells: [null, null] },
    ]);
  });

  test('computes presence rates from marks and yes rates from answers', async () => {
    const { ann, nextEvent, saveMark, getGrid } = await createStartedSectional();
    await ok(ann.post(`/events/${nextEvent.id}/rsvp`, { answer: 'no' }));
    await ok(saveMark(ann, 'absent'));
    const grid = await getGrid();
    expect(grid).toMatchObject({ presenceRate: 33, yesRate: 67 });
    expect(grid.events).toMatchObject([
      { presenceRate: 33, yesRate: 100 },
      { presenceRate: null, yesRate: 0 },
    ]);
    expect(findMember(grid, ann)).toMatchObject({ presenceRate: 0, yesRate: 50 });
  });

  test('has members without cells for a project without events', async () => {
    const { band, ann } = await createStartedSectional();
    const { theme, startDate, endDate } = band.project;
    const project = await ok(
      band.admin.post(`/ensembles/${band.id}/projects`, { theme, startDate, endDate }),
    );
    const grid = await ok(band.admin.get(`/projects/${project.id}/attendance`));
    expect(findMember(grid, ann).cells).toEqual([]);
  });

  test('omits cancelled events', async () => {
    const { band, event, nextEvent, getGrid } = await createStartedSectional();
    await band.cancel(nextEvent);
    expect((await getGrid()).events).toMatchObject([{ id: event.id }]);
  });

  test('has no cell for an event before the member joined', async () => {
    const { band, getGrid } = await createStartedSectional();
    await server.advance(DAY);
    const newcomer = await band.join({ role: 'Horn 4' });
    expect(findMember(await getGrid(), newcomer).cells).toEqual([null, 'pending']);
  });

  test('keeps a mark after the member changes section', async () => {
    const { band, ann, saveMark, getGrid } = await createStartedSectional();
    await ok(saveMark(ann, 'present'));
    await ok(band.admin.patch(`/members/${ann.membershipId}`, { roleId: band.roleId('Flute 1') }));
    expect(findMember(await getGrid(), ann).cells).toEqual(['present', null]);
  });
});

describe('CSV export', () => {
  async function downloadRows(band) {
    const csv = await ok(band.admin.get(`/projects/${band.project.id}/attendance.csv`));
    return Papa.parse<string[]>(csv).data;
  }

  test('has a row for each member and a column for each event', async () => {
    const { band, ann, saveMark } = await createStartedSectional();
    await ok(saveMark(ann, 'present'));
    expect((await downloadRows(band)).slice(0, 2)).toEqual([
      [
        'Name',
        'Section',
        'Role',
        'Came (%)',
        'Said yes (%)',
        '2027-03-02 Rehearsal',
        '2027-03-09 Rehearsal',
      ],
      ['Ann', 'Horns', 'Horn 1', '100', '100', 'Present', 'No answer'],
    ]);
  });

  test('escapes a name that a spreadsheet would run as a formula', async () => {
    const { band } = await createStartedSectional();
    await band.join({ role: 'Flute 1', name: '=1+1' });
    expect((await downloadRows(band))[1][0]).toBe("'=1+1");
  });
});
