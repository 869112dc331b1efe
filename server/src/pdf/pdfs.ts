import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { Injectable, Module } from '@nestjs/common';
import { Files } from '../files/files.ts';
import { PdfProcess } from './pdf-process.ts';

export interface JoinedPdf {
  content: Readable;
  size: number;
}

/** Work on stored PDFs. It checks no permission, and is too slow to hold a transaction open for. */
@Injectable()
export class Pdfs {
  constructor(
    private readonly process: PdfProcess,
    private readonly files: Files,
  ) {}

  countPages(fileKey: string): Promise<number> {
    return this.process.run('countPages', this.files.pathOf(fileKey));
  }

  async join(fileKeys: string[]): Promise<JoinedPdf> {
    const folder = await mkdtemp(join(tmpdir(), 'ripieno-joined-'));
    try {
      const into = join(folder, 'joined.pdf');
      await this.process.run('join', { paths: fileKeys.map(key => this.files.pathOf(key)), into });
      const file = await open(into);
      return { size: (await file.stat()).size, content: file.createReadStream() };
    } finally {
      // An open file stays readable after its name is gone.
      await rm(folder, { recursive: true, force: true });
    }
  }
}

@Module({ providers: [PdfProcess, Pdfs], exports: [PdfProcess, Pdfs] })
export class PdfModule {}
