import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { ok, type Client } from '../../../test/server/client.ts';
import { bandWithSeating } from '../../../test/server/seating.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

async function printed(reader: Client, path: string) {
  const { bytes } = await reader.get(`${path}.pdf`);
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  expect(pdf.numPages).toBe(1);
  const { items } = await (await pdf.getPage(1)).getTextContent();
  return items
    .map(item => item.str)
    .join(' ')
    .replace(/\s+/g, ' ');
}

test('organizers get every answer, and a member only their own, also in print', async () => {
  const band = await bandWithSeating(server);
  const second = await band.join({ name: 'Sol Second', role: 'Horn 2' });
  await band.fill(await band.create());
  const [event] = await band.plan({ sectionIds: [band.sectionIdOf('Horn 1')] });
  await ok(second.post(`/events/${event.id}/rsvp`, { answer: 'no' }));

  const path = `/events/${event.id}/seating`;
  const seenBy = async (reader: Client) =>
    Object.fromEntries(
      (await ok(reader.get(path))).players.map(player => [
        player.name,
        [player.involved, player.answer],
      ]),
    );
  const others = {
    'Ada Admin': [false, null],
    'Finn Flute': [false, null],
    'Hana Horn': [true, 'pending'],
  };
  expect(await seenBy(band.admin)).toEqual({ ...others, 'Sol Second': [true, 'no'] });
  expect(await seenBy(band.horn)).toEqual({ ...others, 'Sol Second': [true, null] });

  expect(await printed(band.admin, path)).toContain('? Hn 1 Hana Horn ✕ Hn 2 Sol Second');
  expect(await printed(band.horn, path)).toContain('? Hn 1 Hana Horn Hn 2 Sol Second');
});

test('the print keeps names in every European script, and lists those without a seat', async () => {
  const band = await bandWithSeating(server);
  const names = [
    'Łucja Dvořáková',
    'Þór Çağlar',
    'Ștefan Őze',
    'Ελένη Ψάλτη',
    'Ґанна Ђорђевић',
    'Անի Սարյան',
    'ნინო ბერიძე',
  ];
  for (const [at, name] of names.entries())
    await band.join({ name, email: `script${at}@example.org`, role: 'E♭ clarinet' });
  await band.fill(await band.create());
  await band.join({ name: 'Nina Newcomer' });

  const text = await printed(band.horn, band.path);
  for (const name of names) expect(text).toContain(`E♭Cl ${name}`);
  expect(text).toContain('1 member has no seat: Nina Newcomer');
});
