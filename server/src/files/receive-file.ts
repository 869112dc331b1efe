import type { MultipartFile } from '@fastify/multipart';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { applyDecorators } from '@nestjs/common';
import { cleanFileName } from '@ripieno/contract/files/names';
import { MEGABYTE } from '@ripieno/contract/files/terms';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../platform/refusal.ts';

/** More than a form's boundaries, headers and fields take. */
const ENVELOPE_BYTES = 64 * 1024;

export interface IncomingFile {
  name: string;
  /** Throws a refusal as soon as it passes the limit, or if it is cut short. */
  content: AsyncIterable<Buffer>;
}

/** Describes, for OpenAPI, the form that `receiveFile` reads. */
export const TakesFile = (): MethodDecorator =>
  applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: {
          name: { type: 'string', description: 'Sent before the file, it replaces its filename.' },
          file: { type: 'string', format: 'binary' },
        },
      },
    }),
  );

// React Native percent-encodes a filename and browsers escape its quotes; a field arrives as typed.
function nameOf({ fields: { name }, filename }: MultipartFile): string {
  return cleanFileName(name && 'value' in name ? String(name.value) : (filename ?? ''));
}

async function* chunksOf({ file }: MultipartFile, tooLarge: Refusal): AsyncIterable<Buffer> {
  if (file.truncated) throw tooLarge;
  file.once('limit', () => file.destroy(tooLarge));
  try {
    yield* file;
  } catch (error) {
    throw error === tooLarge ? tooLarge : new Refusal('unreadable_request');
  }
}

/** Streams the one file of a multipart request into `use`. */
export async function receiveFile<Result>(
  request: FastifyRequest,
  maxBytes: number,
  use: (file: IncomingFile) => Promise<Result>,
): Promise<Result> {
  const tooLarge = new Refusal('file_too_large', { megabytes: maxBytes / MEGABYTE });
  if (!request.isMultipart()) throw new Refusal('file_missing');
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge;
  try {
    const limits = { fileSize: maxBytes, fields: 10, fieldSize: 4096 };
    const part = await request.file({ limits }).catch(() => {
      throw new Refusal('unreadable_request');
    });
    if (!part) throw new Refusal('file_missing');
    return await use({ name: nameOf(part), content: chunksOf(part, tooLarge) });
  } finally {
    // Browsers read no reply until they have sent everything.
    request.raw.unpipe().resume();
  }
}
