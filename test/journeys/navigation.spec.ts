import { expect, PHONE, test } from './support/fixtures.ts';
import { inDays, PASSWORD } from './support/stage.ts';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const place = (page, name) => page.getByRole('navigation').getByRole('link', { name });
const question = page => page.getByRole('dialog', { name: 'Discard your changes?' });

test('a link opens after sign-in, and its back arrow leads up', async ({ stage, open }) => {
  const band = await stage.band();
  const path = `/app/ensembles/${band.id}/invite`;
  const page = await open(null, path, PHONE);
  await page.getByLabel('Email address').fill(band.admin.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(path);
  // A loading screen has its own Back button, which can unmount during a click.
  await expect(page.getByRole('tab', { name: 'By email' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/members');
  await expect(page.getByText('Ada Admin')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/home');
});

test("the browser's Back and Forward retrace the sidebar", async ({ stage, open }) => {
  const page = await open((await stage.band()).admin);
  const trail = ['Home', 'Projects', 'Members', 'Home', 'Account', 'Members', 'Projects'];
  const expectAt = async name => {
    await expect(place(page, name)).toHaveAttribute('aria-current', 'page');
    await expect(page).toHaveURL(`/app/${name.toLowerCase()}`);
  };

  for (const name of trail.slice(1)) {
    await place(page, name).click();
    await expectAt(name);
  }
  for (const name of trail.toReversed().slice(1)) {
    await page.goBack();
    await expectAt(name);
  }
  await page.goForward();
  await expectAt(trail[1]);
});

test('leaving a project by the sidebar keeps the way back', async ({ stage, open }) => {
  const band = await stage.band();
  const project = await band.project();
  const page = await open(band.admin);
  await place(page, 'Projects').click();
  await page.getByRole('button', { name: project.theme }).click();
  await expect(page).toHaveURL(`/app/projects/${project.id}`);
  await place(page, 'Home').click();
  await expect(page).toHaveURL('/app/home');
  await expect(place(page, 'Home')).toHaveAttribute('aria-current', 'page');
  await page.goBack();
  await expect(page.getByRole('heading', { name: project.theme })).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/app/projects');
  await expect(page).toHaveTitle('Projects · Ripieno');
});

test('Home keeps its scroll position while another tab is open', async ({ stage, open }) => {
  const band = await stage.band();
  await band.event({ repeatUntil: inDays(35) });
  await band.event({ startsAt: `${inDays(36)}T18:30:00Z`, venue: 'Town hall' });
  const page = await open(band.admin, '/app/home', PHONE);
  const lastEvent = page.getByRole('button', { name: /Town hall/ });
  await page.getByText('Band room').first().hover();
  await page.mouse.wheel(0, 5000);
  await expect(lastEvent).toBeInViewport();

  await place(page, 'Projects').tap();
  await expect(lastEvent).toBeHidden();
  await place(page, 'Home').tap();
  await expect(lastEvent).toBeInViewport();
});

test('the keyboard cannot reach a tab that was left', async ({ stage, open }) => {
  const page = await open((await stage.band()).admin);
  // An empty Home remounts its header when its data has loaded.
  await expect(button(page, 'More')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const onHome = await button(page, 'More').elementHandle();
  await place(page, 'Account').click();
  await expect(page).toHaveTitle('Account · Ripieno');
  await onHome.focus();
  expect(await onHome.evaluate(element => element === document.activeElement)).toBe(false);
});

test('a dialog asks before it drops what was typed', async ({ stage, open }) => {
  const band = await stage.band();
  const page = await open(band.admin, `/app/events/${(await band.event()).id}`);
  await button(page, 'Cancel event').click();
  await page.getByLabel('Reason').pressSequentially('Snow');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Reason')).toHaveValue('Snow');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test("a detail pane's dialog keeps its text when the window narrows", async ({ stage, open }) => {
  const band = await stage.band();
  await band.event();
  const page = await open(band.admin, '/app/home', { viewport: { width: 1280, height: 768 } });
  await button(page, 'Cancel event').click();
  await page.getByLabel('Reason').pressSequentially('Snow');
  await page.setViewportSize({ width: 768, height: 1280 });
  await expect(page.locator('a[href="/app/members"]')).toHaveCount(0);
  await expect(page.getByLabel('Reason')).toHaveValue('Snow');
});

test('deleting asks after a key press, and needs no question after a hold', async ({
  stage,
  open,
}) => {
  const band = await stage.band();
  const page = await open(band.admin, `/app/projects/${(await band.project()).id}/edit`);
  await button(page, 'Delete project').press('Enter');
  await button(page.getByRole('dialog'), 'Cancel').click();
  await button(page, 'Delete project').hover();
  await page.mouse.down();
  await expect(page.getByText('Project deleted')).toBeVisible();
  await expect(page).toHaveURL('/app/projects');
});

test('every way out of an editor asks about unsaved edits', async ({ stage, open }) => {
  const page = await open((await stage.band()).admin, '/app/projects');
  await button(page, 'New project').click();
  await page.getByLabel('Theme').fill('Half a thought');

  for (const leave of [
    () => button(page, 'Back').click(),
    () => page.goBack(),
    () => place(page, 'Home').click(),
    () => place(page, 'Members').click(),
  ]) {
    await leave();
    await button(question(page), 'Keep editing').click();
    await expect(page).toHaveURL(/new-project$/);
    await expect(page.getByLabel('Theme')).toHaveValue('Half a thought');
  }

  const warning = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await warning).type()).toBe('beforeunload');
  await (await warning).dismiss();

  await page.goBack();
  await button(question(page), 'Discard').click();
  await expect(page).toHaveURL('/app/projects');
});

test('a menu closes on a tap outside it, and leads to Account', async ({ stage, open }) => {
  const page = await open((await stage.band()).admin, '/app/home', PHONE);
  await button(page, 'More').tap();
  await expect(page.getByRole('menu')).toBeVisible();
  const covered = await page.locator('a[href="/app/projects"]').boundingBox();
  await page.touchscreen.tap(covered.x + 20, covered.y + 20);
  await expect(page.getByRole('menu')).toBeHidden();
  await expect(page).toHaveURL('/app/home');

  await button(page, 'More').tap();
  await page.getByRole('menuitem', { name: 'Account' }).tap();
  await expect(page).toHaveTitle('Account · Ripieno');
});

test('the theme is chosen by keyboard, and outlasts a reload', async ({ stage, open }) => {
  const page = await open(await stage.person(), '/app/account');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await page.getByLabel('Light').press('Space');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await page.reload();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('an unknown address says so, and offers the way in', async ({ page }) => {
  await page.goto('/app/no/such/page');
  await button(page, 'Go to the start').click();
  await expect(page).toHaveURL('/app/sign-in');
});
