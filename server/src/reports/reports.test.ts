import { DAY } from '@ripieno/contract/durations';
import { REPORT_SUBJECT_TYPES } from '@ripieno/contract/social/terms';
import { beforeEach, describe, expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { comment, converse } from '../../../test/server/messages.ts';
import { announce } from '../../../test/server/places.ts';
import { createComment, createPost, uploadPicture } from '../../../test/server/social.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();
const SPAM = 'Cheap reeds';

let band, author, reporter, moderator;

beforeEach(async () => {
  await server.db.run('DELETE FROM reports');
  band = await server.band();
  author = await band.join({ name: 'Sid Spammer' });
  reporter = await band.join();
  moderator = await server.person();
  await server.db.run('UPDATE users SET is_moderator = true WHERE id = $1', [moderator.id]);
});

/** Each creates content that contains SPAM, and returns its id and a path that displays it. */
const SUBJECT_FACTORIES = {
  async post() {
    const { id } = await createPost(author, { body: SPAM });
    return { id, path: `/authors/${author.id}/posts` };
  },
  async post_comment() {
    const post = await createPost(reporter);
    const { id } = await createComment(author, post, { body: SPAM });
    return { id, path: `/posts/${post.id}/comments` };
  },
  async message_comment() {
    const message = await ok(
      band.admin.post('/messages', { ensembleId: band.id, targetKind: 'all', body: 'Hello' }),
    );
    const { id } = await comment(author, message, SPAM);
    return { id, path: `/messages/${message.id}/comments` };
  },
  async direct_message() {
    const path = `/conversations/${(await converse(author, reporter)).id}/messages`;
    const { id } = await ok(author.post(path, { body: SPAM }));
    return { id, path };
  },
  async announcement() {
    const { id } = await announce(author, { text: SPAM });
    return { id, path: `/users/${author.id}/announcements` };
  },
  async profile() {
    const { id } = await ok(author.patch('/me/profile', { about: SPAM }));
    return { id, path: `/users/${id}/profile` };
  },
};

const sendReport = (user, subjectType: string, subjectId: string) =>
  user.post('/reports', { subjectType, subjectId, reason: 'spam' });

const listReports = async () => (await ok(moderator.get('/reports'))).reports;

async function createReport(subjectType: string) {
  const subject = await SUBJECT_FACTORIES[subjectType]();
  await ok(sendReport(reporter, subjectType, subject.id));
  const [report] = await listReports();
  const readDisplayedText = async () => JSON.stringify(await ok(reporter.get(subject.path)));
  return { report, readDisplayedText };
}

describe.each(REPORT_SUBJECT_TYPES)('a reported %s', subjectType => {
  it('reaches the queue with its text and author', async () => {
    const { report } = await createReport(subjectType);
    expect(report).toMatchObject({
      subjectType,
      subjectText: SPAM,
      authorName: 'Sid Spammer',
      reason: 'spam',
    });
  });

  it('can be removed by a moderator', async () => {
    const { report, readDisplayedText } = await createReport(subjectType);
    expect(await readDisplayedText()).toContain(SPAM);
    await ok(moderator.post(`/reports/${report.id}/remove-content`));
    expect(await readDisplayedText()).not.toContain(SPAM);
  });
});

it.each(REPORT_SUBJECT_TYPES.filter(type => type !== 'announcement'))(
  'refuses a report on a %s that the reporter may not see',
  async subjectType => {
    const { id } = await SUBJECT_FACTORIES[subjectType]();
    expect(await outcome(sendReport(moderator, subjectType, id))).toBe('404 not_found');
  },
);

it('keeps the content when a report is dismissed', async () => {
  const { report, readDisplayedText } = await createReport('post');
  await ok(moderator.post(`/reports/${report.id}/dismiss`));
  expect(await readDisplayedText()).toContain(SPAM);
});

it('closes all reports on a subject with one decision', async () => {
  const { report } = await createReport('profile');
  await ok(sendReport(band.admin, 'profile', author.id));
  await ok(moderator.post(`/reports/${report.id}/remove-content`));
  expect(await listReports()).toEqual([]);
});

it('keeps the reported text when the author edits the post', async () => {
  const { report } = await createReport('post');
  await ok(author.put(`/posts/${report.subjectId}`, { body: 'Harmless' }));
  expect(await listReports()).toMatchObject([{ subjectText: SPAM }]);
});

it('lets a moderator open a private picture only once it is reported', async () => {
  const pictureKey = await uploadPicture(author);
  const post = await createPost(author, { pictureKey });
  expect(await outcome(moderator.get(`/files/${pictureKey}`))).toBe('404 not_found');
  await ok(sendReport(reporter, 'post', post.id));
  expect(await outcome(moderator.get(`/files/${pictureKey}`))).toBe('200');
});

describe('the email about a removal', () => {
  async function removeContent(subjectType: string) {
    const { report } = await createReport(subjectType);
    await ok(moderator.post(`/reports/${report.id}/remove-content`));
  }

  const countExcerpts = () =>
    server.db.run('SELECT FROM content_removals WHERE author_id = $1', [author.id]);

  it('gives the author the reason and the text', async () => {
    await removeContent('post');
    expect(await server.takeMail(author.email)).toMatchObject([
      {
        subject: 'A moderator removed one of your posts',
        text: expect.stringContaining(`Reported as: Spam or scam\nYou wrote: ${SPAM}`),
      },
    ]);
  });

  it('does not quote a private message', async () => {
    await removeContent('direct_message');
    const [mail] = await server.takeMail(author.email);
    expect(mail.text).not.toContain(SPAM);
  });

  it('leaves no excerpt once the author’s account is deleted', async () => {
    await removeContent('post');
    await ok(author.post('/me/delete'));
    expect(await countExcerpts()).toBe(0);
  });

  it.each([
    [13, 1],
    [15, 0],
  ])('after %i days leaves %i stored excerpts', async (dayCount, expectedCount) => {
    await removeContent('post');
    await server.advance(dayCount * DAY);
    await server.runJobs('sweep_content_removals');
    expect(await countExcerpts()).toBe(expectedCount);
  });
});
