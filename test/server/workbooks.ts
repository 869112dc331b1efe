import { zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** The content of a sheet's `<sheetData>`, for up to six columns. */
export function createRowsXml(rows: string[][]) {
  const rowElements = rows.map((row, rowIndex) => {
    const cells = row.map(
      (text, columnIndex) =>
        `<c r="${'ABCDEF'[columnIndex]}${rowIndex + 1}" t="inlineStr"><is><t>${text}</t></is></c>`,
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return rowElements.join('');
}

/** An XLSX file. `sheets` maps each sheet's name to the content of its `<sheetData>`. */
export function createWorkbook(sheets: Record<string, string>, sharedStrings: string[] = []) {
  const names = Object.keys(sheets);
  const sheetElements = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`,
  );
  const relationships = [
    `<Relationship Id="strings" Type="${RELATIONSHIPS}/sharedStrings" Target="sharedStrings.xml"/>`,
    ...names.map(
      (_, index) =>
        `<Relationship Id="s${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/${index}.xml"/>`,
    ),
  ];
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    'xl/sharedStrings.xml': `<sst>${sharedStrings.map(text => `<si><t>${text}</t></si>`).join('')}</sst>`,
  };
  for (const [index, name] of names.entries())
    files[`xl/worksheets/${index}.xml`] =
      `<worksheet><sheetData>${sheets[name]}</sheetData></worksheet>`;
  const entries = Object.entries(files).map(([path, xml]) => [path, Buffer.from(xml)]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
}
