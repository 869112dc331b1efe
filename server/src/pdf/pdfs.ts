import { createReadStream } from 'node:fs';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import type { PageSigns } from '@ripieno/contract/filing/page-signs';
import { Files } from '../files/files.ts';
import type { PageRange } from './copying.ts';
import type { PageRequest } from './pages.ts';
import { PdfProcess } from './pdf-process.ts';

export interface JoinedPdf {
  content: Readable;
  size: number;
}

async function inTemporaryFolder<Result>(
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'ripieno-pdf-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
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

  readPage(fileKey: string, request: Omit<PageRequest, 'path'>): Promise<PageSigns> {
    return this.process.run('readPage', { ...request, path: this.files.pathOf(fileKey) });
  }

  /** A JPEG. */
  async preview(fileKey: string, page: number): Promise<Buffer> {
    const path = this.files.pathOf(fileKey);
    return Buffer.from(await this.process.run('previewPage', { path, page }), 'base64');
  }

  join(fileKeys: string[]): Promise<JoinedPdf> {
    return inTemporaryFolder(async folder => {
      const into = join(folder, 'joined.pdf');
      await this.process.run('join', { paths: fileKeys.map(key => this.files.pathOf(key)), into });
      // An open file stays readable after its name is gone.
      const file = await open(into);
      return { size: (await file.stat()).size, content: file.createReadStream() };
    });
  }

  /** Hands `keep` one new PDF for each range, in turn. */
  split<Range extends PageRange, Kept>(
    fileKey: string,
    ranges: Range[],
    keep: (range: Range, content: Readable) => Promise<Kept>,
  ): Promise<Kept[]> {
    return inTemporaryFolder(async folder => {
      const pathOf = (firstPage: number): string => join(folder, `${firstPage}.pdf`);
      await this.process.run('split', {
        path: this.files.pathOf(fileKey),
        ranges: ranges.map(({ firstPage, lastPage }) => ({
          firstPage,
          lastPage,
          into: pathOf(firstPage),
        })),
      });
      const kept: Kept[] = [];
      for (const range of ranges)
        kept.push(await keep(range, createReadStream(pathOf(range.firstPage))));
      return kept;
    });
  }
}
