import { screenPath } from '@ripieno/contract/screen-paths';
import { pathOf, stackFor, targetOf } from './links.ts';
import { ROUTES } from './routes.ts';

const musician = { kind: 'musician', mustConfirm: false };

const screensAt = (path, user) =>
  stackFor(targetOf(path), user).routes.map(route => route.state?.routes[0].name ?? route.name);

it.each(Object.keys(ROUTES).filter(name => name !== 'NotFound'))(
  'finds %s again at its own URL',
  name => {
    const keys = ROUTES[name].path.match(/(?<=:)\w+/g) ?? [];
    const params = { view: 'a&b', ...Object.fromEntries(keys.map(key => [key, `${key} é`])) };
    expect(targetOf(pathOf({ name, params }))).toEqual({ name, params });
  },
);

it('opens the screens that mail links to', () => {
  expect(targetOf(screenPath.home())).toEqual({ name: 'Home' });
  expect(targetOf(screenPath.event('e'))).toEqual({ name: 'Event', params: { eventId: 'e' } });
  expect(targetOf(screenPath.invitation('t'))).toEqual({
    name: 'Invitation',
    params: { token: 't' },
  });
});

it.each(['/app/nowhere', '/application', '/app/events/1/2/3'])('has nothing at %s', path => {
  expect(targetOf(path)).toEqual({ name: 'NotFound', path });
});

it('puts the screens that Back leads to below a linked one', () => {
  expect(screensAt('/app/projects/p', musician)).toEqual(['Projects', 'Project']);
  expect(screensAt('/app/ensembles/e/invite', musician)).toEqual(['Tabs', 'Members', 'Invite']);
});

it('keeps musicians’ tabs out of an audience account’s stack', () => {
  const audience = { kind: 'audience', mustConfirm: false };
  expect(screensAt('/app/home', audience)).toEqual(['Tabs']);
  expect(screensAt('/app/posts/p', audience)).toEqual(['Tabs', 'Post']);
});

it('opens only what the visitor may see', () => {
  expect(screensAt('/app/projects/p', null)).toEqual(['SignIn']);
  expect(screensAt('/app/projects/p', { ...musician, mustConfirm: true })).toEqual([
    'ConfirmEmail',
  ]);
  expect(screensAt('/app/sign-up', musician)).toEqual(['Tabs']);
  expect(screensAt('/app/invitation/t', null)).toEqual(['SignIn', 'Invitation']);
});
