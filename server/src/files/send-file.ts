import { basename, dirname } from 'node:path';
import send from '@fastify/send';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../platform/refusal.ts';

export interface Sendable {
  path: string;
  name: string;
  mime: string;
  /** Whether a browser may show it in place, and not only save it. */
  inline: boolean;
}

/** The headers that have a browser save a reply under this name. */
export function downloadHeaders(
  name: string,
  mime: string,
  inline = false,
): Record<string, string> {
  return {
    'content-type': mime,
    'content-disposition': contentDisposition(name, {
      type: inline ? 'inline' : 'attachment',
      fallback: name.replace(/[^ -~]/g, '_'),
    }),
    // Whatever a file turns out to hold, it runs nothing on our origin.
    'content-security-policy': `default-src 'none'; media-src 'self'${inline ? '' : '; sandbox'}`,
  };
}

/** Streams a stored file, or the range of it that the request asks for. */
export async function sendFile(reply: FastifyReply, file: Sendable): Promise<FastifyReply> {
  const { statusCode, headers, stream, type } = await send(reply.request.raw, basename(file.path), {
    root: dirname(file.path),
    cacheControl: false,
    contentType: false,
  });
  if (statusCode === 404) throw new Refusal('not_found');
  if (statusCode >= 500) throw new Error(`The stored file ${file.path} cannot be read.`);
  if (type === 'error') {
    if (headers['Content-Range']) reply.header('content-range', headers['Content-Range']);
    throw new Refusal(statusCode === 416 ? 'range_outside_file' : 'unreadable_request');
  }
  return reply
    .status(statusCode)
    .headers({ ...headers, ...downloadHeaders(file.name, file.mime, file.inline) })
    .send(stream);
}
