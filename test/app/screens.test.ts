import { screen, waitFor } from '@testing-library/react-native';
import { existsSync, readFileSync } from 'node:fs';
import { StyleSheet } from 'react-native';
import { foundBand } from '../contract/support/scenes.ts';
import { mountApp } from './support/mount-app.tsx';
import { serverForEachTest } from './support/server-for-each-test.ts';

const server = serverForEachTest();

// A browser forgives what crashes a phone, such as a string outside a Text.
test.each([
  ['/projects', 'Spring concert'],
  ['/projects/:project', 'Tutti'],
  ['/projects/:project/edit', 'First day'],
  ['/projects/:project/new-event', 'Starts'],
  ['/ensembles/:ensemble/new-project', 'First day'],
  ['/events/:event', 'Whole ensemble'],
  ['/events/:event?view=list', 'No role'],
  ['/events/:event/edit', 'Starts'],
  ['/members', 'Ben Flute'],
  ['/ensembles/:ensemble/invite', 'Email address'],
  ['/ensembles/:ensemble/import', 'Choose a file'],
  ['/ensembles/:ensemble/line-up', 'Flutes'],
  ['/ensembles/:ensemble/edit', 'Public ensemble'],
  ['/settings', 'Delete ensemble'],
  ['/ensembles/new', 'Time zone'],
])('%s draws on a phone', async (path, text) => {
  const { admin, ensemble, project, plan } = await foundBand(server);
  const [event] = await plan({ title: 'Tutti', repeatUntil: '2027-03-09' });
  const things = { ensemble, project, event };
  await mountApp(server, { as: admin, at: path.replace(/:(\w+)/, (_, name) => things[name].id) });
  await waitFor(() => expect(screen.queryAllByText(text)).not.toEqual([]));
});

test('text asks for fonts by the names that the native projects ship', async () => {
  await mountApp(server);
  await screen.findByText('Email address');
  const families = new Set(
    screen.getAllByText(/\w/).map(text => StyleSheet.flatten(text.props.style).fontFamily),
  );
  expect(families.size).toBe(2);
  for (const family of families) {
    expect(existsSync(`app/assets/fonts/${family}.ttf`)).toBe(true);
    expect(readFileSync('ios/Ripieno/Info.plist', 'utf8')).toContain(`${family}.ttf`);
  }
});
