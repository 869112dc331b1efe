import { readFile, writeFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import type { ChartSheet } from '../seating/draw-chart.ts';

// The empty password opens a publisher's file that only restricts editing.
const load = async (path: string): Promise<PDFDocument> =>
  PDFDocument.load(await readFile(path), { password: '', updateMetadata: false });

/** What the PDF process can do. Arguments and results cross between processes, so they are plain. */
export const TASKS = {
  async countPages(path: string): Promise<number> {
    const pages = (await load(path)).getPageCount();
    if (pages === 0) throw new Error('The file has no pages.');
    return pages;
  },

  async join({ paths, into }: { paths: string[]; into: string }): Promise<void> {
    const joined = await PDFDocument.create();
    for (const path of paths) {
      const source = await load(path);
      for (const page of await joined.copyPages(source, source.getPageIndices()))
        joined.addPage(page);
    }
    await writeFile(into, await joined.save());
  },

  drawChart: async (sheet: ChartSheet): Promise<string> =>
    (await import('../seating/draw-chart.ts')).drawChart(sheet),
};

export type Tasks = typeof TASKS;

export interface TaskRequest {
  name: keyof Tasks;
  input: never;
}

export type TaskReply = { result?: unknown } | { failure: 'pdf_locked' | 'pdf_damaged' };
