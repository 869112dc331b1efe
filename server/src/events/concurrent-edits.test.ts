import { expect, test } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandWithProject } from '../../../test/server/schedule.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

test('an edit based on an outdated sequence is refused and changes nothing', async () => {
  const band = await bandWithProject(server);
  const [event] = await band.plan();
  const path = `/events/${event.id}`;
  const saveEdit = changes =>
    outcome(band.admin.put(path, { ...event, ...changes, expectedSequence: event.sequence }));

  expect(await saveEdit({ venue: 'Town hall' })).toBe('200');
  expect(await saveEdit({ notes: 'Bring a pencil' })).toBe('409 event_changed');
  expect(await ok(band.admin.get(path))).toMatchObject({ venue: 'Town hall', notes: '' });
});
