import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { addressOf } from '../../dev/support/postgres.ts';
import { ok } from '../server/client.ts';
import { silence, tinyPdf, upload } from '../server/files.ts';
import { expect, PHONE, test } from './support/fixtures.ts';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function chooseFile(page: Page, button: string, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** A band whose project plays these pieces. */
async function bandPlaying(stage, titles: string[]) {
  const band = await stage.band();
  const project = await band.project();
  const pieces = [];
  for (const title of titles) {
    const piece = await ok(
      band.admin.post(`/ensembles/${band.id}/submissions`, { title, composer: 'Anon' }),
    );
    await ok(band.admin.post(`/projects/${project.id}/program`, { pieceId: piece.id }));
    pieces.push(piece);
  }
  return { ...band, project, pieces };
}

test('an organizer builds a program, and learns what became of a submission', async ({
  stage,
  open,
  site,
}) => {
  const other = await bandPlaying(stage, ['new world simphony']);
  const { admin, project, event } = await bandPlaying(stage, []);
  await promisify(execFile)(
    process.execPath,
    ['server/dist/host.js', 'appoint-moderator', other.admin.email],
    { env: { ...process.env, DATABASE_URL: addressOf(site.database) } },
  );
  const desk = await open(other.admin, '/app/home');
  await desk.getByRole('link', { name: 'Moderation' }).click();
  async function review(title: RegExp, verdict: string) {
    const row = desk.getByRole('button', { name: title });
    if ((await row.getAttribute('aria-expanded')) === 'false') await row.click();
    await row.locator('..').getByRole('button', { name: verdict }).click();
  }
  await review(/^new world/, 'Correct');
  await desk.getByLabel('Title').fill('Symphony no. 9');
  await desk.getByLabel('Composer').fill('Antonín Dvořák');
  await press(desk, 'Correct and approve');
  await expect(desk.getByText('“Symphony no. 9” is in the catalog')).toBeVisible();

  const page = await open(admin, `/app/projects/${project.id}?tab=program`, PHONE);
  await press(page, 'Add piece');
  await page.getByRole('searchbox').fill('dvorak symphny 9');
  await press(page, /^Symphony no. 9/);
  await expect(page.getByRole('searchbox')).toBeEmpty();
  await page.getByRole('searchbox').fill('Largo');
  await press(page, 'Submit a new piece');
  await page.getByLabel('Title', { exact: true }).fill('Largo from Symphony 9');
  await page.getByLabel('Composer', { exact: true }).fill('Dvorak');
  await press(page, 'Submit and add');
  await expect(page.getByText('Is it one of these?')).toBeVisible();
  await press(page, 'No, submit mine');
  await expect(page.getByRole('searchbox')).toBeEmpty();
  await press(page, 'Done');
  await expect(page.getByText('Ready to use, not yet in the catalog')).toBeVisible();

  await press(page, 'Edit order');
  const down = page.getByRole('button', { name: 'Move Symphony no. 9 down' });
  await down.press('Enter');
  await expect(page.getByText('Symphony no. 9 is now number 2.')).toBeVisible();
  await expect(down).toBeFocused();

  await desk.reload();
  await review(/^Largo/, 'Reject');
  await desk.getByLabel('Reason').fill('A single movement');
  await desk.getByLabel('Reason').press('Enter');
  await expect(desk.getByText(/was rejected/)).toBeVisible();
  await page.goto(`/app/events/${(await event({ projectId: project.id })).id}`);
  await page.getByText('Antonín Dvořák').scrollIntoViewIfNeeded();
  await press(page, /^1 Largo/);
  await expect(page.getByText(/keeps it. Reason: A single movement/)).toBeVisible();
});

test('a librarian uploads a part, fills a hole with it and replaces it', async ({
  stage,
  open,
  mailbox,
}) => {
  const { admin, project, join } = await bandPlaying(stage, ['Finlandia']);
  await join({ role: 'Horn 1' });
  const third = await join({ role: 'Horn 3' });
  const page = await open(admin, `/app/projects/${project.id}?tab=parts`);
  await press(page, 'Only missing');
  await press(page, 'Horn 1 has no part for Finlandia');
  await press(page, 'Upload a part for Horn 1');
  await chooseFile(page, 'Add files', 'Cor 1.pdf', await tinyPdf());
  await expect(page.getByRole('button', { name: 'Remove Cor 1.pdf' })).toBeVisible();
  await press(page, 'Save part');
  await press(page, 'Horn 3 has no part for Finlandia');
  await press(page, 'Horn 1');
  await expect(page.getByText(/^Every member with a role has music/)).toBeVisible();
  await mailbox.take(third.email, /has new music/);

  await press(page, 'Finlandia');
  await press(page, /^Horn 1 Horn 1, Horn 3/);
  await press(page, 'Replace or edit');
  await chooseFile(page, 'Add files', 'Cor 你好.pdf', await tinyPdf(['1', '2']));
  await expect(page.getByRole('button', { name: 'Remove Cor 你好.pdf' })).toBeVisible();
  await press(page, 'Save part');
  await chooseFile(page, 'Add recordings', 'Slowly.wav', silence());
  await expect(page.getByRole('button', { name: 'Play Slowly.wav' })).toBeVisible();

  const { links } = await mailbox.take(third.email, /has replaced your music/);
  const stand = await open(third, new URL(links[0]).pathname, PHONE);
  await expect(stand.getByRole('img', { name: 'Page 1 of 2' })).toBeVisible();
});

test('a part is replaced from the grid', async ({ stage, open }) => {
  const { admin, project, pieces, roleId } = await bandPlaying(stage, ['Pavane']);
  const piecePath = `/pieces/${pieces[0].id}`;
  const { fileKey } = await upload(admin);
  await ok(admin.post(`${piecePath}/parts`, { fileKey, roleIds: [roleId('Piccolo')] }));
  const page = await open(admin, `/app/projects/${project.id}?tab=parts`, PHONE);

  await press(page, 'Piccolo has a part for Pavane');
  await press(page, 'Replace Piccolo');
  await chooseFile(page, 'Add files', 'Corrected.pdf', await tinyPdf());
  await expect(page.getByRole('button', { name: 'Remove Corrected.pdf' })).toBeVisible();
  await press(page, 'Save part');
  await expect(page.getByText('Part saved')).toBeVisible();
  expect((await ok(admin.get(piecePath))).parts).toMatchObject([
    { file: { name: 'Corrected.pdf' } },
  ]);
});

test('a player saves their folder and plays through it', async ({ stage, open }) => {
  const { admin, pieces, join, roleId } = await bandPlaying(stage, ['Overture', 'Tacet', 'Galop']);
  const player = await join({ role: 'Trumpet 2' });
  for (const [piece, role] of [
    [pieces[0], 'Trumpet 1'],
    [pieces[0], 'Trumpet 2'],
    [pieces[2], 'Trumpet 2'],
  ]) {
    const { fileKey } = await upload(admin, 'Part.pdf', tinyPdf(['1', '2']));
    await ok(admin.post(`/pieces/${piece.id}/parts`, { fileKey, roleIds: [roleId(role)] }));
  }
  const page = await open(player, '/app/home', PHONE);
  await page.getByRole('link', { name: 'Parts' }).click();
  await press(page, 'Save all');
  await expect(page.getByRole('img', { name: 'Saved for offline' })).toHaveCount(2);
  await press(page, /^1 Overture/);
  await expect(page.getByText(/^Part Trumpet/)).toHaveText(['Part Trumpet 2 · 2 pages']);

  await press(page, 'Open Trumpet 2');
  async function expectPage(title: string, number: number) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(page.getByRole('img', { name: `Page ${number} of 2` })).toBeVisible();
  }
  await expectPage('Overture', 1);
  await page.keyboard.press('PageDown');
  await expect(page.getByText('Next: Galop')).toBeVisible();
  await page.keyboard.press('PageDown');
  await expectPage('Galop', 1);
  await page.reload();
  await expectPage('Galop', 1);
  await page.keyboard.press('PageUp');
  await expectPage('Overture', 2);

  await press(page, 'Back');
  await press(page, /^Whole folder/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('menuitem', { name: 'Download' }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('Music from the Movies.pdf');
  expect((await PDFDocument.load(await readFile(await download.path()))).getPageCount()).toBe(4);
});
