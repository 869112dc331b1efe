import { PDFDocument } from '@cantoo/pdf-lib';
import { ok, type Client } from './client.ts';

export function fileForm(name: string, bytes: Uint8Array | string) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** Gives the `FileInfo` of an upload that must succeed. It is a one-page PDF unless given. */
export async function upload(client: Client, name = 'Part.pdf', bytes: unknown = tinyPdf()) {
  return ok(client.post('/uploads', fileForm(name, await bytes)));
}

/** A PDF with one page for each heading. */
export async function tinyPdf(headings = ['Page 1']) {
  const pdf = await PDFDocument.create();
  for (const heading of headings) pdf.addPage().drawText(heading, { x: 50, y: 780 });
  return Buffer.from(await pdf.save());
}

export async function tinyPng(width = 8, height = 8) {
  const { default: sharp } = await import('sharp');
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
}

/** A playable WAV file of exactly this size. 8,000 bytes last a second. */
export function silence(bytes = 8044) {
  const wav = Buffer.alloc(bytes, 128);
  wav.write('RIFF....WAVEfmt ');
  wav.writeUInt32LE(bytes - 8, 4);
  // PCM, one channel, 8 kHz, 8 bits.
  wav.write('1000000001000100401f0000401f000001000800', 16, 'hex');
  wav.write('data', 36);
  wav.writeUInt32LE(bytes - 44, 40);
  return wav;
}
