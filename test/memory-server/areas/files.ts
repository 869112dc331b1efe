import { cleanFileName } from '@ripieno/contract/files/names';
import type { FileInfo } from '@ripieno/contract/files/schemas';
import { FILE_LIMITS } from '@ripieno/contract/files/terms';
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { refuse } from '../refusal.ts';
import { Created, route, type Call } from '../route.ts';
import { isoInstant, table, type World } from '../world.ts';

interface FileRow {
  info: FileInfo;
  bytes: Buffer;
  /** An area that attaches the file puts its own rule here. */
  mayOpen(userId: string): boolean;
}

export const files = table<FileRow>();

/** It knows only these types. */
const SIGNATURES = {
  '%PDF': { kind: 'pdf', mime: 'application/pdf' },
  RIFF: { kind: 'audio', mime: 'audio/wav' },
};

export function storeFile(world: World, uploaderId: string, name: string, bytes: Buffer): FileInfo {
  if (bytes.length === 0) refuse('file_empty');
  if (bytes.length > FILE_LIMITS.bytes) refuse('file_too_large');
  const type = SIGNATURES[bytes.toString('latin1', 0, 4)] ?? refuse('file_type_refused');
  const info = {
    fileKey: randomUUID(),
    name: cleanFileName(name),
    size: bytes.length,
    width: null,
    height: null,
    ...type,
  };
  files(world).push({ info, bytes, mayOpen: userId => userId === uploaderId });
  return info;
}

const openable = ({ world, user, params }: Call): FileRow =>
  files(world).find(file => file.info.fileKey === params.fileKey && file.mayOpen(user.id)) ??
  refuse('not_found');

export const fileRoutes = [
  route('POST /uploads', null, async ({ world, user, request }) => {
    if (!user.emailConfirmed) refuse('email_unconfirmed');
    const headers = { 'content-type': request.headers['content-type'] };
    const form = await new Response(await buffer(request), { headers })
      .formData()
      .catch(() => refuse('file_missing'));
    const file = form.get('file') ?? refuse('file_missing');
    const bytes = Buffer.from(await file.arrayBuffer());
    return new Created(storeFile(world, user.id, form.get('name') ?? file.name, bytes));
  }),

  route('GET /files/:fileKey/info', null, call => openable(call).info),

  route('GET /files/:fileKey', null, call => {
    const { bytes, info } = openable(call);
    return new Blob([bytes], { type: info.mime });
  }),

  route('POST /files/:fileKey/link', null, call => ({
    path: `/file-links/${openable(call).info.fileKey}`,
    expiresAt: isoInstant(call.world.now()),
  })),
];
