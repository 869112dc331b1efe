import { screen, waitFor } from '@testing-library/react-native';
import { SCREEN_NAMES } from '../../app/navigation/access.ts';
import { targetOf } from '../../app/navigation/links.ts';
import { foundBand } from '../contract/support/scenes.ts';
import { accountCases } from './screen-cases/accounts.ts';
import { attendanceCases } from './screen-cases/attendance.ts';
import { ensembleCases } from './screen-cases/ensembles.ts';
import { feedCases } from './screen-cases/feed.ts';
import { messageCases } from './screen-cases/messages.ts';
import { musicCases } from './screen-cases/music.ts';
import { networkCases } from './screen-cases/network.ts';
import { scheduleCases } from './screen-cases/schedule.ts';
import { substitutionCases } from './screen-cases/substitutions.ts';
import { fireLayoutEvents } from './support/layout.ts';
import { mountApp } from './support/mount-app.tsx';
import { findNativeViolations } from './support/native-rules.ts';
import { serverForEachTest } from './support/server-for-each-test.ts';

const CASES = [
  ...accountCases,
  ...ensembleCases,
  ...scheduleCases,
  ...attendanceCases,
  ...musicCases,
  ...messageCases,
  ...networkCases,
  ...feedCases,
  ...substitutionCases,
];

const server = serverForEachTest();

test('every route has a case in screen-cases/', () => {
  const coveredNames = CASES.map(({ path }) => targetOf(path).name);
  expect(SCREEN_NAMES.filter(name => !coveredNames.includes(name))).toEqual([]);
});

test.each(CASES)(
  '$path renders its data in native views',
  async ({ path, expectedText, setUp }) => {
    const consoleError = jest.spyOn(console, 'error');
    const band = await foundBand(server);
    const { as, ...parameters } = {
      as: band.admin,
      ensembleId: band.ensemble.id,
      projectId: band.project.id,
      ...(await setUp?.({ ...band, server })),
    };
    await mountApp(server, { as, at: path.replace(/:(\w+)/g, (_, name) => parameters[name]) });

    await waitFor(
      () => {
        fireLayoutEvents();
        screen.getAllByText(expectedText);
        expect(screen.queryAllByRole('progressbar', { name: /^Loading/ }).length).toBe(0);
      },
      {
        onTimeout: error =>
          new Error(
            `Requests without a route: [${server.getUnmatchedRequests()}]\n${error.message}`,
          ),
      },
    );
    expect(findNativeViolations()).toEqual([]);
    expect(consoleError).not.toHaveBeenCalled();
  },
);
