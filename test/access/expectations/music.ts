import { randomUUID } from 'node:crypto';
import { appointModerator } from '../../../server/src/host/moderators.ts';
import { ok } from '../../server/client.ts';
import { silence, upload } from '../../server/files.ts';
import { SPRING } from '../../server/schedule.ts';
import {
  MEMBERS,
  on,
  onBand,
  ORGANIZERS,
  perWorld,
  SIGNED_IN,
  type Expectations,
} from '../world.ts';

const newName = () => ({ title: randomUUID(), composer: 'Anon' });

const piece = perWorld(({ admin, band }) =>
  ok(admin.post(`/ensembles/${band.id}/submissions`, newName())),
);
const project = perWorld(({ admin, band }) =>
  ok(admin.post(`/ensembles/${band.id}/projects`, SPRING)),
);

const programmed = perWorld(async world => {
  const params = { id: (await project(world)).id, pieceId: (await piece(world)).id };
  await ok(world.admin.post(`/projects/${params.id}/program`, params));
  return { params };
});

/** The upload is the caller's own where they could use one, and else the admin's. */
const uploaderFor = (world, caller) => (caller === world.organizer ? caller : world.admin);

const newPart = async (world, caller) => ({
  fileKey: (await upload(uploaderFor(world, caller))).fileKey,
  roleIds: ['Horn 1', 'Flute 1'].map(world.band.roleId),
});

const newRecording = async (world, caller) => ({
  fileKeys: [(await upload(uploaderFor(world, caller), 'Take.wav', silence())).fileKey],
});

const added = (kind: string, bodyFor) =>
  perWorld(async world => {
    const path = `/pieces/${(await piece(world)).id}`;
    await ok(world.admin.post(`${path}/${kind}`, await bodyFor(world, world.admin)));
    return (await ok(world.admin.get(path)))[kind][0];
  });
const part = added('parts', newPart);
const score = added('parts', async world => ({
  ...(await newPart(world, world.admin)),
  roleIds: 'score',
}));
const recording = added('recordings', newRecording);

const sending = (fixture, bodyFor) => async (world, caller) =>
  on(fixture, await bodyFor(world, caller))(world);

/** The outsider is the moderator here. */
const submission = perWorld(async world => {
  await appointModerator.run(world.server.db, world.outsider.email);
  return { id: (await piece(world)).catalogPieceId };
});
const MODERATORS = ['outsider'];

export default {
  'GET /ensembles/{id}/catalog': {
    allowed: ORGANIZERS,
    call: world => ({ ...onBand()(world), query: { q: 'march' } }),
  },
  'GET /ensembles/{id}/catalog/near-matches': {
    allowed: ORGANIZERS,
    call: world => ({ ...onBand()(world), query: newName() }),
  },
  'POST /ensembles/{id}/submissions': { allowed: ORGANIZERS, call: onBand(newName()) },
  'GET /submissions': { allowed: MODERATORS, call: on(submission) },
  'GET /submissions/{id}/near-matches': { allowed: MODERATORS, call: on(submission) },
  'POST /submissions/{id}/approve': { allowed: MODERATORS, call: on(submission, newName()) },
  'POST /submissions/{id}/reject': { allowed: MODERATORS, call: on(submission, { reason: 'No' }) },

  'GET /ensembles/{id}/pieces': { allowed: MEMBERS, call: onBand() },
  'POST /ensembles/{id}/pieces': {
    allowed: ORGANIZERS,
    call: async world => onBand(await piece(world))(world),
  },
  'GET /pieces/{id}': { allowed: MEMBERS, call: on(piece) },
  'DELETE /pieces/{id}': { allowed: ORGANIZERS, call: on(piece) },
  'POST /pieces/{id}/recordings': { allowed: ORGANIZERS, call: sending(piece, newRecording) },
  'DELETE /recordings/{id}': { allowed: ORGANIZERS, call: on(recording) },

  'GET /projects/{id}/program': { allowed: MEMBERS, call: on(project) },
  'POST /projects/{id}/program': {
    allowed: ORGANIZERS,
    call: sending(project, async world => ({ pieceId: (await piece(world)).id })),
  },
  'PUT /projects/{id}/program/{pieceId}': {
    allowed: ORGANIZERS,
    call: async world => ({ ...(await programmed(world)), body: { order: 0 } }),
  },
  'DELETE /projects/{id}/program/{pieceId}': { allowed: ORGANIZERS, call: programmed },

  'GET /parts': { allowed: SIGNED_IN },
  'GET /projects/{id}/part-grid': { allowed: ORGANIZERS, call: on(project) },
  'GET /projects/{id}/folder': {
    allowed: MEMBERS,
    async call(world) {
      await part(world);
      await score(world);
      return programmed(world);
    },
  },
  'POST /pieces/{id}/parts': { allowed: ORGANIZERS, call: sending(piece, newPart) },
  'PUT /parts/{id}': { allowed: ORGANIZERS, call: sending(part, newPart) },
  'DELETE /parts/{id}': { allowed: ORGANIZERS, call: on(part) },
  'POST /parts/{id}/lend': {
    allowed: ORGANIZERS,
    call: sending(part, ({ band }) => ({ roleId: band.roleId('Horn 2') })),
  },
} satisfies Expectations;
