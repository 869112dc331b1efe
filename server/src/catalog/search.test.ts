import { beforeAll, expect, test } from 'vitest';
import { ok } from '../../../test/server/client.ts';
import { listInCatalog } from '../../../test/server/music.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();
const NEW_WORLD = 'Symphony no. 9 in E minor, op. 95, "From the New World"';
let band;

beforeAll(async () => {
  band = await server.band();
  await listInCatalog(server, [
    [NEW_WORLD, 'Antonín Dvořák'],
    ['Symphony no. 8 in G major, op. 88', 'Antonín Dvořák'],
    ['Symphony no. 9 in D minor, op. 125', 'Ludwig van Beethoven'],
    ['First Suite in E♭', 'Gustav Holst'],
    ['Second Suite in F', 'Gustav Holst'],
    ['Requiem', 'Wolfgang Amadeus Mozart'],
    ['Marche slave', 'Pyotr Ilyich Tchaikovsky'],
    ['Little Suite', 'Witold Lutosławski'],
    ['Country Gardens', 'Traditional', 'Percy Grainger'],
    ['茉莉花', 'Traditional'],
    ...Array.from({ length: 104 }, (_, index) => [`Symphony no. ${index + 1}`, 'Joseph Haydn']),
  ]);
});

const titles = async (path: string, query) =>
  (
    await ok(band.admin.get(`/ensembles/${band.id}/${path}?${new URLSearchParams(query)}`))
  ).pieces.map(({ title }) => title);

test.each([
  ['dvorak symphony 9', NEW_WORLD],
  ['9th Symphony DVOŘÁK', NEW_WORLD],
  ['dvorjak symphonie n°9', NEW_WORLD],
  ['new world dvorak largo', NEW_WORLD],
  ['dvor symph 9', NEW_WORLD],
  ['haydn symphony 10', 'Symphony no. 10'],
  ['mozrat', 'Requiem'],
  ['tschaikowsky', 'Marche slave'],
  ['lutoslawski', 'Little Suite'],
  ['holst suite Eb', 'First Suite in E♭'],
  ['grainger', 'Country Gardens'],
  ['茉莉', '茉莉花'],
])('"%s" finds %s first', async (q, title) => {
  expect((await titles('catalog', { q }))[0]).toBe(title);
});

test.each(['', 'xylophonia', `' & | ! :* \\ %`])('"%s" finds nothing', async q => {
  expect(await titles('catalog', { q })).toEqual([]);
});

test.each([
  ['New World Symphony', 'Dvorak, A.', NEW_WORLD],
  ['Suite no. 1 in E-flat for Military Band', 'G. Holst', 'First Suite in E♭'],
  ['Country Gardens', 'English folk tune', 'Country Gardens'],
  ['Fanfare for a Bicycle', 'Nina Novella', undefined],
])('%s by %s is nearest to %s', async (title, composer, nearest) => {
  expect((await titles('catalog/near-matches', { title, composer }))[0]).toBe(nearest);
});
