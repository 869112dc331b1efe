import { appointModerator } from '../../../server/src/host/moderators.ts';
import { ok } from '../../server/client.ts';
import {
  createComment,
  createPost,
  followUser,
  setEnsemblePublic,
  uploadPicture,
} from '../../server/social.ts';
import {
  EVERYONE,
  MEMBERS,
  MUSICIANS,
  on,
  ORGANIZERS,
  perWorld,
  SIGNED_IN,
  type Expectations,
} from '../world.ts';

const getPublicBand = perWorld(({ band }) => setEnsemblePublic(band, true));

const getOtherUser = perWorld(({ server }) => server.person());

const getPendingFollower = perWorld(async ({ outsider, member }) => {
  await followUser(outsider, member);
  return outsider;
});

/** The member's profile is private, so only co-members see this post. */
const getMemberPost = perWorld(({ member }) => createPost(member));

const getNewsPost = perWorld(async world => {
  const { id } = await getPublicBand(world);
  return createPost(world.admin, { authorId: id, pictureKey: await uploadPicture(world.admin) });
});

const getComment = perWorld(async world =>
  createComment(world.otherSection, await getMemberPost(world)),
);

const TEXT = { body: 'Encore' };

/** Also appoints the outsider as moderator. */
const getReport = perWorld(async world => {
  const { server, outsider, admin } = world;
  const subjectId = (await getMemberPost(world)).id;
  await appointModerator.run(server.db, outsider.email);
  await ok(admin.post('/reports', { subjectType: 'post', subjectId, reason: 'spam' }));
  return server.db.one('SELECT id FROM reports WHERE subject_id = $1', [subjectId]);
});

const MODERATORS_ONLY = { allowed: ['outsider'], call: on(getReport) };

export default {
  'GET /ensembles/{id}/page': { allowed: EVERYONE, call: on(getPublicBand) },
  'GET /ensembles/{id}/news': { allowed: EVERYONE, call: on(getPublicBand) },
  'GET /posts/{id}/thumbnail': { allowed: EVERYONE, call: on(getNewsPost) },

  'GET /network/search': { allowed: SIGNED_IN, call: () => ({ query: { q: 'river' } }) },
  'GET /me/follows': { allowed: SIGNED_IN },
  'POST /users/{id}/follow': { allowed: MUSICIANS, call: on(getOtherUser) },
  'POST /ensembles/{id}/follow': { allowed: SIGNED_IN, call: on(getPublicBand) },
  'DELETE /me/follows/{id}': { allowed: SIGNED_IN, call: on(getOtherUser) },
  'GET /me/followers': { allowed: MUSICIANS },
  'POST /me/followers/{id}/approve': { allowed: ['member'], call: on(getPendingFollower) },
  'DELETE /me/followers/{id}': { allowed: MUSICIANS, call: on(getOtherUser) },

  'GET /feed': { allowed: SIGNED_IN },
  'GET /feed/concerts': { allowed: SIGNED_IN },
  'GET /authors/{id}/posts': {
    allowed: MEMBERS,
    call: ({ member }) => ({ params: { id: member.id } }),
  },
  'POST /posts': {
    allowed: ORGANIZERS,
    call: async world => ({ body: { ...TEXT, authorId: (await getPublicBand(world)).id } }),
  },
  'GET /posts/{id}': { allowed: MEMBERS, call: on(getMemberPost) },
  'PUT /posts/{id}': { allowed: ['member'], call: on(getMemberPost, TEXT) },
  'DELETE /posts/{id}': { allowed: ['member'], call: on(getMemberPost) },
  'PUT /posts/{id}/reaction': { allowed: MEMBERS, call: on(getMemberPost, { kind: 'like' }) },
  'GET /posts/{id}/comments': { allowed: MEMBERS, call: on(getMemberPost) },
  'POST /posts/{id}/comments': { allowed: MEMBERS, call: on(getMemberPost, TEXT) },
  'PATCH /post-comments/{id}': { allowed: ['otherSection'], call: on(getComment, TEXT) },
  'DELETE /post-comments/{id}': { allowed: ['otherSection', 'member'], call: on(getComment) },

  'GET /me/blocks': { allowed: SIGNED_IN },
  'POST /users/{id}/block': { allowed: SIGNED_IN, call: on(getOtherUser) },
  'DELETE /me/blocks/{id}': { allowed: SIGNED_IN, call: on(getOtherUser) },

  'POST /reports': {
    allowed: MEMBERS,
    call: async world => ({
      body: { subjectType: 'post', subjectId: (await getMemberPost(world)).id, reason: 'spam' },
    }),
  },
  'GET /reports': MODERATORS_ONLY,
  'POST /reports/{id}/dismiss': MODERATORS_ONLY,
  'POST /reports/{id}/remove-content': MODERATORS_ONLY,
} satisfies Expectations;
