import { notificationSettingsSchema } from '@ripieno/contract/accounts/notification-schemas';
import { randomUUID } from 'node:crypto';
import { signUp } from '../../contract/support/scenes.ts';
import { findAccount } from '../../memory-server/areas/accounts.ts';
import type { ScreenCase } from '../support/screen-case.ts';

const signOut = async () => ({ as: null });

export const accountCases: ScreenCase[] = [
  { path: '/sign-in', expectedText: 'Password', setUp: signOut },
  { path: '/sign-up', expectedText: 'Email address', setUp: signOut },
  { path: '/reset-password', expectedText: 'Email address', setUp: signOut },
  {
    path: '/confirm',
    expectedText: /new@example\.org/,
    async setUp({ server }) {
      const person = await signUp(server, { email: 'new@example.org' });
      findAccount(server.world, 'new@example.org').mustConfirm = true;
      return { as: { ...person, user: { ...person.user, mustConfirm: true } } };
    },
  },
  {
    path: '/enter-code',
    expectedText: /new@example\.org/,
    setUp: async ({ server }) => ({ as: await signUp(server, { email: 'new@example.org' }) }),
  },
  { path: '/account', expectedText: 'Sign out' },
  {
    path: '/notifications',
    expectedText: 'Rehearsal moved',
    async setUp({ server, admin }) {
      const text = { title: 'Rehearsal moved', body: 'To the church' };
      server.notify(admin.user.id, {
        id: randomUUID(),
        category: 'attendance',
        path: '/projects',
        ...text,
      });
    },
  },
  {
    path: '/notification-settings',
    expectedText: 'Email',
    async setUp({ server }) {
      server.stubRoute('GET /me/notification-settings', notificationSettingsSchema, {
        prefs: [{ category: 'attendance', push: true, email: false }],
      });
    },
  },
  { path: '/no-such-screen', expectedText: /not found|nothing/i },
];
