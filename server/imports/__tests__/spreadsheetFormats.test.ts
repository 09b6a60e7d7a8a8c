import {strToU8, zipSync} from 'fflate';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
} from '../../../domain/imports/limits';
import {PNG_BYTES} from '../../__tests__/support/buildRecords';
import {buildKml, buildWorkbook} from './importFiles';
import {setUpImportServer} from './setUpImportServer';

const {importCustomers, previewCustomers, listCustomers} = setUpImportServer();

const ROWS = [
  ['Nome', 'CPF', 'Endereço', 'Latitude', 'Longitude', 'Situação'],
  [
    'João D’Ávila',
    '01234567890',
    'Rua São Bento, 12',
    '-23,5',
    '-46,625',
    'Suspenso',
  ],
];
const formatCsv = (delimiter: string, rows = ROWS) =>
  rows.map(cells => cells.join(delimiter)).join('\r\n');
const CSV = formatCsv(';');

test.each([
  [
    'commas and quotes',
    formatCsv(
      ',',
      ROWS.map(cells => cells.map(cell => `"${cell}"`)),
    ),
  ],
  ['a byte-order mark', `\ufeff${CSV}`],
  ['Windows-1252', Buffer.from(CSV.replace('’', '\x92'), 'latin1')],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${formatCsv('\t')}`, 'utf16le')],
  ['a sep= line', `sep=;\r\n${CSV}`],
  ['a title and empty rows', `Clientes, março\n\n;;;\n${CSV}\n;;;\n`],
  [
    'upper-case headers',
    formatCsv(';', [ROWS[0].map(cell => cell.toUpperCase()), ROWS[1]]),
  ],
  ['a total and a footer', `${CSV}\nTotal de clientes;1\nGerado em 01/02/2024`],
  ['a repeated header and row', `${CSV}\n${CSV}`],
  [
    'a cover sheet, as XLSX',
    buildWorkbook({Capa: [['Relatório']], Dados: ROWS}),
  ],
  ['the old XLS format', buildWorkbook({Dados: ROWS}, 'biff8')],
])('a file with %s gives the same customer', async (_name, content) => {
  await importCustomers(content);

  expect(await listCustomers()).toMatchObject([
    {
      name: 'João D’Ávila',
      document: '01234567890',
      address: 'Rua São Bento, 12',
      lat: -23.5,
      lng: -46.625,
      status: 'suspended',
    },
  ]);
});

test('numeric cells keep the zeros of their format and all their digits', async () => {
  await importCustomers(
    buildWorkbook({
      Sheet1: [
        ['Name', 'Document', 'Phone', 'Lat', 'Lng'],
        [
          {t: 's', v: 'Ana Souza', f: '"Ana"&" Souza"'},
          {t: 'n', v: 1234567890, z: '000\\.000\\.000\\-00'},
          {t: 'n', v: 5511987654321, z: '0.00E+00'},
          {t: 'n', v: -23.550521, z: '0.00'},
          -46.633309,
        ],
      ],
    }),
  );

  expect(await listCustomers()).toMatchObject([
    {
      name: 'Ana Souza',
      document: '012.345.678-90',
      phone: '5511987654321',
      lat: -23.550521,
      lng: -46.633309,
    },
  ]);
});

test('a formula error refuses its row under the row number that Excel shows', async () => {
  const report = await previewCustomers(
    buildWorkbook({
      Sheet1: [['Report'], [], ['Name', 'Phone'], ['Ana', {t: 'e', v: 0x2a}]],
    }),
  );

  expect(report.rows).toMatchObject([
    {row: 4, outcome: 'refused', problem: {code: 'cell_error', field: 'phone'}},
  ]);
});

test('the sheet option selects another sheet', async () => {
  const workbook = buildWorkbook({
    North: [['Name'], ['Ana']],
    South: [['Name'], ['Bruno']],
  });

  const {body} = await importCustomers(workbook, {sheet: 'South'});

  expect(body).toMatchObject({sheet: 'South', sheets: ['North', 'South']});
  expect(await listCustomers()).toMatchObject([{name: 'Bruno'}]);
});

test('a mapping names columns by header or by index', async () => {
  await importCustomers('Who,Ring,Document\nAna,555,77', {
    mapping: {name: 'who', phone: 1, document: null},
  });

  expect(await listCustomers()).toMatchObject([
    {name: 'Ana', phone: '555', document: ''},
  ]);
});

test('a file without a header keeps its first row', async () => {
  await importCustomers('Ana;555\nBruno;556', {
    hasHeader: false,
    mapping: {name: 0, phone: 1},
  });

  expect(await listCustomers()).toMatchObject([
    {name: 'Ana', phone: '555'},
    {name: 'Bruno', phone: '556'},
  ]);
});

test.each([
  ['an image', () => PNG_BYTES, 422, 'not_a_spreadsheet'],
  ['a KML file', () => buildKml(), 422, 'not_a_spreadsheet'],
  [
    'a KMZ file',
    () => zipSync({'doc.kml': strToU8(buildKml())}),
    422,
    'not_a_spreadsheet',
  ],
  [
    'a truncated XLSX',
    () => buildWorkbook({Dados: ROWS}).subarray(0, 900),
    422,
    'not_a_spreadsheet',
  ],
  ['a header alone', () => 'Name,Phone\n', 422, 'no_rows'],
  ['unknown headers', () => 'Who,Ring\nAna,555', 422, 'name_column_missing'],
  [
    'an unclosed quote',
    () => 'Name,Phone\n"Ana,555\nBruno,556',
    422,
    'unclosed_quote',
  ],
  [
    'too many rows',
    () => `Name\n${'A\n'.repeat(MAX_IMPORT_ROWS + 100)}`,
    422,
    'too_many_rows',
  ],
  [
    'an archive that unpacks past the limit',
    buildOversizedArchive,
    413,
    'too_large',
  ],
])('%s is refused', async (_name, buildContent, status, code) => {
  expect(await importCustomers(buildContent())).toMatchObject({
    status,
    body: {code},
  });
});

/** Declaring the size in the central directory is quicker than compressing 50 MB. */
function buildOversizedArchive(): Buffer {
  const archive = Buffer.from(
    zipSync({'sheet.xml': strToU8('<a/>')}, {level: 0}),
  );
  const unpackedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(MAX_IMPORT_BYTES + 1, unpackedSizeOffset);
  return archive;
}
