import { HOUR } from '@ripieno/contract/durations';
import { REACTION_KINDS } from '@ripieno/contract/social/terms';
import sharp from 'sharp';
import { Files } from '../../server/src/files/files.ts';
import { WIND_BAND } from './ensembles.ts';
import { PEOPLE, PLAYERS } from './people.ts';
import { NETWORK_MUSICIANS, SINFONIETTA } from './places.ts';
import { insertRows, type Sample, sampleId } from './sample.ts';

const [HORNIST, STUDENT, OBOIST, PERCUSSIONIST, CELLIST] = NETWORK_MUSICIANS;
const SPAM_TEXT = 'Reeds at a tenth of the price! Send me your card number today.';

/** Oldest first. */
const POSTS = [
  {
    created_by: PEOPLE.member,
    ensemble_id: null,
    body: 'Three years of flugelhorn today. The low notes have finally arrived.',
  },
  {
    created_by: CELLIST,
    ensemble_id: SINFONIETTA,
    body: 'Our first rehearsal of the season is open to all. Bring your viola!',
  },
  {
    created_by: HORNIST,
    ensemble_id: null,
    body: 'Does anyone near Kortrijk fancy reading horn quartets on a Sunday?',
  },
  {
    created_by: PEOPLE.organizer,
    ensemble_id: WIND_BAND,
    body: 'The poster is ready, and so are we, nearly. Entry is free for children.',
  },
];
const POSTER_POST_ID = sampleId('post', POSTS.length - 1);

const getPastTime = (hours: number): Date => new Date(Date.now() - hours * HOUR);

/** A PNG of seats in concentric semicircles. */
function renderPoster(): Promise<Buffer> {
  const arcs = ['#f4d35e', '#ee964b', '#f95738', '#faf0ca'].map(
    (colour, index) =>
      `<circle cx="480" cy="480" r="${130 + 90 * index}" fill="none" stroke="${colour}" stroke-width="44" stroke-linecap="round" stroke-dasharray="0 68"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="480"><rect width="960" height="480" fill="#0d3b66"/>${arcs.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function seedPosts({ tx, app }: Sample): Promise<void> {
  const files = app.get(Files);
  const owner = { userId: PEOPLE.organizer, ensembleId: WIND_BAND };
  const { fileKey } = await files.store(tx, {
    ...owner,
    name: 'Poster.png',
    content: await renderPoster(),
  });
  await files.attach(tx, { ...owner, fileKeys: [fileKey] });

  await insertRows(
    tx,
    'posts',
    POSTS.map((post, index) => ({
      ...post,
      id: sampleId('post', index),
      user_id: post.ensemble_id ? null : post.created_by,
      picture_key: post.ensemble_id === WIND_BAND ? fileKey : null,
      created_at: getPastTime(20 * (POSTS.length - index)),
    })),
  );
  await insertRows(
    tx,
    'reactions',
    PLAYERS.slice(0, 14).map((user_id, index) => ({
      post_id: POSTER_POST_ID,
      user_id,
      kind: REACTION_KINDS[index % REACTION_KINDS.length],
    })),
  );
  await insertRows(
    tx,
    'post_comments',
    [
      { author_id: PEOPLE.audience, body: 'We will be there, all four of us.' },
      { author_id: PERCUSSIONIST, body: SPAM_TEXT },
    ].map((comment, index) => ({
      ...comment,
      id: sampleId('postComment', index),
      post_id: POSTER_POST_ID,
      created_at: getPastTime(5 - index),
    })),
  );
}

export async function seedFeed(sample: Sample): Promise<void> {
  await sample.tx.run('UPDATE projects SET is_public = true WHERE ensemble_id = $1', [WIND_BAND]);
  await seedPosts(sample);
  await insertRows(
    sample.tx,
    'follows',
    [
      { follower_id: PEOPLE.audience, ensemble_id: WIND_BAND },
      { follower_id: PEOPLE.audience, ensemble_id: SINFONIETTA },
      { follower_id: PEOPLE.member, ensemble_id: SINFONIETTA },
      { follower_id: PEOPLE.member, user_id: HORNIST },
      { follower_id: STUDENT, user_id: PEOPLE.member },
      { follower_id: OBOIST, user_id: PEOPLE.member, approved: false },
    ].map(follow => ({
      user_id: null,
      ensemble_id: null,
      approved: true,
      created_at: new Date(),
      ...follow,
    })),
  );
  await insertRows(sample.tx, 'reports', [
    {
      reporter_id: PEOPLE.audience,
      subject_type: 'post_comment',
      post_comment_id: sampleId('postComment', 1),
      author_id: PERCUSSIONIST,
      subject_text: SPAM_TEXT,
      reason: 'spam',
      note: 'This asks for card numbers.',
      created_at: getPastTime(3),
    },
  ]);
}
