import { expect, PHONE, test } from './support/fixtures.ts';

const getButton = (page, name: string) => page.getByRole('button', { name, exact: true });

test('a player copies, replaces and subscribes to their calendar feed', async ({
  stage,
  open,
  request,
}) => {
  const band = await stage.band();
  await band.event({ venue: 'Old fire station' });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(band.admin, '/app/calendar', { ...PHONE, permissions });

  await getButton(page, 'Copy').click();
  await expect(page.getByText('Address copied')).toBeVisible();
  const oldUrl = await page.evaluate(() => navigator.clipboard.readText());
  expect(await (await request.get(oldUrl)).text()).toContain('Old fire station');

  await getButton(page, 'Regenerate address').click();
  await getButton(page, 'Replace').click();
  await expect(page.getByText(oldUrl)).toBeHidden();
  const newUrl = await page.getByText(/\.ics$/).innerText();
  expect((await request.get(oldUrl)).status()).toBe(404);
  expect(await (await request.get(newUrl)).text()).toContain('Old fire station');

  const subscription = page
    .context()
    .waitForEvent('request', sent => sent.url().startsWith('webcal:'));
  await getButton(page, 'Subscribe').click();
  expect((await subscription).url()).toBe(newUrl.replace('http:', 'webcal:'));
});
