import { LOGINS } from './logins.ts';
import { insertRows, type Sample, sampleId } from './sample.ts';

const FIRST_NAMES =
  `Amara Bastien Chloé Dmitri Elif Femke Gustavo Hana Ismaël Jolien Kwame Léa Mateo
  Noor Oskar Priya Quentin Rosa Sören Tomáš Uma Viktor Wen Ximena Yusuf Zoë Anneliese-Marguerite Bram
  Carmen Declan Esther Farid Greta Hugo Ingrid Jonas Keiko`.split(/\s+/);

// Musical terms, so that nobody takes these for real people.
const SURNAMES = `Adagio Bémol Cadenza Dolce Espressivo Fermata Glissando Hemiola Intermezzo Legato
  Maestoso Nocturne Ottava Presto Rubato Staccato Tremolo Unisono Vivace Arpeggio Cantabile Forte Largo
  Rondo Scherzo Tenuto Sforzando-Pianissimo Coda Toccata`.split(/\s+/);

export const PEOPLE = {
  admin: sampleId('user', 1),
  organizer: sampleId('user', 2),
  member: sampleId('user', 3),
  audience: sampleId('user', 4),
} satisfies Record<keyof typeof LOGINS, string>;

/** Everyone else. The wind band takes the first 67, the big band 16 more, and the choir 4. */
export const PLAYERS = Array.from({ length: 90 }, (_, index) => sampleId('user', 100 + index));

function addressFor(name: string): string {
  const plain = name.normalize('NFD').toLowerCase().replace(' ', '.');
  return `${plain.replace(/[^a-z.-]/g, '')}@example.org`;
}

export async function seedPeople({ tx }: Sample): Promise<void> {
  const logins = (Object.keys(LOGINS) as (keyof typeof LOGINS)[]).map(login => ({
    id: PEOPLE[login],
    name: LOGINS[login].name,
    email: LOGINS[login].email,
  }));
  const players = PLAYERS.map((id, index) => {
    const name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`;
    return { id, name, email: addressFor(name) };
  });
  await insertRows(
    tx,
    'users',
    [...logins, ...players].map(person => ({
      ...person,
      kind: person.id === PEOPLE.audience ? 'audience' : 'musician',
      email_confirmed: true,
      created_at: new Date(),
    })),
  );
}
