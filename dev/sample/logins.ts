/** The sample people to sign in as. Everyone in the sample is invented. */
export const LOGINS = {
  admin: {
    name: 'Ada Allegro',
    email: 'admin@example.org',
    about: 'admin of the wind band, on Clarinet 1, and a moderator',
  },
  organizer: {
    name: 'Otto Ostinato',
    email: 'organizer@example.org',
    about: 'its conductor, an organizer',
  },
  member: {
    name: 'Mia Marcato',
    email: 'member@example.org',
    about: 'a member on Trumpet 2, also in a big band',
  },
  audience: { name: 'Aldo Applause', email: 'audience@example.org', about: 'an audience account' },
};
