import { PagePainter } from './page-painter.ts';

/**
 * Prints a PDF as pictures of its pages. A frame that holds the PDF itself would need the browser's
 * own viewer, which phones lack.
 */
export async function printPdf(uri: string): Promise<void> {
  const painter = new PagePainter(uri);
  const sheets: HTMLImageElement[] = [];
  try {
    for (let page = 1; page <= (await painter.countPages()); page++) {
      const canvas = await painter.paintForPaper(page);
      const blob = await new Promise<Blob | null>(resolve => canvas.toBlob(resolve));
      if (!blob) throw new Error(`Page ${page} could not be drawn.`);
      const sheet = Object.assign(new Image(), { src: URL.createObjectURL(blob) });
      await new Promise((onload, onerror) => Object.assign(sheet, { onload, onerror }));
      sheets.push(sheet);
    }
  } finally {
    painter.close();
  }

  // page.css prints this in place of the app.
  const printed = Object.assign(document.createElement('div'), { id: 'printed' });
  printed.append(...sheets);
  document.getElementById(printed.id)?.remove();
  document.body.append(printed);
  print();

  // Not on `afterprint`: a phone goes on reading the page while its dialog is open.
  function clearAway(): void {
    printed.remove();
    sheets.forEach(({ src }) => URL.revokeObjectURL(src));
  }
  for (const next of ['pointerdown', 'keydown'])
    addEventListener(next, clearAway, { once: true, capture: true });
}
