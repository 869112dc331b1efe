import { insertPieces } from '../../server/src/catalog/catalog.queries.ts';
import { Files } from '../../server/src/files/files.ts';
import { placeParts } from '../../server/src/parts/publishing.queries.ts';
import { appendPiece } from '../../server/src/program/program.queries.ts';
import { BIG_BAND, WIND_BAND } from './ensembles.ts';
import { PEOPLE } from './people.ts';
import { insertRows, sampleId, type Sample } from './sample.ts';
import { PROJECTS } from './season.ts';
import { drawNotes, withHeading } from './sheet-music.ts';

interface SamplePiece {
  title: string;
  composer: string;
  arranger?: string;
  project?: keyof typeof PROJECTS;
  pending?: boolean;
  /** Which roles have a part, and how long it is. */
  parts?: { roles: RegExp; pages: number };
}

const ALL = /./;
const LOGINS_ONLY = /^(Trumpet|Clarinet|Tenor sax)/;

const LIBRARY: SamplePiece[] = [
  {
    project: 'current',
    title: 'First Suite in E-flat',
    composer: 'Gustav Holst',
    parts: { roles: ALL, pages: 3 },
  },
  {
    project: 'current',
    title: 'English Folk Song Suite',
    composer: 'Ralph Vaughan Williams',
    parts: { roles: /^(?!Horn [34]|Drum)/, pages: 2 },
  },
  {
    project: 'current',
    title: 'Florentiner March',
    composer: 'Julius Fučík',
    parts: { roles: /^(?!Oboe 2|Bassoon 2|Mallets)/, pages: 1 },
  },
  {
    project: 'current',
    title: 'Three Songs from the Mill',
    composer: 'Traditional',
    arranger: 'Otto Ostinato',
    pending: true,
    parts: { roles: /^(?!Trumpet [23]|Piccolo)/, pages: 1 },
  },
  {
    project: 'next',
    title: 'The Liberty Bell',
    composer: 'John Philip Sousa',
    parts: { roles: LOGINS_ONLY, pages: 1 },
  },
  { project: 'next', title: 'Pavanne', composer: 'G. Faure', pending: true },
  {
    project: 'past',
    title: 'Finlandia',
    composer: 'Jean Sibelius',
    parts: { roles: LOGINS_ONLY, pages: 2 },
  },
  {
    project: 'bigBand',
    title: 'St. Louis Blues',
    composer: 'W. C. Handy',
    parts: { roles: LOGINS_ONLY, pages: 2 },
  },
];

const CATALOG = {
  'Antonín Dvořák': [
    'Symphony no. 9 in E minor, “From the New World”',
    'Symphony no. 8 in G major',
    'Serenade for Winds',
  ],
  'Gabriel Fauré': ['Pavane', 'Requiem', 'Cantique de Jean Racine'],
  'Gustav Holst': ['Second Suite in F', 'The Planets', 'A Moorside Suite'],
  'John Philip Sousa': ['The Washington Post', 'The Thunderer'],
  'Wolfgang Amadeus Mozart': ['Ave verum corpus', 'Serenade no. 10, “Gran Partita”'],
};

async function seedParts(
  { tx, app }: Sample,
  { title, composer, parts }: SamplePiece,
  piece: { ensembleId: string; pieceId: string },
): Promise<void> {
  if (!parts) return;
  const { pages } = parts;
  const notes = await drawNotes(pages, title.length);
  const files = app.get(Files);
  const owner = { userId: PEOPLE.organizer, ensembleId: piece.ensembleId };
  const roles = await tx.rows<{ id: string; name: string }>(
    `SELECT id, name FROM roles WHERE ensemble_id = $1 AND name <> 'Conductor'`,
    [piece.ensembleId],
  );
  for (const { id, name } of [
    { id: null, name: '' },
    ...roles.filter(role => parts.roles.test(role.name)),
  ]) {
    const part = name || 'Score';
    const content = await withHeading(notes, { title, composer, part });
    const { fileKey } = await files.store(tx, {
      ...owner,
      name: `${title} - ${part}.pdf`,
      content,
    });
    await files.attach(tx, { ...owner, fileKeys: [fileKey] });
    await placeParts(tx, piece, [{ roleId: id, label: name, fileKey, pages }], new Date());
  }
}

export async function seedMusic(sample: Sample): Promise<void> {
  const { tx } = sample;
  await tx.run('UPDATE users SET is_moderator = true WHERE id = $1', [PEOPLE.admin]);
  const listed = Object.entries(CATALOG).flatMap(([composer, titles]) =>
    titles.map(title => ({ title, composer, arranger: '' })),
  );
  await insertPieces(tx, listed, 'approved', new Date());

  for (const [index, piece] of LIBRARY.entries()) {
    const { title, composer, arranger = '', project, pending } = piece;
    const ensembleId = project === 'bigBand' ? BIG_BAND : WIND_BAND;
    const pieceId = sampleId('piece', index + 1);
    const state = pending ? 'pending' : 'approved';
    const [catalogId] = await insertPieces(tx, [{ title, composer, arranger }], state, new Date());
    await insertRows(tx, 'library_pieces', [
      {
        id: pieceId,
        ensemble_id: ensembleId,
        catalog_piece_id: catalogId,
        submitted_by: pending ? PEOPLE.organizer : null,
      },
    ]);
    if (project) await appendPiece(tx, { id: PROJECTS[project], ensembleId }, pieceId);
    await seedParts(sample, piece, { ensembleId, pieceId });
  }
}
