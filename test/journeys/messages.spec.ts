import { ok } from '../server/client.ts';
import { silence, tinyPdf, upload } from '../server/files.ts';
import { expect, PHONE, test } from './support/fixtures.ts';
import { inDays } from './support/stage.ts';

const MARKUP = '<img src=x onerror=alert(1)><b>Extra rehearsal</b>';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

test('a section message, its poll and a private reply arrive live for two, and never for a third', async ({
  stage,
  open,
  mailbox,
}) => {
  const band = await stage.band();
  await band.project();
  const horn = await band.join({ role: 'Horn 2', name: '<i>Hana</i> Horn' });
  const flute = await band.join({ role: 'Flute 1' });
  const [conductor, hornist, flautist] = await Promise.all([
    open(band.admin, '/app/inbox'),
    open(horn, '/app/home', PHONE),
    open(flute, '/app/inbox', PHONE),
  ]);
  const flautistHeard = [];
  flautist.on('websocket', socket =>
    socket.on('framereceived', frame => flautistHeard.push(frame.payload)),
  );
  await Promise.all([flautist.waitForEvent('websocket'), flautist.reload()]);

  await button(conductor, 'Write to Riverside Winds').click();
  await conductor.getByRole('radio', { name: 'Sections' }).click();
  await conductor.getByRole('checkbox', { name: 'Horns' }).click();
  await expect(shown(conductor, 'Reaches 1 person')).toBeVisible();
  await conductor
    .getByRole('textbox', { name: 'Message' })
    .fill(`${MARKUP}\nBcc: ${flute.email}\nhttps://example.org/map`);
  const chooser = conductor.waitForEvent('filechooser');
  await button(conductor, 'Add files').click();
  await (
    await chooser
  ).setFiles({ name: 'Cuts.pdf', mimeType: 'application/pdf', buffer: await tinyPdf() });
  await conductor.getByRole('switch', { name: 'Add a poll' }).click();
  await conductor.getByLabel('Date 1').fill(inDays(5));
  await conductor.getByLabel('Date 2').fill(inDays(6));
  await conductor.getByLabel('Time 2').fill('10:00');
  await expect(button(conductor, 'Remove Cuts.pdf')).toBeVisible();
  await button(conductor, 'Send').click();
  await button(conductor, /Extra rehearsal/).click();

  await button(hornist, '1 unread').click();
  await button(hornist, /Extra rehearsal/).click();
  await expect(hornist.getByRole('link', { name: 'https://example.org/map' })).toHaveAttribute(
    'href',
    'https://example.org/map',
  );
  await expect(shown(hornist, MARKUP)).toBeVisible();
  await expect(button(hornist, /Cuts\.pdf/)).toBeVisible();
  await hornist.getByRole('radio', { name: /10:00/ }).click();
  await hornist.getByLabel('Write a comment').fill('Mornings suit me');
  await button(hornist, 'Send').click();
  await expect(conductor.getByRole('radio', { name: /10:00, 1 vote/ })).toBeVisible();
  await expect(conductor.getByRole('list', { name: 'Comments' })).toContainText('Mornings suit me');

  await button(hornist, 'Reply privately').click();
  await hornist.getByLabel('Write a message').fill('May I leave at noon?');
  await button(hornist, 'Send').click();
  await conductor.getByRole('tab', { name: 'Private 1' }).click();
  await button(conductor, /<i>Hana<\/i> Horn.*leave at noon/).click();
  await conductor.getByLabel('Write a message').fill('Of course');
  await conductor.keyboard.press('Enter');
  await expect(hornist.getByRole('log')).toContainText('Of course');

  const mail = await mailbox.take(horn.email, /Extra rehearsal/);
  expect(mail.subject).toBe(`Riverside Winds: ${MARKUP}`);
  expect(mail.html).not.toMatch(/<img|<b>/);
  expect(mailbox.to(flute.email).filter(({ text }) => text.includes('Extra rehearsal'))).toEqual(
    [],
  );
  await expect(shown(flautist, 'No messages yet')).toBeVisible();
  expect(flautistHeard).toEqual([]);

  await conductor.getByRole('tab', { name: /Messages/ }).click();
  await expect(button(conductor, 'Read by 1 of 1')).toBeVisible();
  await button(conductor, 'Close the poll').click();
  await button(conductor, /Plan an event/).click();
  await expect(conductor.getByLabel('Date', { exact: true })).toHaveValue(inDays(6));
  await expect(conductor.getByLabel('Starts', { exact: true })).toHaveValue('10:00');
  await expect(conductor.getByLabel('Ends', { exact: true })).toHaveValue('12:00');
});

test('starting a recording stops the one that is playing', async ({ stage, open }) => {
  const { id: ensembleId, admin } = await stage.band();
  const fileKeys = [];
  for (const name of ['Slow.wav', 'Fast.wav'])
    fileKeys.push((await upload(admin, name, silence(60 * 8000))).fileKey);
  const message = await ok(
    admin.post('/messages', { ensembleId, targetKind: 'all', body: 'Listen', fileKeys }),
  );
  const page = await open(admin, `/app/messages/${message.id}`, PHONE);

  await button(page, 'Play Slow.wav').click();
  await expect(page.locator('audio')).toHaveAccessibleName('Slow.wav');
  await button(page, 'Play Fast.wav').click();
  await expect(page.locator('audio')).toHaveAccessibleName('Fast.wav');
});

test('a draft survives a lost reply and a restart, and is posted once', async ({
  stage,
  open,
  consoleWatch,
}) => {
  consoleWatch.allow(/net::ERR_FAILED/);
  const band = await stage.band();
  const page = await open(band.admin, `/app/ensembles/${band.id}/new-message`, {
    ...PHONE,
    serviceWorkers: 'block',
  });
  const text = page.getByRole('textbox', { name: 'Message' });
  await page.route('**/messages', async route => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await text.fill('Black shoes on Sunday');
  await button(page, 'Send').click();
  await expect(shown(page, 'Your draft is kept')).toBeVisible();

  await page.unroute('**/messages');
  await page.reload();
  await expect(text).toHaveValue('Black shoes on Sunday');
  await button(page, 'Send').click();
  await expect(button(page, /Black shoes/)).toBeVisible();
  expect((await ok(band.admin.get('/messages'))).messages).toHaveLength(1);

  await page.goto(`/app/ensembles/${band.id}/new-message`);
  await expect(text).toHaveValue('');
});
