import { inDatabase } from '../../dev/support/postgres.ts';
import { expect, PHONE, test } from './support/fixtures.ts';
import { PASSWORD } from './support/stage.ts';

test('a lost connection signs nobody out, and what was missed appears after it', async ({
  open,
  stage,
}) => {
  const band = await stage.band();
  const page = await open(band.admin, '/health', { reusePage: false });
  let socket;
  await page.routeWebSocket('**/ws', opened => {
    opened.connectToServer();
    socket = opened;
  });
  await page.goto('/app/members');
  await expect(page.getByRole('button', { name: 'Ada Admin' })).toBeVisible();

  await page.route('**/auth/refresh', route => route.abort('internetdisconnected'));
  await Promise.all([page.waitForEvent('requestfailed'), socket.close()]);
  await band.join({ name: 'Lena Latecomer', role: 'Horn 1' });
  await expect(page.getByRole('button', { name: 'Lena Latecomer' })).toBeHidden();

  await page.unroute('**/auth/refresh');
  await expect(page.getByRole('button', { name: 'Lena Latecomer' })).toBeVisible({
    timeout: 60_000,
  });
});

test('a suspension closes an open app with a notice, and so does signing in', async ({
  open,
  stage,
  site,
}) => {
  const player = await stage.person();
  const page = await open(player, '/health');
  await Promise.all([page.waitForEvent('websocket'), page.goto('/app/home')]);
  await expect(page.getByRole('button', { name: 'Create an ensemble' })).toBeVisible();
  await inDatabase(site.database, db =>
    db.query("UPDATE users SET state = 'suspended' WHERE email = $1", [player.email]),
  );
  const notice = page.getByText('Its profile is hidden and its notifications have stopped.');
  await expect(notice).toBeVisible();

  const other = await open(null);
  await other.getByRole('textbox', { name: 'Email address' }).fill(player.email);
  await other.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await other.getByRole('button', { name: 'Sign in' }).click();
  await expect(other.getByText('Its profile is hidden')).toBeVisible();
});

test('the chosen ensemble outlasts a reload, and shows a member no admin tools', async ({
  open,
  stage,
}) => {
  const own = await stage.band({ name: 'Abbey Winds' });
  const joined = await stage.band({
    name: 'Valley Winds',
    admin: await stage.person({ name: 'Vera Valley' }),
  });
  await joined.join({ person: own.admin, role: 'Horn 1' });
  const page = await open(own.admin, '/app/members', PHONE);
  const invite = page.getByRole('button', { name: 'Invite', exact: true });
  await expect(invite).toBeVisible();

  await page.getByRole('button', { name: 'Switch ensemble: Abbey Winds' }).click();
  await page.getByRole('menu').getByText('Valley Winds').click();
  const founder = page.getByRole('button', { name: 'Vera Valley' });
  await expect(founder).toContainText('No role yet');
  await page.reload();
  await founder.click();
  await expect(page.getByText('Permission Admin')).toBeVisible();
  await expect(page.getByText(joined.admin.email)).toBeHidden();
  await expect(invite).toBeHidden();
});
