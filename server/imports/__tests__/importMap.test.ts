import {strToU8, zipSync} from 'fflate';
import {MAX_IMPORT_ROWS} from '../../../domain/imports/limits';
import {
  buildMapFeature,
  PAST_INSTANT,
} from '../../__tests__/support/buildRecords';
import {
  buildFolder,
  buildKml,
  buildPoint,
  buildWorkbook,
  CABLE_PLACEMARK,
} from './importFiles';
import {setUpImportServer} from './setUpImportServer';

const {server, importCustomers, importMap, listFeatures} = setUpImportServer();

const KML = buildKml(
  buildFolder(
    'CAIXAS',
    buildFolder(
      'Centro',
      buildPoint('A-17', 1, -46, '<![CDATA[<b>Portas:</b> 8]]>'),
      buildPoint('101', 2, -46),
    ),
  ),
  buildFolder('Postes', buildPoint('', 3, -46), buildPoint('', 4, -46)),
  buildFolder('Outros', buildPoint('Praça', 5, -46), CABLE_PLACEMARK),
  buildPoint('CTO-09', 6, -46),
);

test.each([
  ['KML', KML],
  ['KMZ', zipSync({'files/icon.png': strToU8('x'), 'doc.kml': strToU8(KML)})],
])(
  'the folders of a %s file give each point its kind',
  async (_name, content) => {
    await importMap(content, {defaultPorts: 12});

    expect(await listFeatures()).toMatchObject([
      {
        kind: 'cto',
        label: 'A-17',
        lat: 1,
        lng: -46,
        ports: 8,
        note: 'Portas: 8',
      },
      {kind: 'cto', label: '101', ports: 12},
      {kind: 'pole', label: 'Pole 1', ports: null},
      {kind: 'pole', label: 'Pole 2'},
      {kind: 'marker', label: 'Praça'},
      {kind: 'cto', label: 'CTO-09'},
    ]);
  },
);

test('a dry run lists the folders and the skipped shapes', async () => {
  const {body} = await importMap(KML, {dryRun: true});

  expect(body.folders).toEqual([
    {path: 'CAIXAS / Centro', pointCount: 2, target: 'cto'},
    {path: 'Postes', pointCount: 2, target: 'pole'},
    {path: 'Outros', pointCount: 1, target: 'auto'},
    {path: '', pointCount: 1, target: 'auto'},
  ]);
  expect(body.rows[5]).toMatchObject({
    label: 'Feeder',
    outcome: 'skipped',
    problem: {code: 'not_a_point'},
  });
  expect(await listFeatures()).toEqual([]);
});

test('a mapping overrides folders and their subfolders', async () => {
  await importMap(KML, {
    mapping: {caixas: 'skip', Postes: 'skip', Outros: 'pole', '': 'marker'},
  });

  expect(await listFeatures()).toMatchObject([
    {kind: 'pole', label: 'Praça'},
    {kind: 'marker', label: 'CTO-09'},
  ]);
});

test('a second import changes nothing', async () => {
  await importMap(KML);
  const expected = await listFeatures();

  const {body} = await importMap(KML, {defaultPorts: 4});

  expect(body.counts).toMatchObject({created: 0, updated: 0, unchanged: 6});
  expect(await listFeatures()).toEqual(expected);
});

test('a corrected mapping changes the kind of imported points', async () => {
  await importMap(KML);

  const {body} = await importMap(KML, {
    mapping: {Outros: 'cto', Postes: 'marker'},
  });

  expect(body.counts).toMatchObject({created: 0, updated: 3});
  expect((await listFeatures())[4]).toMatchObject({
    label: 'Praça',
    kind: 'cto',
    ports: 16,
  });
});

test.each([
  ['moved a few metres', {lat: 1.0001}, 'updated'],
  ['with the same label in another district', {lat: 1.1}, 'created'],
  ['renamed in the app', {label: 'Corner box'}, 'skipped'],
  ['removed in the app', {removedAt: PAST_INSTANT}, 'skipped'],
])('the point of a box %s (%j) is %s', async (_name, fields, outcome) => {
  await server.insert({
    'map-features': [
      buildMapFeature({label: 'CTO-1', lat: 1, lng: 2, ...fields}),
    ],
  });

  const {body} = await importMap(buildKml(buildPoint('CTO-1', 1, 2)));

  expect(body.rows).toMatchObject([{outcome}]);
});

test('a box cannot lose a port that is in use', async () => {
  await importMap(buildKml(buildPoint('CTO-1', 1, 2)));
  await importCustomers('Name,Box,Port\nAna,CTO-1,12');

  const {body} = await importMap(
    buildKml(buildPoint('CTO-1', 1, 2, 'Splitter 1x8')),
  );

  expect(body.errors['rows.1.ports']).toMatchObject({
    code: 'ports_below_used',
    params: {port: 12},
  });
});

test.each([
  ['a spreadsheet', buildWorkbook({Sheet1: [['Name']]}), 'not_a_map_file'],
  ['plain text', 'Name,Phone', 'not_a_map_file'],
  ['a truncated file', KML.slice(0, -200), 'not_a_map_file'],
  ['an empty document', buildKml(), 'no_rows'],
  [
    'a latitude over 90',
    buildKml(buildPoint('A', 1, 2), buildPoint('B', 95, 2)),
    'rows_refused',
  ],
  [
    'too many placemarks',
    buildKml('<Placemark/>'.repeat(MAX_IMPORT_ROWS + 1)),
    'too_many_rows',
  ],
])('%s is refused', async (_name, content, code) => {
  expect(await importMap(content)).toMatchObject({status: 422, body: {code}});
  expect(await listFeatures()).toEqual([]);
});
