import { readFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { silence, tinyPdf, tinyPng, upload } from '../server/files.ts';
import { openFaultyLink } from './support/faulty-link.ts';
import { expect, PHONE, test } from './support/fixtures.ts';
import { scannedPdf, SCANS } from './support/scans.ts';

const drawnPage = (page: Page, name: string) =>
  page.getByRole('img', { name, exact: true }).and(page.locator('[aria-busy=false]'));

/** Moves one finger, or two for a pinch, along the middle of a phone's screen. */
async function slide(page: Page, ...fingers: [from: number, to: number][]) {
  const browser = await page.context().newCDPSession(page);
  for (let step = 0; step <= 5; step++) {
    const touchPoints = fingers.map(([from, to]) => ({
      x: from + ((to - from) * step) / 5,
      y: 370,
    }));
    await browser.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('scans compressed with JBIG2, CCITT and JPEG 2000 are drawn and printed', async ({
  stage,
  open,
}) => {
  const me = await stage.person();
  const { fileKey } = await upload(me, 'Scans.pdf', scannedPdf());
  const page = await open(me, `/app/files/${fileKey}`);

  for (const [index, { Filter }] of SCANS.entries()) {
    const sheet = drawnPage(page, `Page ${index + 1} of 3`).locator('canvas');
    const greys = await sheet.evaluate((canvas: HTMLCanvasElement) =>
      [0.25, 0.75].map(
        across =>
          canvas.getContext('2d').getImageData(canvas.width * across, canvas.height * 0.9, 1, 1)
            .data[0],
      ),
    );
    expect(greys, Filter).toEqual([255, 0]);
    await page.keyboard.press('PageDown');
  }

  const asked = page.evaluate(() => new Promise(resolve => (window.print = resolve)));
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('menuitem', { name: 'Print' }).click();
  await asked;
  const paper = await PDFDocument.load(await page.pdf());
  expect(paper.getPageCount()).toBe(3);
});

test("a ten-page part is played through in a phone's browser", async ({ stage, open }) => {
  const me = await stage.person();
  const bytes = await tinyPdf(Array.from({ length: 10 }, (_, index) => `Page ${index + 1}`));
  const { fileKey } = await upload(me, 'Flûte 你好.pdf', bytes);
  const page = await open(me, `/app/files/${fileKey}`, PHONE);
  const isOn = (number: number) =>
    expect(drawnPage(page, `Page ${number} of 10`)).toBeInViewport({ ratio: 0.99 });

  await isOn(1);
  await slide(page, [300, 60]);
  await isOn(2);
  await page.touchscreen.tap(180, 370);
  await expect(page.getByRole('button', { name: 'Leave full screen' })).toBeVisible();
  for (let number = 2; number < 10; number++) {
    await isOn(number);
    await page.touchscreen.tap(330, 370);
  }
  await isOn(10);
  await page.keyboard.press('ArrowLeft');
  await page.getByRole('button', { name: 'Leave full screen' }).tap();
  await isOn(9);

  await slide(page, [150, 60], [210, 300]);
  await expect
    .poll(async () => (await drawnPage(page, 'Page 9 of 10').boundingBox()).width)
    .toBeGreaterThan(700);

  await page.getByRole('button', { name: 'More' }).click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'Download' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Flûte 你好.pdf');
  expect(await readFile(await download.path())).toEqual(bytes);
});

test('a download cut short is fetched again, and a whole one is kept until signing out', async ({
  stage,
  open,
  site,
  consoleWatch,
}) => {
  consoleWatch.allow(/ERR_CONTENT_LENGTH_MISMATCH|WebSocket/);
  const me = await stage.person();
  const { fileKey } = await upload(me);
  const link = await openFaultyLink(site.url, `/files/${fileKey}`);
  const page = await open(me, `${link.url}/app/files/${fileKey}`);

  await expect(page.getByText('This could not be loaded')).toBeVisible();
  link.cutsShort = false;
  await page.reload();
  await expect(drawnPage(page, 'Page 1 of 1')).toBeVisible();

  link.cutsShort = true;
  await page.reload();
  await expect(drawnPage(page, 'Page 1 of 1')).toBeVisible();

  await page.getByRole('link', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect.poll(() => page.evaluate(() => caches.has('ripieno-files'))).toBe(false);
});

test('a recording plays and seeks', async ({ stage, open }) => {
  const me = await stage.person();
  const { fileKey } = await upload(me, 'Take 1.wav', silence(600 * 8000));
  const page = await open(me, `/app/files/${fileKey}`);
  await page.getByRole('button', { name: 'Play Take 1.wav' }).click();

  const player = page.locator('audio');
  const position = () => player.evaluate((audio: HTMLAudioElement) => audio.currentTime);
  await expect.poll(position).toBeGreaterThan(0);
  await player.evaluate((audio: HTMLAudioElement) => (audio.currentTime = 500));
  await expect.poll(position).toBeGreaterThan(500);
});

test('an upload that failed holds its form back until it is tried again', async ({
  stage,
  open,
}) => {
  const page = await open(await stage.person(), '/app/profile/edit');
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a picture' }).click();
  await page.route('**/uploads', route => route.abort('internetdisconnected'), { times: 1 });
  await (
    await choosing
  ).setFiles({ name: 'Me.png', mimeType: 'image/png', buffer: await tinyPng() });

  const retry = page.getByRole('button', { name: 'Try Me.png again' });
  await expect(retry).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('A file did not upload.')).toBeVisible();

  await retry.click();
  await expect(page.getByRole('button', { name: 'Change picture' })).toBeVisible();
  await expect(page.getByText('A file did not upload.')).toBeHidden();
});
