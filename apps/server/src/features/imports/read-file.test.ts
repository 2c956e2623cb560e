import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@timesheet/core/imports/fields';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createFirm } from '../../../../../test/support/firm';
import { importer, workbook } from '../../../../../test/support/imports';
import { startTestServer } from '../../../../../test/support/server';

const server = await startTestServer();
const { review, errors, upload } = importer((await createFirm(server)).admin, 'people');

const PLAIN = 'Name,Cost,Staff no\nZoé Cœur,18.50,007\nBo Chen,24,008\n';
const ROWS = [
  ['Name', 'Cost', 'Staff no'],
  ['Zoé Cœur', 18.5, '007'],
  ['Bo Chen', 24.000000000000004, '008'],
];

test.each([
  ['old Mac line ends', PLAIN.replaceAll('\n', '\r')],
  ['mixed line ends', PLAIN.replace('\n', '\r\n')],
  ['bars', PLAIN.replaceAll(',', '|')],
  ['Excel’s separator line', `sep=;\n${PLAIN.replaceAll(',', ';')}`],
  [
    'commas in its title and amounts',
    `Staff, Lyon, 2027\nBy Ana, HR\n${PLAIN.replaceAll(',', ';').replace('.', ',')}`,
  ],
  ['spaces round quoted cells', PLAIN.replace(/[^,\n]+/g, ' "$&" ')],
  ['an empty first column', PLAIN.replace(/^(?=.)/gm, ',')],
  ['a separator ending each row', PLAIN.replace(/(?<=\d)$/gm, ',')],
  ['numbers guarded as text', PLAIN.replace('007', '="007"').replace('008', "'008")],
  ['split accents and hard spaces', PLAIN.normalize('NFD').replaceAll(' ', '\u00a0')],
  [
    'repeated headings, a total and a note',
    `${PLAIN}Name,Cost,Staff no\nTotal,42.50,\n=====\nExported on 14 Jan 2027`,
  ],
  ['UTF-16, big end first', Buffer.from(`\ufeff${PLAIN}`, 'utf16le').swap16()],
  ['a workbook’s title and blank rows', await workbook({ Staff: [['Staff'], [], ...ROWS] })],
])('a file with %s gives the same people', async (_way, file) => {
  const outcome = await review(file);
  expect(outcome).toMatchObject({ errors: [], questions: [] });
  expect(
    outcome.preview.map(({ cells }) => [cells.name, cells.hourlyCost, cells.payrollNumber]),
  ).toEqual([
    ['Zoé Cœur', '18.50', '007'],
    ['Bo Chen', '24.00', '008'],
  ]);
});

test('an unquoted decimal comma between commas is an error, not a smaller amount', async () => {
  expect(await errors('Name,Cost\nAna Silva,18,50')).toEqual([[2, 'C', 'import_too_many_cells']]);
});

test('a file with no headings loses no row', async () => {
  const outcome = await review('Ana Silva,ana@example.test\nBo Chen,bo@example.test', {
    'column:0': 'name',
    'column:1': 'email',
  });
  expect(outcome).toMatchObject({ created: 2, columns: [{ heading: 'A' }, { heading: 'B' }] });
});

async function withSheet(change) {
  const parts = unzipSync(await workbook({ Staff: ROWS }));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync(
    { ...parts, [path]: Buffer.from(change(Buffer.from(parts[path]).toString())) },
    { level: 1 },
  );
}

test.each([
  ['nothing', () => '\n\n', 'import_empty'],
  ['headings alone', () => 'Name,Cost\n', 'import_empty'],
  ['an unclosed quote', () => 'Name\n"Ana\nBo', 'import_open_quote'],
  ['an old .xls', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'import_unreadable'],
  ['a web page named .xls', () => '<html><table><tr><td>Name', 'import_unreadable'],
  [
    'another kind of archive',
    () => zipSync({ 'content.xml': Buffer.from('<a/>') }),
    'import_unreadable',
  ],
  [
    'half a workbook',
    async () => (await workbook({ Staff: ROWS })).subarray(0, 900),
    'import_unreadable',
  ],
  ['too many rows', () => `Name\n${'Ana\n'.repeat(MAX_IMPORT_ROWS + 1)}`, 'import_too_large'],
  ['too many columns', () => `Name${',x'.repeat(500)}\nAna`, 'import_too_large'],
  ['too many bytes', () => 'a'.repeat(MAX_IMPORT_BYTES + 1), 'import_too_large'],
  [
    'a workbook that unpacks to 60 MB',
    () => withSheet((xml) => xml + ' '.repeat(60e6)),
    'import_unpacks_too_large',
  ],
  [
    'a workbook with a cell far away',
    () => withSheet((xml) => xml.replace('r="3"', 'r="900000"').replace('"C3"', '"XFD900000"')),
    'import_unpacks_too_large',
  ],
])('%s is refused with its cause', async (_what, make, problem) => {
  await expect(upload(await make())).rejects.toMatchObject({ problem });
});
