import { startingLineUp } from '@ripieno/contract/ensembles/line-ups';
import { findLayout } from '@ripieno/contract/roster-import/columns';
import { createLineUpReader } from '@ripieno/contract/roster-import/line-up-reader';
import { checkAddresses, readPeople } from '@ripieno/contract/roster-import/people';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createRowsXml, createWorkbook } from '../../../test/server/workbooks.ts';
import { openFile } from './open-list.ts';

const lineUp = createLineUpReader(
  startingLineUp('wind_band', 'en').map(({ name, roles }) => ({
    name,
    roles: roles.map(id => ({ id, name: id })),
  })),
  'wind_band',
);

async function read(file: string | Uint8Array) {
  const [sheet] = await openFile(Buffer.from(file));
  const { body, mapping } = findLayout(sheet.rows, lineUp);
  return checkAddresses(readPeople(body, mapping, lineUp), []);
}
const invited = async file =>
  (await read(file))
    .filter(person => !person.obstacle)
    .map(({ name, email, roleId }) => [name, email, roleId]);

const BAND = [
  ['Zoé', 'Lecœur', 'zoe@example.org', 'Clarinet 2'],
  ['Jürgen', 'Horn', 'juergen.horn@example.org', 'Tuba'],
  ['Anne Marie', 'van der Berg', 'am@example.org', 'Flute 1'],
];
const EXPECTED = BAND.map(([first, last, email, role]) => [`${first} ${last}`, email, role]);
const lines = (
  line: (first: string, last: string, email: string, role: string) => string,
  between = '\n',
) => BAND.map(([first, last, email, role]) => line(first, last, email, role)).join(between);
const TABBED = `Name\tEmail\tRole\r\n${lines((f, l, e, r) => `${f} ${l}\t${e}\t${r}`, '\r\n')}`;

it.each([
  ['pasted cells', TABBED],
  ['UTF-16', iconv.encode(TABBED, 'utf-16')],
  [
    'French, in Windows-1252',
    iconv.encode(
      `Nom;Prénom;Pupitre;Courriel\n${lines((f, l, e, r) => `${l};${f};${r};${e}`)}`,
      'cp1252',
    ),
  ],
  [
    'German',
    `Name;Vorname;E-Mail;Instrument\n${lines((f, l, e, r) => `${l};${f};${e};${r}`).replace('Clarinet 2', 'Klarinette II')}`,
  ],
  [
    'Dutch',
    `Achternaam,Tussenvoegsel,Voornaam,E-mailadres,Instrument\n${lines((f, l, e, r) => `${l.replace(/^(van der )?(.*)/, '$2,$1')},${f},${e},${r}`)}`,
  ],
  [
    'Spanish',
    `Nombre,Apellidos,Correo electrónico,Instrumento\n${lines((...cells) => cells.join())}`,
  ],
  ['no header', lines((f, l, e, r) => `${r},${f} ${l},${e}`)],
  ['no header, and the surname first', lines((f, l, e, r) => `${l};${f};${e};${r}`)],
  ['“Surname, First name”', lines((f, l, e, r) => `${l}, ${f};mailto:${e};${r}`)],
  ['a title with an address', `Members, 2027\nChanges to sec@example.org\n\n${TABBED}`],
  [
    'a whole name beside the first name',
    `Name,First name,Email,Instrument\n${lines((f, l, e, r) => `${f} ${l},${f},${e},${r}`)}`,
  ],
  [
    'an office under “Role”',
    `Name,Role,Instrument,Email\n${lines((f, l, e, r) => `${f} ${l},Member,${r},${e}`)}`,
  ],
  [
    'the part in its own column',
    `Name,Email,Instrument,Part\n${lines((f, l, e, r) => `${f} ${l},${e},${r.replace(' ', ',')}`)}`,
  ],
  [
    'parents’ addresses first',
    `Parent email,Name,Email,Role\n${lines((f, l, e, r) => `p.${e},${f} ${l},${e},${r}`)}`,
  ],
  [
    'qualified titles',
    `Student First Name,Student Last Name,Student Email,Primary Instrument\n${lines((...cells) => cells.join())}`,
  ],
  ['a note after the address', lines((f, l, e, r) => `${f} ${l},${e} (work),${r}`)],
  ['a full stop after the address', lines((f, l, e, r) => `${f} ${l},${r},${e}.`)],
  ['single quotes around the address', lines((f, l, e, r) => `${f} ${l},'${e}',${r}`)],
  ['name and address in one cell', lines((f, l, e, r) => `${f} ${l} <${e}>,${r}`)],
  ['quotes after a space', lines((f, l, e, r) => `"${f} ${l}", "${e}", "${r}"`)],
  ['a numbered note', lines((f, l, e, r) => `1. ${f} ${l} (${r}): ${e}`)],
  ['a typed note', lines((f, l, e, r) => `${f} ${l} - ${e} - ${r}`)],
  [
    'XLSX, on its second sheet',
    createWorkbook({
      Notes: createRowsXml([['Fees']]),
      Band: createRowsXml([['Band'], [], ['Name', 'Mail', 'Role'], ...EXPECTED]),
    }),
  ],
])('reads a list with roles: %s', async (_, file) => {
  expect(await invited(file)).toEqual(EXPECTED);
});

it.each([
  ['quoted', `To: ${lines((f, l, e) => `"${l}, ${f}" <${e}>`, ', ')}`],
  ['unquoted', lines((f, l, e) => `${l}, ${f} <${e}>`, '; ')],
  ['wrapped', lines((f, l, e) => `${f} ${l} <\n${e}>`, ', ')],
  ['one a line', lines((f, l, e) => `${f} ${l} (${e})`)],
])('reads the recipients of a mail: %s', async (_, text) => {
  expect(await invited(text)).toEqual(EXPECTED.map(([name, email]) => [name, email, null]));
});

it.each([', ', ';', ' ', '\n', '\t'])('reads bare addresses divided by %j', async between => {
  expect(await invited(lines((_f, _l, e) => e, between))).toEqual(
    EXPECTED.map(([, email]) => ['', email, null]),
  );
});

it.each([
  ['Student Email', 'Parent Email'],
  ['E-Mail privat', 'E-Mail Eltern'],
  ['Where to write', 'Emergency contact'],
])('prefers “%s” to the fuller column “%s”', async (ownTitle, otherTitle) => {
  const people = await read(
    `Name,${ownTitle},${otherTitle}\nAl,al@example.org,mum@example.org\nBo,,dad@example.org`,
  );
  expect(people.map(({ email }) => email)).toEqual(['al@example.org', '']);
});

it('gives a merged role cell to each row that it spans', async () => {
  const people = await read(
    'Section,Name,Email\nTuba,Al,al@example.org\n,Bo,bo@example.org\nEuphonium,Cy,cy@example.org\n,Di,di@example.org',
  );
  expect(people.map(({ roleId }) => roleId)).toEqual(['Tuba', 'Tuba', 'Euphonium', 'Euphonium']);
});

it('leaves a role empty where other rows repeat theirs', async () => {
  const people = await read(
    'Section,Name,Email\nTuba,Al,al@example.org\nTuba,Bo,bo@example.org\n,Cy,cy@example.org',
  );
  expect(people.map(({ roleId }) => roleId)).toEqual(['Tuba', 'Tuba', null]);
});

it('leaves out a “No” under “Active”, and ignores one under another title', async () => {
  const people = await read(
    'Name,Email,Paid,Active?\nAl,al@example.org,No,Yes\nBo,bo@example.org,Yes,No',
  );
  expect(people.map(({ obstacle }) => obstacle)).toEqual([undefined, 'inactive']);
});

it('gives the status in a heading to the rows below it', async () => {
  const people = await read(
    'Name,Email\nAl,al@example.org\nDeps\nBo,bo@example.org\nFormer members\nCy,cy@example.org',
  );
  expect(people.filter(({ email }) => email)).toMatchObject([
    { status: 'permanent', obstacle: undefined },
    { status: 'substitute', obstacle: undefined },
    { obstacle: 'inactive' },
  ]);
});

it('reads “name, address” as one person in a typed note', async () => {
  const people = await invited(
    'Al Li al@example.org\nBo Ng - bo@example.org\nCy Wu, cy@example.org',
  );
  expect(people.at(-1)).toEqual(['Cy Wu', 'cy@example.org', null]);
});

it('gives the reason for each row that is left out', async () => {
  const people = await read(
    'Name;Email;Status\nTUBAS\nAl;al@example.org;Aushilfe\nAnna Horn\n\nBo;bo b@example.org\nCy; AL@example.org\nDi;di@example.org;left\nFlutes\nEd;ed@example.org;trial',
  );
  expect(people).toMatchObject([
    { line: 2, obstacle: 'heading' },
    { line: 3, obstacle: undefined, roleId: 'Tuba', status: 'substitute' },
    { line: 4, obstacle: 'no_address', name: 'Anna Horn' },
    { line: 6, obstacle: 'bad_address', email: 'bo b@example.org' },
    { line: 7, obstacle: 'repeated' },
    { line: 8, obstacle: 'inactive' },
    { line: 9, obstacle: 'heading' },
    { line: 10, roleId: null, roleText: 'Flutes', oddStatus: 'trial' },
  ]);
});

it('accounts for every row, whatever the order of columns and the separator', async () => {
  const cell = fc.string({ unit: fc.constantFrom(...'abé ,;"\n\''), maxLength: 12 });
  const order = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(cell, cell), { minLength: 1 }),
      order,
      fc.constantFrom(',', ';', '\t'),
      async (texts, columns, delimiter) => {
        const rows = texts.map(([name, note], n) => [name, `p${n}@example.org`, note]);
        const table = [['Name', 'Email', 'Notes'], ...rows].map(row => columns.map(at => row[at]));
        const people = await read(`\ufeff${Papa.unparse(table, { delimiter })}`);
        expect(people.map(({ email }) => email)).toEqual(rows.map(row => row[1]));
      },
    ),
  );
});

describe('refuses, and names the cause of', () => {
  const rows = (count: number) => `Name,Email\n${'Al,al@example.org\n'.repeat(count)}`;

  it.each([
    ['a list without addresses', () => 'Name\nAl', 'list_without_addresses'],
    [
      'a quotation mark left open',
      () => 'Name,Email\n"Al,al@example.org\nBo,bo@example.org',
      'list_open_quote',
    ],
    [
      'two lists side by side',
      () => 'Name,Email,,Name,Email\nAl,al@example.org,,Bo,bo@example.org',
      'list_side_by_side',
    ],
    ['a vCard file', () => 'BEGIN:VCARD\nEMAIL:al@example.org\nEND:VCARD', 'list_unreadable'],
    [
      'an old Excel file',
      () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
      'list_unreadable',
    ],
    [
      'a workbook cut short',
      () => createWorkbook({ Band: createRowsXml(EXPECTED) }).subarray(0, 300),
      'list_unreadable',
    ],
    [
      'a workbook that unpacks to a huge size',
      () => createWorkbook({ Band: ' '.repeat(30_000_000) }),
      'workbook_too_large',
    ],
    [
      'a cell at the far end of a sheet',
      () => createWorkbook({ Band: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      'workbook_too_large',
    ],
  ])('%s', async (_, file, code) => {
    await expect(read(file())).rejects.toMatchObject({ code });
  });

  it('one row more than 2,000', async () => {
    expect(await read(rows(2000))).toHaveLength(2000);
    await expect(read(rows(2001))).rejects.toMatchObject({ code: 'list_too_long' });
  });
});
