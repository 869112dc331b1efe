import { getDocument, GlobalWorkerOptions, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import assets from 'virtual:pdf-assets';

/** Safari on phones draws nothing on a larger canvas. */
const MAX_PIXELS = 4096 * 4096;
/** A4 at 300 dots an inch. */
const PAPER = { width: 2480, height: 3508 };

export interface Box {
  width: number;
  height: number;
}

GlobalWorkerOptions.workerSrc = workerUrl;
// One for all documents, so that the next piece does not wait for a worker to start.
const worker = new PDFWorker();

/** Draws the pages of one PDF, and keeps those beside the one last asked for. */
export class PagePainter {
  private readonly loading;
  private painted = new Map<string, Promise<HTMLCanvasElement>>();

  constructor(url: string) {
    this.loading = getDocument({
      url,
      worker,
      isEvalSupported: false,
      wasmUrl: `${assets}wasm/`,
      cMapUrl: `${assets}cmaps/`,
      iccUrl: `${assets}iccs/`,
      standardFontDataUrl: `${assets}standard_fonts/`,
    });
  }

  async countPages(): Promise<number> {
    return (await this.loading.promise).numPages;
  }

  /** The page, as large as fits a box of pixels. The next and the one before are drawn after it. */
  async paint(page: number, box: Box): Promise<HTMLCanvasElement> {
    const pages = await this.countPages();
    const before = this.painted;
    this.painted = new Map();
    const keep = (number: number, turn: Promise<unknown>): Promise<HTMLCanvasElement> => {
      const key = `${number} ${box.width} ${box.height}`;
      const canvas = before.get(key) ?? turn.then(() => this.draw(number, box));
      this.painted.set(key, canvas);
      return canvas;
    };
    const wanted = keep(Math.min(page, pages), Promise.resolve());
    // A neighbour's fault is reported when it is turned to.
    for (const near of [page + 1, page - 1])
      if (near >= 1 && near <= pages) keep(near, wanted).catch(() => {});
    return wanted;
  }

  /** A wide page is turned on its side. */
  paintForPaper(page: number): Promise<HTMLCanvasElement> {
    return this.draw(page, PAPER, 'print');
  }

  close(): void {
    void this.loading.destroy();
  }

  private async draw(number: number, box: Box, intent = 'display'): Promise<HTMLCanvasElement> {
    const page = await (await this.loading.promise).getPage(number);
    const upright = page.getViewport({ scale: 1 });
    const rotation = page.rotate + (intent === 'print' && upright.width > upright.height ? 90 : 0);
    const { width, height } = page.getViewport({ scale: 1, rotation });
    const fitting = Math.min(box.width / width, box.height / height);
    const scale = Math.min(fitting, Math.sqrt(MAX_PIXELS / (width * height)));
    const viewport = page.getViewport({ scale, rotation });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport, intent }).promise;
    // Or every scan that was ever shown would stay in memory, decoded.
    page.cleanup();
    return canvas;
  }
}
