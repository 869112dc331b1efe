import { ensembleSchema } from '@ripieno/contract/ensembles/schemas';
import { filingSchema } from '@ripieno/contract/filing/schemas';
import { pieceSchema } from '@ripieno/contract/music/pieces';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import * as z from 'zod';
import { phoneFiles } from '../../../phone/services/files.ts';
import { bandWithPiece } from '../../contract/support/music.ts';
import { fireLayoutEvents } from '../support/layout.ts';
import { mountApp } from '../support/mount-app.tsx';
import { emitNetworkState } from '../support/network-state.ts';
import { fillIn, press } from '../support/queries.ts';
import { serverForEachTest } from '../support/server-for-each-test.ts';

const UPLOAD_ROUTE = 'POST /uploads';
const RECORDINGS_ROUTE = 'POST /pieces/:id/recordings';
const BANNER_TEXT = /^You are offline/;
const server = serverForEachTest();

let pickerSpies;

beforeEach(() => {
  const files = [{ name: 'Take 1.wav', size: 4, body: new Blob(['RIFF']) }];
  pickerSpies = ['pickDocuments', 'pickMedia'].map(method =>
    jest.spyOn(phoneFiles, method).mockResolvedValue(files),
  );
});
afterEach(() => pickerSpies.forEach(spy => spy.mockRestore()));

/** Opens `path` as an admin whose pickers return one file. Resolves once `button` is shown. */
async function openScreen(path: string, button: string) {
  const { admin, ensemble, piece, project } = await bandWithPiece(server);
  server.stubRoute('GET /pieces/:id/filing', filingSchema, { files: [] });
  server.stubRoute(RECORDINGS_ROUTE, z.object({}), {});
  const at = path
    .replace(':ensembleId', ensemble.id)
    .replace(':pieceId', piece.id)
    .replace(':projectId', project.id);
  await mountApp(server, { as: admin, at });
  await screen.findByText(button);
}

/** Waits for the offline banner, and returns the function that restores the connection. */
async function disconnect() {
  const restoreServer = server.faults.unreachable();
  await waitFor(() => {
    emitNetworkState(false);
    screen.getAllByText(BANNER_TEXT);
  });
  return () => {
    restoreServer();
    emitNetworkState(true);
  };
}

test.each([
  { path: '/ensembles/:ensembleId/new-message', buttons: ['Add files'] },
  { path: '/posts/new', buttons: ['Choose a picture'] },
  { path: '/profile/edit', buttons: ['Choose a picture'] },
  { path: '/pieces/:pieceId', buttons: ['Add recordings'] },
  { path: '/pieces/:pieceId', buttons: ['Add one part', 'Add files'] },
  { path: '/pieces/:pieceId/filing', buttons: ['Choose PDFs'] },
])('$path, $buttons: a file picked offline uploads on reconnect', async ({ path, buttons }) => {
  await openScreen(path, buttons[0]);
  const reconnect = await disconnect();
  for (const button of buttons) await press(button);
  await waitFor(() => {
    fireLayoutEvents();
    screen.getByText('Waiting');
  });

  reconnect();
  await waitFor(() => expect(server.statuses(UPLOAD_ROUTE)).toEqual([201]));
});

test('leaving a screen with a waiting upload asks first', async () => {
  await openScreen('/pieces/:pieceId', 'Add recordings');
  await disconnect();
  await press('Add recordings');
  await screen.findByText('Waiting');
  await press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('in a wide window', () => {
  const window = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...window, width: 1280, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window }));

  test('replacing the pane of a waiting upload asks first', async () => {
    await openScreen('/projects/:projectId?tab=program', 'Add recordings');
    await disconnect();
    await press('Add recordings');
    await screen.findByText('Waiting');
    await userEvent.press(screen.getByRole('tab', { name: 'Seating' }));
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  describe("a waiting upload on the Library's second piece", () => {
    beforeEach(async () => {
      const { admin, ensemble } = await bandWithPiece(server);
      const piece = await admin.api.create(pieceSchema, `/ensembles/${ensemble.id}/submissions`, {
        title: 'Zampa',
        composer: 'Hérold',
      });
      await admin.api.create(ensembleSchema, '/ensembles', {
        name: 'Zephyr Choir',
        type: 'choir',
        timeZone: 'Europe/Paris',
      });
      await mountApp(server, { as: admin, at: '/home' });
      await userEvent.press(await screen.findByRole('link', { name: 'Library' }));
      await waitFor(() => {
        fireLayoutEvents();
        screen.getByText(piece.title);
      });
      await userEvent.press(screen.getByText(piece.title));
      await screen.findByRole('heading', { name: piece.title });
      await disconnect();
      await press('Add recordings');
      await screen.findByText('Waiting');
    });

    async function switchEnsemble() {
      await userEvent.press(screen.getByRole('button', { name: /^Switch ensemble/ }));
      await userEvent.press(await screen.findByRole('menuitem', { name: 'Zephyr Choir' }));
    }

    test('remains after a visit to another tab', async () => {
      await userEvent.press(screen.getByRole('link', { name: 'Home' }));
      await userEvent.press(screen.getByRole('link', { name: 'Library' }));
      expect(screen.getByText('Waiting')).toBeOnTheScreen();
    });

    test('remains after the window narrows and widens again', () => {
      for (const width of [768, 1280])
        act(() => Dimensions.set({ window: { ...window, width, fontScale: 1 } }));
      expect(screen.getByText('Waiting')).toBeOnTheScreen();
    });

    test('remains if the user keeps it on a switch of ensemble', async () => {
      await switchEnsemble();
      await press('Keep editing');
      await waitFor(() => expect(screen.queryByText('Zephyr Choir')).toBeNull());
      expect(screen.getByText('Waiting')).toBeOnTheScreen();
    });

    test('is removed if the user discards it on a switch of ensemble', async () => {
      await switchEnsemble();
      await press('Discard');
      await waitFor(() => expect(screen.queryByText('Waiting')).toBeNull());
    });
  });
});

test('a recording that could not be attached is retried without a second upload', async () => {
  await openScreen('/pieces/:pieceId', 'Add recordings');
  const stopRefusing = server.faults.refuse(RECORDINGS_ROUTE, 'not_found', 'Not now.');
  await press('Add recordings');
  await screen.findByText('Try again');

  stopRefusing();
  await press('Try again');
  await waitFor(() => expect(server.statuses(RECORDINGS_ROUTE)).toEqual([404, 200]));
  expect(server.statuses(UPLOAD_ROUTE)).toEqual([201]);
});

test('a member list picked offline is retried without picking it again', async () => {
  await openScreen('/ensembles/:ensembleId/import', 'Choose a file');
  const reconnect = await disconnect();
  await press('Choose a file');
  await screen.findByText('Try again');

  reconnect();
  await press('Try again');
  await waitFor(() => expect(server.getUnmatchedRequests().join()).toContain('/member-list/file'));
});

test('a form that is submitted offline keeps its text', async () => {
  await openScreen('/profile/edit', 'Choose a picture');
  await disconnect();
  await fillIn('About you', 'Plays on Tuesdays');
  await press('Save');
  await screen.findAllByText(/Check your connection/);
  expect(screen.getByLabelText('About you')).toHaveDisplayValue('Plays on Tuesdays');
});
