import { createHash } from 'node:crypto';
import type { ScreenName } from '../../../app/navigation/route-table.ts';
import { ROUTES } from '../../../app/navigation/routes.ts';
import { sampleId } from '../../../dev/sample/sample.ts';
import { inDatabase } from '../../../dev/support/postgres.ts';

type Account = 'admin' | 'member' | 'audience' | 'unconfirmed' | 'signedOut';

const ENSEMBLE_ID = sampleId('ensemble', 1);
const PROJECT_ID = sampleId('project', 1);
const PIECE_ID = sampleId('piece', 5);
const MEMBER_ID = sampleId('user', 3);
const INVITATION_TOKEN = 'sample-invitation-token';

/** The routes that need another account than the admin, or other params than the defaults. */
const OVERRIDES: Partial<Record<ScreenName, { account?: Account; params?: object }>> = {
  EditAnnouncement: { account: 'member' },
  Feed: { account: 'audience' },
  Invitation: { account: 'signedOut', params: { token: INVITATION_TOKEN } },
  Join: { account: 'signedOut' },
  Map: { account: 'audience' },
  RequestToJoin: { params: { ensembleId: sampleId('ensemble', 900) } },
  RollCall: { params: { eventId: sampleId('event', 1) } },
  SubstitutionOffer: { account: 'member' },
  Thread: { params: { messageId: sampleId('message', 5) } },
};

function loadDefaultParams(database: string) {
  return inDatabase(database, async client => {
    // The sample keeps only the hash of an invitation's token.
    await client.query(
      `UPDATE invitations SET token_hash = $1
       WHERE ensemble_id = $2 AND name = 'Nina Novella'`,
      [createHash('sha256').update(INVITATION_TOKEN).digest('base64url'), ENSEMBLE_ID],
    );
    const { rows } = await client.query(
      `SELECT
         (SELECT join_token FROM ensembles WHERE id = $1) AS token,
         (SELECT id FROM roles WHERE ensemble_id = $1 AND name = 'Horn 3') AS "roleId",
         (SELECT id FROM substitutions WHERE ensemble_id = $1 LIMIT 1) AS "substitutionId",
         (SELECT id FROM events WHERE project_id = $2 AND type = 'concert' LIMIT 1) AS "eventId",
         (SELECT id FROM parts WHERE piece_id = $3 AND label = 'Clarinet 1') AS "partId",
         (SELECT file_key FROM parts WHERE piece_id = $3 AND label = 'Clarinet 1') AS "fileKey",
         (SELECT id FROM filing_files WHERE piece_id = $3 ORDER BY position LIMIT 1) AS "fileId",
         (SELECT id FROM announcements WHERE user_id = $4 LIMIT 1) AS "announcementId",
         (SELECT id FROM substitution_offers WHERE user_id = $4 LIMIT 1) AS "offerId"`,
      [ENSEMBLE_ID, PROJECT_ID, PIECE_ID, MEMBER_ID],
    );
    return {
      ...rows[0],
      conversationId: sampleId('conversation', 1),
      ensembleId: ENSEMBLE_ID,
      messageId: sampleId('message', 1),
      pieceId: PIECE_ID,
      postId: sampleId('post', 3),
      projectId: PROJECT_ID,
      userId: MEMBER_ID,
    };
  });
}

/** One entry for each route: its URL in the sample band, and an account that may open it. */
export async function listSampleScreens(database: string) {
  const defaultParams = await loadDefaultParams(database);
  return Object.entries(ROUTES).map(([name, { path, access }]) => {
    const override = OVERRIDES[name];
    const params = { ...defaultParams, ...override?.params };
    const filledPath = path.replace(/:(\w+)/g, (_, param) => {
      if (!params[param]) throw new Error(`No sample value for :${param} of route ${name}.`);
      return params[param];
    });
    const defaultAccount = access === 'signedOut' || access === 'unconfirmed' ? access : 'admin';
    const account: Account = override?.account ?? defaultAccount;
    return { name, account, url: `/app/${filledPath}` };
  });
}
