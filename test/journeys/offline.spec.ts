import type { Page } from '@playwright/test';
import { ok } from '../server/client.ts';
import { tinyPdf, upload } from '../server/files.ts';
import { expect, PHONE, test } from './support/fixtures.ts';

const WITH_SERVICE_WORKER = { serviceWorkers: 'allow' };

test.use(WITH_SERVICE_WORKER);

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

const waitForServiceWorker = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });

const waitUntilStored = (page: Page, text: string) =>
  expect
    .poll(() => page.evaluate(() => localStorage.getItem('offline-cache') ?? ''))
    .toContain(text);

const hasWaitingUpdate = (page: Page) =>
  page.evaluate(async () => !!(await navigator.serviceWorker.getRegistration()).waiting);

/** A changed script URL installs as a new release. Later page loads register that URL too. */
async function publishRelease(page: Page) {
  const scriptUrl = '/app/service-worker.js?release=2';
  await page.context().addInitScript(url => {
    const { serviceWorker } = navigator;
    serviceWorker.register = serviceWorker.register.bind(serviceWorker, url, {});
  }, scriptUrl);
  await page.evaluate(url => navigator.serviceWorker.register(url), scriptUrl);
}

/** An update activates once the old worker stops, and under DevTools an idle one never does. */
async function stopServiceWorkers(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('ServiceWorker.enable');
  await session.send('ServiceWorker.stopAllWorkers');
}

/** Headless Chromium never hides a tab by itself. */
const setTabHidden = (page: Page, isHidden: boolean) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);

async function createBandWithPart(stage) {
  const band = await stage.band();
  const { admin } = band;
  const player = await band.join({ role: 'Horn 1' });
  const event = await band.event({ title: 'Tutti', notes: 'Bring a pencil' });
  const name = { title: 'Finlandia', composer: 'Anon' };
  const piece = await ok(admin.post(`/ensembles/${band.id}/submissions`, name));
  await ok(admin.post(`/projects/${event.projectId}/program`, { pieceId: piece.id }));
  const { fileKey } = await upload(admin, 'Part.pdf', tinyPdf(['1']));
  await ok(admin.post(`/pieces/${piece.id}/parts`, { fileKey, roleIds: [band.roleId('Horn 1')] }));
  const { parts } = await ok(admin.get(`/pieces/${piece.id}`));
  return { admin, player, event, part: parts[0] };
}

async function saveAllParts(page: Page) {
  await page.getByRole('link', { name: 'Parts' }).click();
  await getButton(page, 'Save all').click();
  await expect(page.getByRole('img', { name: 'Saved for offline' })).toBeVisible();
}

test('a player reads and answers offline across reloads, and the answer is applied once', async ({
  stage,
  open,
}) => {
  const { player, event } = await createBandWithPart(stage);
  const page = await open(player, '/app/home', { ...PHONE, ...WITH_SERVICE_WORKER });
  const answerStatuses: number[] = [];
  page.on('response', response => {
    if (response.url().endsWith('/rsvp')) answerStatuses.push(response.status());
  });
  await saveAllParts(page);
  await Promise.all([waitForServiceWorker(page), waitUntilStored(page, 'Bring a pencil')]);

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();
  await getButton(page, /^1 Finlandia/).click();
  await getButton(page, 'Open Horn 1').click();
  await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible();

  await page.goto('/app/home');
  await expect(page.getByText(/^You are offline/)).toBeVisible();
  await getButton(page, 'Late').click();
  await page.reload();
  await expect(getButton(page, 'Late')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByText('Waiting to be sent')).toBeVisible();
  await page.getByText('Tutti').click();
  await expect(page.getByText('Bring a pencil')).toBeVisible();
  await expect(getButton(page, /Finlandia/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Waiting to be sent')).toHaveCount(0);
  expect((await ok(player.get(`/events/${event.id}`))).answer).toBe('late');
  expect(answerStatuses).toEqual([200]);
});

test('a saved part that is replaced is exchanged for the new file', async ({ stage, open }) => {
  const { admin, player, part } = await createBandWithPart(stage);
  const page = await open(player, '/app/home', { ...PHONE, serviceWorkers: 'block' });
  await saveAllParts(page);
  await waitUntilStored(page, 'pieceIdByFileKey');

  const { fileKey } = await upload(admin, 'Corrected.pdf', tinyPdf(['1', '2']));
  await ok(admin.put(`/parts/${part.id}`, { fileKey, roleIds: [part.roleId] }));
  const listStoredFileKeys = () =>
    page.evaluate(async () => {
      const requests = await (await caches.open('ripieno-files')).keys();
      return requests.map(({ url }) => url.split('/').at(-1));
    });
  await expect.poll(listStoredFileKeys).toEqual([fileKey]);
});

test('a sign-out that does not reach the server still signs out the other tabs', async ({
  stage,
  open,
}) => {
  const band = await stage.band();
  const accountTab = await open(band.admin, '/app/account', { serviceWorkers: 'block' });
  await expect(getButton(accountTab, 'Sign out')).toBeVisible();
  const homeTab = await accountTab.context().newPage();
  await homeTab.goto('/app/home');
  await expect(homeTab.getByRole('link', { name: 'Parts' })).toBeVisible();

  await accountTab.route('**/auth/logout', route => route.abort('internetdisconnected'));
  await getButton(accountTab, 'Sign out').click();
  await expect(getButton(homeTab, 'Sign in')).toBeVisible();
});

test('an update waits while any tab has an unsaved form, then applies itself', async ({
  stage,
  open,
}) => {
  const band = await stage.band();
  const homeTab = await open(band.admin, '/app/home', WITH_SERVICE_WORKER);
  await waitForServiceWorker(homeTab);
  const editorTab = await homeTab.context().newPage();
  await editorTab.goto(`/app/ensembles/${band.id}/new-project`);
  await editorTab.getByLabel('Theme').fill('Unsaved theme');

  await publishRelease(homeTab);
  await expect.poll(() => hasWaitingUpdate(homeTab)).toBe(true);
  await setTabHidden(editorTab, true);
  await homeTab.reload();
  await expect(homeTab.getByRole('link', { name: 'Parts' })).toBeVisible();
  await expect(editorTab.getByLabel('Theme')).toHaveValue('Unsaved theme');
  const controllerUrl = await editorTab.evaluate(
    () => navigator.serviceWorker.controller.scriptURL,
  );
  expect(controllerUrl).not.toContain('release=2');

  await editorTab.close();
  let hasReloaded = false;
  homeTab.once('load', () => (hasReloaded = true));
  // Retried, because a request from the page restarts the old worker.
  await expect(async () => {
    await stopServiceWorkers(homeTab);
    await setTabHidden(homeTab, true);
    await expect.poll(() => hasReloaded, { timeout: 3000 }).toBe(true);
  }).toPass({ timeout: 60_000 });
});

test('the service worker shows a notification, and a tap opens its screen', async ({
  stage,
  open,
}) => {
  const band = await stage.band();
  const player = await band.join({ role: 'Horn 1' });
  const event = await band.event();
  const page = await open(player, '/app/parts', { permissions: ['notifications'] });
  await waitForServiceWorker(page);

  await ok(band.admin.post(`/events/${event.id}/cancel`, { reason: 'Snow' }));
  const [worker] = page.context().serviceWorkers();
  const countNotifications = () =>
    worker.evaluate(async () => (await self.registration.getNotifications()).length);
  await expect.poll(countNotifications).toBe(1);

  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const click = new NotificationEvent('notificationclick', { notification });
    // A synthetic event may neither extend the worker's lifetime nor focus a tab.
    click.waitUntil = promise => promise.catch(() => {});
    self.dispatchEvent(click);
  });
  await expect(page).toHaveURL(`/app/events/${event.id}`);
});

test('the manifest meets the criteria for installation', async ({ page }) => {
  await page.goto('/app/sign-in');
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Every Playwright context is incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons) {
    expect((await page.request.get(`/app/${src}`)).headers()['content-type']).toBe('image/png');
  }
});

test('a signed-out first visit logs no console error', async ({ page }) => {
  await page.goto('/app/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  const errors = (await page.consoleMessages()).filter(message => message.type() === 'error');
  expect(errors.map(message => message.text())).toEqual([]);
});
