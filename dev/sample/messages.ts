import { DAY, HOUR, MINUTE } from '@ripieno/contract/durations';
import type { PollInput } from '@ripieno/contract/messages/polls';
import { Files } from '../../server/src/files/files.ts';
import { insertComment } from '../../server/src/messages/comments.queries.ts';
import { addAttachments } from '../../server/src/messages/messages.queries.ts';
import { indexComment, indexMessage } from '../../server/src/messages/search-index.queries.ts';
import { insertPoll } from '../../server/src/polls/polls.queries.ts';
import { WIND_BAND } from './ensembles.ts';
import { PEOPLE, PLAYERS } from './people.ts';
import { insertRows, type Sample, sampleId } from './sample.ts';
import { drawNotes } from './sheet-music.ts';

type Line = [author: string, text: string];

interface SampleMessage {
  hoursAgo: number;
  author: string;
  body: string;
  /** Goes to the sections of these roles. */
  sectionsOf?: string[];
  pinned?: boolean;
  file?: string;
  poll?: PollInput & { closed?: boolean };
  comments?: Line[];
}

const { admin, organizer, member } = PEOPLE;
const player = (number: number): string => PLAYERS[number]!;
const inDays = (days: number): string =>
  new Date(Date.now() + days * DAY).toISOString().slice(0, 10);

/** Oldest first. */
const MESSAGES: SampleMessage[] = [
  {
    hoursAgo: 400,
    author: admin,
    pinned: true,
    body: 'Welcome to the new season! Doors open half an hour before each rehearsal.\n\nConcert dress is all black. Directions and parking: https://example.org/band-room',
  },
  {
    hoursAgo: 200,
    author: organizer,
    body: 'When shall we hold the extra rehearsal?',
    poll: { kind: 'date', options: [`${inDays(16)}T10:00`, `${inDays(17)}T14:00`], closed: true },
  },
  {
    hoursAgo: 70,
    author: organizer,
    sectionsOf: ['Flute 1', 'Clarinet 1'],
    body: 'Please look at the run in bars 48 to 56 before next week, slowly at first.',
  },
  {
    hoursAgo: 26,
    author: organizer,
    sectionsOf: ['Horn 1', 'Trumpet 1'],
    body: 'Here are the warm-ups for the sectional. Bring your mutes.',
    file: 'Brass warm-ups.pdf',
    comments: [
      [member, 'Straight or cup?'],
      [organizer, 'Both, please.'],
    ],
  },
  {
    hoursAgo: 3,
    author: organizer,
    body: 'Which encore would you like to play?',
    poll: { kind: 'program', options: ['Radetzky March', 'The Liberty Bell', 'Florentiner March'] },
    comments: [
      [player(2), 'We played Radetzky the last three years.'],
      [player(30), 'And the audience clapped along every time.'],
    ],
  },
];

const CONVERSATIONS: Line[][] = [
  [
    [member, 'I can’t find my folder. Was one left in the band room?'],
    [admin, 'There was a blue one on the piano. I’ll bring it next week.'],
    [member, 'That’s mine, thank you!'],
  ],
  [
    [member, 'Are you driving to the concert?'],
    [player(30), 'Yes, and I have two seats free. Shall I pick you up at the station?'],
  ],
];

async function seedMessage({ tx, app }: Sample, message: SampleMessage, id: string): Promise<void> {
  const { author, body, sectionsOf = [], file, poll, comments = [] } = message;
  const sentAt = new Date(Date.now() - message.hoursAgo * HOUR);
  await tx.run(
    `INSERT INTO messages (id, ensemble_id, author_id, body, target_kind, is_pinned, created_at, serial, activity)
     SELECT $1, $2, $3, $4, $5, $6, $7, n, n FROM nextval('inbox_serial') n`,
    [
      id,
      WIND_BAND,
      author,
      body,
      sectionsOf.length > 0 ? 'sections' : 'all',
      !!message.pinned,
      sentAt,
    ],
  );
  await tx.run(
    `INSERT INTO message_targets (ensemble_id, message_id, section_id)
     SELECT DISTINCT ensemble_id, $1::uuid, section_id FROM roles WHERE ensemble_id = $2 AND name = ANY($3)`,
    [id, WIND_BAND, sectionsOf],
  );
  if (file) {
    const owner = { userId: author, ensembleId: WIND_BAND };
    const { fileKey } = await app
      .get(Files)
      .store(tx, { ...owner, name: file, content: await drawNotes(2, 11) });
    await app.get(Files).attach(tx, { ...owner, fileKeys: [fileKey] });
    await addAttachments(tx, WIND_BAND, id, [fileKey]);
  }
  // Most players have read it, and the sample logins all but those of the last two days.
  await tx.run(
    `INSERT INTO message_reads SELECT id, user_id, activity, created_at + interval '1 hour'
     FROM readable_messages WHERE id = $1
       AND CASE WHEN user_id = ANY($2) THEN $3 ELSE hashtext(id::text || user_id) % 4 <> 0 END`,
    [id, [admin, organizer, member], message.hoursAgo > 48],
  );
  if (poll) {
    await insertPoll(tx, id, poll);
    await tx.run(
      `WITH poll AS (UPDATE polls SET is_closed = $2 WHERE message_id = $1 RETURNING *)
       INSERT INTO votes SELECT poll.id, user_id, (uuid_hash(user_id) & 255) % 5 % cardinality(options)
       FROM poll JOIN message_reads USING (message_id)`,
      [id, !!poll.closed],
    );
  }
  await indexMessage(tx, id);
  for (const [index, [writer, text]] of comments.entries()) {
    const at = new Date(sentAt.getTime() + (index + 1) * 20 * MINUTE);
    await indexComment(tx, (await insertComment(tx, writer, id, { body: text }, at)).id);
  }
}

async function seedConversation({ tx }: Sample, lines: Line[], id: string): Promise<void> {
  const [one, other] = new Set(lines.map(([author]) => author));
  await insertRows(tx, 'conversations', [{ id }]);
  await insertRows(tx, 'conversation_sides', [
    { conversation_id: id, user_id: one, other_id: other },
    { conversation_id: id, user_id: other, other_id: one },
  ]);
  await insertRows(
    tx,
    'direct_messages',
    lines.map(([author, body], index) => ({
      conversation_id: id,
      from_id: author,
      body,
      created_at: new Date(Date.now() - HOUR + index * 7 * MINUTE),
    })),
  );
  await tx.run(
    `UPDATE conversation_sides s SET read_up_to = (
       SELECT max(serial) FROM direct_messages WHERE conversation_id = $1 AND from_id = s.user_id)
     WHERE conversation_id = $1`,
    [id],
  );
}

export async function seedMessages(sample: Sample): Promise<void> {
  for (const [index, message] of MESSAGES.entries())
    await seedMessage(sample, message, sampleId('message', index + 1));
  for (const [index, lines] of CONVERSATIONS.entries())
    await seedConversation(sample, lines, sampleId('conversation', index + 1));
}
