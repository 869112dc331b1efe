import ical from 'node-ical';
import { expect, PHONE, test } from './support/fixtures.ts';
import { inDays, newAddress, PASSWORD } from './support/stage.ts';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });
const text = (scope, words) => scope.getByText(words).filter({ visible: true });
const answerGroups = page => page.getByRole('group', { name: /^Your answer for/ });

/** Matches "2 March" but not "12 March". */
const dayPattern = date =>
  new RegExp(
    `\\b${new Date(date).toLocaleDateString('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' })}\\b`,
  );
const eventRow = (page, date) => page.getByRole('button', { name: dayPattern(date) });
const answerFor = (page, date, answer) =>
  button(page.getByRole('group', { name: dayPattern(date) }), answer);

function nextTwoMonths() {
  const today = new Date();
  const first = Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + 1, 1);
  const last = Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + 3, 0);
  const days = [];
  for (const day = new Date(first); day.getTime() <= last; day.setUTCDate(day.getUTCDate() + 1)) {
    days.push(day.toISOString().slice(0, 10));
  }
  return {
    firstDay: days[0],
    lastDay: days.at(-1),
    tuesdays: days.filter(day => new Date(day).getUTCDay() === 2),
  };
}

/** The starts in a feed as an independent parser reads them, on a clock in Paris. */
async function startsInFeed(url) {
  const calendar = ical.sync.parseICS(await (await fetch(url)).text());
  return Object.values(calendar)
    .filter(entry => entry.type === 'VEVENT')
    .map(event => event.start.toLocaleString('sv', { timeZone: 'Europe/Paris' }))
    .sort();
}

test('a new band plans a term of rehearsals, and its player answers and subscribes', async ({
  page: organizer,
  open,
  mailbox,
}) => {
  const { firstDay, lastDay, tuesdays } = nextTwoMonths();
  // The first Tuesday may be close enough for the reminder job to write about it.
  const [, answeredInApp, answeredByEmail, cancelled] = tuesdays;
  const organizerAddress = newAddress('Odile');
  const playerAddress = newAddress('Paul');
  const total = words => organizer.getByRole('img', { name: words, exact: true });

  await test.step('the organizer signs up and creates a wind band', async () => {
    await organizer.goto('/');
    await button(organizer, 'Create an account').click();
    await field(organizer, 'Your name').fill('Odile Organizer');
    await field(organizer, 'Email address').fill(organizerAddress);
    await field(organizer, 'Password').fill(PASSWORD);
    await button(organizer, 'Create account').click();
    await button(organizer, 'Create an ensemble').click();
    await field(organizer, 'Name').fill('Harmonie du Canal');
    await organizer.getByRole('radio', { name: 'Wind band' }).click();
    await expect(organizer.getByRole('button', { name: /^Time zone: .*Paris/ })).toBeVisible();
    await button(organizer, 'Create ensemble').click();
  });

  await test.step('she adds a project, and all its Tuesdays in one step', async () => {
    await button(organizer, 'Add a project').click();
    await field(organizer, 'Theme').fill('Music from the Movies');
    await field(organizer, 'First day').fill(firstDay);
    await field(organizer, 'Last day').fill(lastDay);
    await button(organizer, 'Create project').click();
    await button(organizer, 'Add events').click();
    await field(organizer, 'Date').fill(tuesdays[0]);
    await organizer.getByRole('switch', { name: 'Repeat weekly' }).click();
    await expect(organizer.getByRole('checkbox', { checked: true })).toHaveCount(tuesdays.length);
    await field(organizer, 'Venue').fill('School hall');
    await button(organizer, `Create ${tuesdays.length} events`).click();
    await expect(text(organizer, `· ${tuesdays.length} events`)).toBeVisible();
  });

  await test.step('she confirms her address and invites a player', async () => {
    await button(organizer, 'Invite members').click();
    await field(organizer, 'Six-digit code').fill(await mailbox.code(organizerAddress));
    await button(organizer, 'Confirm').click();
    await field(organizer, 'Email address').fill(playerAddress);
    await organizer.getByRole('button', { name: /^Role:/ }).click();
    await organizer.getByRole('radio', { name: 'Flute 1' }).click();
    await button(organizer, 'Send invitation').click();
    await expect(text(organizer, `Invitation sent to ${playerAddress}`)).toBeVisible();
    await button(organizer, 'Done').click();
  });

  const invitation = await mailbox.take(playerAddress, /\/invitation\//);
  const player = await open(
    null,
    invitation.links.find(link => link.includes('/invitation/')),
    PHONE,
  );

  await test.step('the player signs up from the email', async () => {
    await field(player, 'Your name').fill('Paul Player');
    await field(player, 'Password (optional)').fill(PASSWORD);
    await button(player, 'Create account and join').click();
    await expect(eventRow(player, answeredInApp)).toContainText('19:30–21:30 · School hall');
  });

  await test.step('he answers in the app, and her list follows without a reload', async () => {
    await eventRow(organizer, answeredInApp).click();
    await expect(total('Pending: 2')).toBeVisible();
    await answerFor(player, answeredInApp, 'Yes').click();
    await expect(answerFor(player, answeredInApp, 'Yes')).toHaveAttribute('aria-pressed', 'true');
    await expect(total('Yes: 1')).toBeVisible();
  });

  await test.step('she asks about another rehearsal, and he answers from the email', async () => {
    await eventRow(organizer, answeredByEmail).click();
    await button(organizer, 'Remind 2').click();
    await button(organizer, 'Ask now').click();
    const request = await mailbox.take(playerAddress, /\/answer\//);
    const mailReader = await open(null, 'about:blank', PHONE);
    await mailReader.setContent(request.html);
    await mailReader.getByRole('link', { name: /late/i }).click();

    await expect(total('Late: 1')).toBeVisible();
    await organizer.getByRole('button', { name: /^Flutes/ }).click();
    await expect(organizer.getByRole('listitem').filter({ hasText: 'Paul Player' })).toContainText(
      /Answered by email.*Late/,
    );
    await expect(answerFor(player, answeredByEmail, 'Late')).toHaveAttribute(
      'aria-pressed',
      'true',
    );
  });

  await test.step('his feed holds every rehearsal, until one is cancelled', async () => {
    await button(player, 'More').click();
    await player.getByRole('menuitem', { name: 'Calendar feed' }).click();
    const feed = await text(player, /\.ics$/).innerText();
    const startsOn = days => days.map(day => `${day} 19:30:00`);
    expect(await startsInFeed(feed)).toEqual(startsOn(tuesdays));

    await eventRow(organizer, cancelled).click();
    await button(organizer, 'Cancel event').click();
    await field(organizer, 'Reason').fill('The hall is being painted');
    await button(organizer, 'Cancel this event').click();
    await mailbox.take(playerAddress, /The hall is being painted/);
    expect(await startsInFeed(feed)).toEqual(startsOn(tuesdays.filter(day => day !== cancelled)));

    await button(player, 'Back').click();
    await expect(eventRow(player, cancelled)).toContainText('Cancelled: The hall is being painted');
  });
});

test('quick taps show at once, end on the last, and take a note to the organizer', async ({
  stage,
  open,
}) => {
  const band = await stage.band();
  const member = await band.join({ name: 'Hana Horn', role: 'Horn 3' });
  const event = await band.event();
  const page = await open(member, '/app/home', PHONE);

  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/rsvp', route => held.then(() => route.continue()));
  for (const answer of ['Yes', 'Late', 'Yes', 'No']) {
    await button(answerGroups(page), answer).click();
    await expect(button(answerGroups(page), answer)).toHaveAttribute('aria-pressed', 'true');
  }
  release();

  await button(page, 'Add a note').click();
  await field(page, 'Note').fill('Away for work');
  await button(page, 'Save note').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const organizer = await open(band.admin, `/app/events/${event.id}?view=list`, PHONE);
  await organizer.getByRole('button', { name: /Nobody on Horn 3/ }).click();
  await expect(organizer.getByRole('listitem').filter({ hasText: 'Hana Horn' })).toContainText(
    /Away for work.*No/,
  );
});

test("an organizer abroad moves the rest of a series on the ensemble's clock", async ({
  stage,
  open,
}) => {
  const band = await stage.band({ timeZone: 'Asia/Tokyo' });
  const project = await band.project();
  await band.event({
    projectId: project.id,
    startsAt: `${inDays(7)}T19:30:00+09:00`,
    repeatUntil: inDays(21),
  });

  const page = await open(band.admin, `/app/projects/${project.id}`);
  await eventRow(page, inDays(14)).click();
  await button(page, 'Edit event').click();
  await expect(field(page, 'Starts')).toHaveValue('19:30');
  await page.getByRole('radio', { name: 'This and the next one' }).click();
  await field(page, 'Starts').fill('22:00');
  await field(page, 'Ends').fill('01:00');
  await expect(text(page, 'The next day')).toBeVisible();
  await button(page, 'Save').click();

  await expect(eventRow(page, inDays(21))).toContainText('22:00–01:00 (Tokyo)');
  await expect(eventRow(page, inDays(14))).toContainText('22:00–01:00 (Tokyo)');
  await expect(eventRow(page, inDays(7))).toContainText('19:30–21:30 (Tokyo)');
});

test("a project's dates read the same on both sides of the date line", async ({ stage, open }) => {
  const band = await stage.band();
  const year = new Date().getFullYear() + 2;
  const project = await band.project({ startDate: `${year}-03-01`, endDate: `${year}-04-30` });
  for (const timezoneId of ['Pacific/Tongatapu', 'Pacific/Honolulu']) {
    const page = await open(band.admin, '/app/projects', { timezoneId });
    const row = page.getByRole('button', { name: project.theme });
    await expect(row).toContainText(`1 Mar – 30 Apr ${year}`);
  }
});

test('a long Home keeps its place, and draws few rows, while an event is open', async ({
  stage,
  open,
}) => {
  const band = await stage.band();
  const project = await band.project({ endDate: inDays(350) });
  await band.event({ projectId: project.id, repeatUntil: inDays(350) });
  const page = await open(await band.join(), '/app/home', PHONE);

  await eventRow(page, inDays(7)).hover();
  const row = eventRow(page, inDays(7 * 20));
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(row).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await row.click();
  await expect(text(page, 'Whole ensemble')).toBeVisible();
  expect(await page.getByText('Band room').count()).toBeLessThan(25);

  await button(page, 'Back').click();
  await expect(row).toBeInViewport();
});
