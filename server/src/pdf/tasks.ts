import type { PageSigns } from '@ripieno/contract/filing/page-signs';
import type { ChartSheet } from '../seating/draw-chart.ts';
import { countPages, join, split } from './copying.ts';
import type { PageAddress } from './documents.ts';
import type { PageRequest } from './pages.ts';

/** What the PDF process can do. Arguments and results cross between processes, so they are plain. */
export const TASKS = {
  countPages,
  join,
  split,
  // On demand, so that counting pages does not wait for pdf.js to load.
  readPage: async (request: PageRequest): Promise<PageSigns> =>
    (await import('./pages.ts')).readPage(request),
  previewPage: async (address: PageAddress): Promise<string> =>
    (await import('./pages.ts')).previewPage(address),
  drawChart: async (sheet: ChartSheet): Promise<string> =>
    (await import('../seating/draw-chart.ts')).drawChart(sheet),
};

export type Tasks = typeof TASKS;

export interface TaskRequest {
  name: keyof Tasks;
  input: never;
}

export interface TaskReply {
  result?: unknown;
  failure?: 'pdf_locked' | 'pdf_damaged';
  /** The process holds so much memory that the next file should get a new one. */
  isSpent?: boolean;
}
