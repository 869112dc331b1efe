import { PDFDocument } from '@cantoo/pdf-lib';
import { Files } from '../../server/src/files/files.ts';
import { BatchReader } from '../../server/src/filing/batch-reader.ts';
import { insertFiles } from '../../server/src/filing/filing.queries.ts';
import { WIND_BAND } from './ensembles.ts';
import { PEOPLE } from './people.ts';
import { sampleId, type Sample } from './sample.ts';
import { drawNotes, withHeading } from './sheet-music.ts';

const PIECE = { title: 'The Liberty Bell', composer: 'John Philip Sousa' };

/** The parts in each file. */
const UPLOADS = {
  'Liberty Bell brass.pdf': ['1st Horn in F', '2nd Horn in F', 'Trombone 1', 'Euphonium', 'Tuba'],
  'Liberty Bell - Flutes 1 & 2.pdf': ['Flutes 1 & 2'],
  'Liberty Bell - Trumpet 2.pdf': ['Trumpet 2'],
  'Liberty Bell - Accordion.pdf': ['Accordion'],
};

/** A batch that the server reads once it runs, and that then waits for review. */
export async function seedFiling({ tx, app }: Sample): Promise<void> {
  const files = app.get(Files);
  const owner = { userId: PEOPLE.organizer, ensembleId: WIND_BAND };
  const pieceId = sampleId('piece', 5);
  const notes = await drawNotes(2, 1);
  const fileKeys: string[] = [];
  for (const [name, parts] of Object.entries(UPLOADS)) {
    const pdf = await PDFDocument.create();
    for (const part of parts) {
      const source = await PDFDocument.load(await withHeading(notes, { ...PIECE, part }));
      for (const page of await pdf.copyPages(source, source.getPageIndices())) pdf.addPage(page);
    }
    fileKeys.push((await files.store(tx, { ...owner, name, content: await pdf.save() })).fileKey);
  }
  await files.attach(tx, { ...owner, fileKeys });
  await insertFiles(tx, { ...owner, pieceId, fileKeys, language: 'en' }, new Date());
  await app.get(BatchReader).enqueue(tx, pieceId);
}
