import { ok } from '../../server/client.ts';
import { fileForm, silence, tinyPng, upload } from '../../server/files.ts';
import { EVERYONE, ORGANIZERS, perWorld, type Expectations } from '../world.ts';

/** Not attached to anything, so it is its uploader's alone. */
const membersUpload = perWorld(async ({ member }) => {
  const { fileKey } = await upload(member, 'Photo.png', tinyPng());
  return { params: { fileKey } };
});

const link = perWorld(async world => {
  const { params } = await membersUpload(world);
  const { path } = await ok(world.member.post(`/files/${params.fileKey}/link`));
  return { params: { token: path.split('/').at(-1) } };
});

export default {
  'POST /uploads': {
    allowed: ORGANIZERS,
    call: ({ band }) => ({ query: { ensembleId: band.id }, body: fileForm('A.wav', silence()) }),
  },
  'DELETE /uploads/{fileKey}': { allowed: ['member'], call: membersUpload },
  'GET /files/{fileKey}': { allowed: ['member'], call: membersUpload },
  'GET /files/{fileKey}/info': { allowed: ['member'], call: membersUpload },
  'GET /files/{fileKey}/thumbnail': { allowed: ['member'], call: membersUpload },
  'POST /files/{fileKey}/link': { allowed: ['member'], call: membersUpload },
  // The token in the path names the user whose permission is checked.
  'GET /file-links/{token}': { allowed: EVERYONE, call: link },
} satisfies Expectations;
