import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { testServer } from '../../../test/server/test-server.ts';
import { findCommand } from './commands.ts';

const server = testServer();

const host = async (name: string, ...values: string[]) =>
  findCommand(name, values).run(server.db, ...values);

async function load(content: string | Buffer) {
  const folder = await mkdtemp(join(tmpdir(), 'ripieno-list-'));
  await writeFile(join(folder, 'list'), content);
  return host('load-repertoire', join(folder, 'list')).finally(() =>
    rm(folder, { recursive: true }),
  );
}

test('a confirmed account moderates from its appointment to its dismissal', async () => {
  const person = await server.person();
  await host('appoint-moderator', person.email.toUpperCase());
  expect(await outcome(person.get('/submissions'))).toBe('200');
  await host('dismiss-moderator', person.email);
  expect(await outcome(person.get('/submissions'))).toBe('403 moderators_only');

  await server.db.run('UPDATE users SET email_confirmed = false WHERE id = $1', [person.id]);
  await expect(host('appoint-moderator', person.email)).rejects.toThrow('No account has confirmed');
  await expect(host('appoint-moderator')).rejects.toThrow('Usage');
});

test('a list as a French spreadsheet saves it loads once, and its pieces can be found', async () => {
  const lines = [
    'Répertoire 2027;;;',
    '',
    'N°;Compositeur;TITRE ;Arr.',
    '1;Hector Berlioz; Les Nuits  d’été ;-',
    ';;;',
    '2;Gabriel Fauré;"Après un rêve; mélodie";Léo Légato',
  ];
  const file = iconv.encode(lines.join('\r\n'), 'windows-1252');
  expect(await load(file)).toBe('Added: 2. Already listed or submitted: 0. Skipped: 0.');
  expect(await load(file)).toBe('Added: 0. Already listed or submitted: 2. Skipped: 0.');

  const { id, admin } = await server.band();
  expect((await ok(admin.get(`/ensembles/${id}/catalog?q=berlios+ete`))).pieces).toMatchObject([
    { title: 'Les Nuits d’été', composer: 'Hector Berlioz', arranger: '' },
  ]);
});

test('rows that cannot be read are named, and a list without headings is refused', async () => {
  expect((await load('title,composer\nAir,Anon\nJig,\nPavane, op. 50,Faure')).split('\n')).toEqual([
    'Row 3 has no composer.',
    'Row 4 has more cells than there are headings.',
    'Added: 1. Already listed or submitted: 0. Skipped: 2.',
  ]);
  await expect(load('Air,Anon')).rejects.toThrow('No row has the headings “Title” and “Composer”.');
});
