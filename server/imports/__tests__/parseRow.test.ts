import {isDataRow} from '../customers/isDataRow';
import {mapColumns} from '../customers/mapColumns';
import {parseRow} from '../customers/parseRow';
import {RowCells} from '../customers/RowCells';

function parseCells(cellsByField: Record<string, string>) {
  const indexes = new Map(
    Object.keys(cellsByField).map((field, index) => [field, index]),
  );
  return parseRow(2, new RowCells(Object.values(cellsByField), indexes));
}

test.each([
  [{document: '12345678901.0'}, {document: '12345678901'}],
  [{document: '1.2345678901E+10'}, {document: '12345678901'}],
  [{document: '="007"'}, {document: '007'}],
  [{document: '12.000'}, {document: '12.000'}],
  [{document: '000.000.000-00'}, {document: undefined}],
  [{email: 'N/A'}, {email: undefined}],
  [{email: ' Ana@Example.COM '}, {email: 'ana@example.com'}],
  [{phone: "'+55 11 5555", secondPhone: '5556'}, {phone: '+55 11 5555 / 5556'}],
  [{name: 'Ana', lastName: 'Souza'}, {name: 'Ana Souza'}],
  [
    {address: 'Rua A', houseNumber: '12', city: 'Itu'},
    {address: 'Rua A, 12, Itu'},
  ],
  [{lat: '-23,5', lng: '-46.25'}, {position: {lat: -23.5, lng: -46.25}}],
  [{coordinates: "23°30'S 46°15'W"}, {position: {lat: -23.5, lng: -46.25}}],
  [{lat: '(23.5)', lng: '46.25-'}, {position: {lat: -23.5, lng: -46.25}}],
  [{lat: '-2.35E+01', lng: '5e-3'}, {position: {lat: -23.5, lng: 0.005}}],
  [{vlan: '1.200'}, {vlan: 1200}],
  [{lat: '0', lng: '0'}, {position: undefined}],
  [{status: 'BLOQUEADO'}, {status: 'suspended'}],
  [{status: 'Dado de baja'}, {status: 'cancelled'}],
  [{onuSerial: '48575443cb8fbdb4'}, {onuSerial: 'HWTCCB8FBDB4'}],
  [
    {port: '03', vlan: '100,0'},
    {port: 3, vlan: 100},
  ],
  [{pppoePass: 'null'}, {pppoePass: 'null'}],
])('%j is read as %j', (cells, expected) => {
  expect(parseCells(cells)).toMatchObject(expected);
});

test.each([
  [{document: '1,23457E+11'}, 'number_rounded'],
  [{pppoePass: '1.23457E+11'}, 'number_rounded'],
  [{plan: '#N/D'}, 'cell_error'],
  [{email: 'ana@'}, 'invalid_email'],
  [{status: 'VIP'}, 'unknown_status'],
  [{lat: '-23.5'}, 'required'],
  [{lat: '-235', lng: '-46'}, 'coordinates_out_of_range'],
  [{onuSerial: 'ABC'}, 'invalid_onu_serial'],
  [{port: '0/1/3'}, 'invalid_value'],
  [{name: 'A\0'}, 'invalid_characters'],
])('%j is refused with %s', (cells, code) => {
  expect(() => parseCells(cells)).toThrow(`Row refused with ${code}`);
});

test.each([
  [{'Nombre del cliente': 'Ana', 'Nº de documento': '1'}, ['name', 'document']],
  [{Estado: 'Activo'}, ['status']],
  [{Estado: 'SP'}, ['region']],
  [{Cliente: '17', Nome: 'Ana'}, [null, 'name']],
  [{Telefone: '1', Celular: '2'}, ['phone', 'secondPhone']],
  [{'No.': '1', Rua: 'A'}, [null, 'address']],
  [{Rua: 'A', Número: '1'}, ['address', 'houseNumber']],
  [{pppoe_user: 'a', onuSerial: 'b'}, ['pppoeUser', 'onuSerial']],
])('the columns %j are matched to %j', (samples, expected) => {
  const columns = Object.entries(samples).map(([header, sample]) => ({
    header,
    samples: [sample],
  }));

  expect(mapColumns(columns, {})).toEqual({ok: true, value: expected});
});

test.each([
  ['TOTAL: 120', false],
  ['Total Fitness Ltd', true],
])('isDataRow of "%s" is %s', (text, expected) => {
  expect(isDataRow([text, ''], ['Name', 'Phone'])).toBe(expected);
});
