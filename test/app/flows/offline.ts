import AsyncStorage from '@react-native-async-storage/async-storage';
import { rsvpSchema } from '@ripieno/contract/schedule/answers';
import { eventListSchema, eventSchema } from '@ripieno/contract/schedule/events';
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { phoneFiles } from '../../../phone/services/files.ts';
import { bandWithPiece } from '../../contract/support/music.ts';
import { membersOf } from '../../memory-server/areas/ensembles.ts';
import { files, storeFile } from '../../memory-server/areas/files.ts';
import { mountApp } from '../support/mount-app.tsx';
import { emitNetworkState } from '../support/network-state.ts';
import { chosenAnswers, fillIn, press } from '../support/queries.ts';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const ANSWER_ROUTE = 'POST /events/:id/rsvp';
const WAITING_TEXT = 'Waiting to be sent';
const server = serverForEachTest();

const listStoredFileKeys = async () => (await phoneFiles.persistent.list()).map(({ key }) => key);
const dumpStorage = async () =>
  JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
const waitUntilStored = (text: string) =>
  waitFor(async () => expect(await dumpStorage()).toContain(text));

/** Returns the function that restores the connection. */
function disconnect() {
  const restoreServer = server.faults.unreachable();
  return () => {
    restoreServer();
    emitNetworkState(true);
  };
}

async function restartApp(path?: string) {
  await cleanupAsync();
  await mountApp(server, { at: path });
}

/** Opens only Home, and waits until the offline snapshot is stored. */
async function openSyncedHome(permission = 'member') {
  const band = await bandWithPiece(server);
  const { admin, ensemble, piece, player } = band;
  const members = membersOf(server.world, ensemble.id);
  members.find(({ user }) => user.id === player.user.id).permission = permission;
  const [event] = await band.plan({ title: 'Tutti', notes: 'Bring a pencil' });

  async function addPart(content: string) {
    const { fileKey } = storeFile(server.world, admin.user.id, 'Part.pdf', Buffer.from(content));
    const roleIds = [ensemble.sections[0].roles[0].id];
    await admin.api.tell(`POST /pieces/${piece.id}/parts`, { fileKey, roleIds });
    return fileKey;
  }
  const fileKey = await addPart('%PDF first edition');

  await mountApp(server, { as: player });
  await screen.findByText('Tutti');
  await waitUntilStored('pieceIdByFileKey');
  return { ...band, event, fileKey, addPart };
}

async function answerOffline(label: string) {
  const reconnect = disconnect();
  await press(label);
  await screen.findByText(WAITING_TEXT);
  return reconnect;
}

async function saveAllParts() {
  await restartApp('/parts');
  await press('Save all');
  await waitFor(async () => expect(await listStoredFileKeys()).toHaveLength(1));
}

/** Restarts offline, opens the saved part and returns the props of the native PDF view. */
async function openPartOffline() {
  disconnect();
  await restartApp('/parts');
  await press(/Finlandia/);
  await press('Open Piccolo');
  return (await waitFor(() => screen.UNSAFE_getByType('Pdf'))).props;
}

function revokeFile(fileKey: string) {
  files(server.world).find(({ info }) => info.fileKey === fileKey).mayOpen = () => false;
}

/** Saves a part, closes the app and replaces the part on the server. Returns the new file key. */
async function replaceSavedPart() {
  const { fileKey, addPart } = await openSyncedHome();
  await saveAllParts();
  await cleanupAsync();
  const replacementKey = await addPart('%PDF second edition');
  revokeFile(fileKey);
  return replacementKey;
}

describe('after a cold start offline', () => {
  test('Home shows the schedule and the offline banner', async () => {
    await openSyncedHome();
    disconnect();
    await restartApp();
    expect(await screen.findByText('Tutti')).toBeOnTheScreen();
    expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
  });

  test('an event that was never opened shows its notes and program', async () => {
    const { event } = await openSyncedHome();
    disconnect();
    await restartApp(`/events/${event.id}`);
    expect(await screen.findByText('Bring a pencil')).toBeOnTheScreen();
    expect(await screen.findByText('Finlandia')).toBeOnTheScreen();
  });

  test.each([
    ['/home', 'GET /home', /Tutti/],
    ['/parts', 'GET /ensembles', /Finlandia/],
  ])('%s has its content although %s never responded', async (path, route, expectedText) => {
    server.faults.slow(route);
    await openSyncedHome();
    disconnect();
    await restartApp(path);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("an organizer's piece that was never opened offers their own part", async () => {
    const { piece } = await openSyncedHome('organizer');
    disconnect();
    await restartApp(`/pieces/${piece.id}`);
    expect(await screen.findByRole('button', { name: 'Open Piccolo' })).toBeOnTheScreen();
  });

  test('a library that was opened before the last sync lists its pieces', async () => {
    const { plan } = await openSyncedHome();
    await restartApp('/library');
    await waitUntilStored('library');
    await cleanupAsync();
    await plan({ title: 'Extra', notes: 'Only in the next snapshot' });
    await restartApp();
    await waitUntilStored('Only in the next snapshot');

    disconnect();
    await restartApp('/library');
    expect(await screen.findByText('Finlandia')).toBeOnTheScreen();
  });

  test('a saved part opens', async () => {
    await openSyncedHome();
    await saveAllParts();
    const { source } = await openPartOffline();
    expect(readFileSync(fileURLToPath(source.uri), 'utf8')).toBe('%PDF first edition');
  });

  test('a replaced part opens although GET /parts never responded', async () => {
    const replacementKey = await replaceSavedPart();
    server.faults.slow('GET /parts');
    await restartApp('/parts');
    await waitFor(async () => expect(await listStoredFileKeys()).toEqual([replacementKey]));
    await waitUntilStored(replacementKey);

    const { source } = await openPartOffline();
    expect(readFileSync(fileURLToPath(source.uri), 'utf8')).toBe('%PDF second edition');
  });

  test('a retry after a viewer error keeps the saved part', async () => {
    const { fileKey } = await openSyncedHome();
    await saveAllParts();
    const { onError } = await openPartOffline();
    emitNetworkState(false);
    onError(new Error('Out of memory'));
    await press('Try again');
    await waitFor(() => screen.UNSAFE_getByType('Pdf'));
    expect(await listStoredFileKeys()).toEqual([fileKey]);
  });
});

describe('an answer given offline', () => {
  test('survives a restart and is applied once on reconnect', async () => {
    const { player, event } = await openSyncedHome();
    const reconnect = await answerOffline('Late');

    await restartApp();
    await screen.findByText(WAITING_TEXT);
    expect(chosenAnswers()).toEqual(['Late']);

    reconnect();
    await waitFor(() => expect(screen.queryByText(WAITING_TEXT)).not.toBeOnTheScreen());
    expect(server.statuses(ANSWER_ROUTE)).toEqual([200]);
    expect((await player.api.ask(eventSchema, `GET /events/${event.id}`)).answer).toBe('late');
  });

  test('does not overwrite a newer answer from another device', async () => {
    const { player, event } = await openSyncedHome();
    const reconnect = await answerOffline('Late');
    await cleanupAsync();
    reconnect();
    server.setTime('2027-02-24T09:10:00Z');
    await player.api.ask(rsvpSchema, `POST /events/${event.id}/rsvp`, { answer: 'no' });

    await restartApp();
    await screen.findByText('A newer answer has been saved since.');
    await waitFor(() => expect(chosenAnswers()).toEqual(['No']));
  });

  test('is reported with its event and reason if the server refuses it', async () => {
    const { admin, event } = await openSyncedHome();
    const reconnect = await answerOffline('Yes');
    await cleanupAsync();
    reconnect();
    await admin.api.ask(eventListSchema, `POST /events/${event.id}/cancel`, { reason: 'Snow' });
    server.faults.refuse(ANSWER_ROUTE, 'event_cancelled', 'This event has been cancelled.');

    await restartApp('/parts');
    await screen.findByText(/^Your answer “Yes” for Tutti on .*March.* was not saved\.$/);
    expect(screen.getByText('This event has been cancelled.')).toBeOnTheScreen();
  });

  test('outlasts an expired sign-in and is sent after the next one', async () => {
    const { player } = await openSyncedHome();
    const reconnect = await answerOffline('No');
    server.expireAccessTokens();
    const allowRefresh = server.faults.refuse('POST /auth/refresh', 'not_signed_in');
    reconnect();

    await fillIn('Email address', player.user.email);
    allowRefresh();
    await fillIn('Password', player.password);
    await press('Sign in');
    await waitFor(() => expect(server.statuses(ANSWER_ROUTE)).toContain(200));
  });
});

test('a part that is no longer permitted is deleted at the next sync', async () => {
  const { fileKey } = await openSyncedHome();
  await saveAllParts();
  revokeFile(fileKey);
  await restartApp();
  await waitFor(async () => expect(await listStoredFileKeys()).toEqual([]));
});

test('the replacement of a saved part is downloaded without being opened', async () => {
  const replacementKey = await replaceSavedPart();
  await restartApp();
  await waitFor(async () => expect(await listStoredFileKeys()).toEqual([replacementKey]));
});

test('Save all reports a download that the device did not store', async () => {
  await openSyncedHome();
  const listFiles = jest.spyOn(phoneFiles.persistent, 'list').mockResolvedValue([]);
  try {
    await restartApp('/parts');
    await press('Save all');
    expect(await screen.findByText(/^Not everything could be saved/)).toBeOnTheScreen();
  } finally {
    listFiles.mockRestore();
  }
});

test('the offline banner follows the network state that the phone reports', async () => {
  await openSyncedHome();
  emitNetworkState(false);
  await screen.findByText(/^You are offline/);
  emitNetworkState(true);
  await waitFor(() => expect(screen.queryByText(/^You are offline/)).not.toBeOnTheScreen());
});

test('signing out warns of unsent answers, then deletes cache, files, drafts and queue', async () => {
  const { player } = await openSyncedHome();
  await saveAllParts();
  await restartApp();
  await answerOffline('Yes');
  await AsyncStorage.setItem(`draft:${player.user.id}:comment`, '{"body":"Unsent"}');

  await restartApp('/account');
  await press('Sign out');
  await screen.findByText('1 answer has not been sent');
  await press('Sign out anyway');

  await screen.findByLabelText('Email address');
  await waitFor(async () => expect(await listStoredFileKeys()).toEqual([]));
  expect(await dumpStorage()).not.toMatch(new RegExp(`${player.user.id}|Tutti|Unsent`));
});

test('signing out from the suspension notice warns of unsent answers', async () => {
  await openSyncedHome();
  server.faults.refuse(ANSWER_ROUTE, 'account_suspended');
  server.faults.refuse('POST /auth/refresh', 'account_suspended');
  await press('No');

  await press('Sign out');
  expect(await screen.findByText('1 answer has not been sent')).toBeOnTheScreen();
});
