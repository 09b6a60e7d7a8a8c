/** Generators of requests that differ from a valid one in a few places. */
import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {z} from 'zod';
import type {Route, RouteRequest} from '../../../dev/routeSamples/routes';
import {writeEnvelopeSchema} from '../../../domain/core/defineWrite';
import {MAX_JSON_BYTES} from '../../middleware/readRequest';

const NESTING_DEPTH = 50000;

const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\u202e\u200b',
    '\r\n',
    'İß😀',
    '\ufdfa'.repeat(60),
  ],
  ...[
    'null',
    '__proto__',
    'constructor',
    '%',
    '\\',
    `'"`,
    '=1+1',
    '{{name}}$t(a)',
    '-',
    '1e999',
  ],
  ...[64, 200, 201, 5000, 5001].map(length => 'W'.repeat(length)),
  ...['0000-01-01', '1970-01-01', '2021-02-30', '2999-12-31', '9999-12-31'],
  '1970-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59.999999-23:59',
  '2020-01-01T23:59:60Z',
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
];
const NUMBERS = [
  0,
  1,
  2,
  -1,
  0.5,
  -40,
  90,
  4094,
  2 ** 15,
  1e6,
  2 ** 31,
  2 ** 53 - 1,
  1e21,
  1.7e308,
  -1.7e308,
  5e-324,
];
const STRUCTURES = [
  [],
  {},
  [null],
  [[]],
  ['a', 'a'],
  {a: {}},
  {toString: 1},
  {name: 2 ** 31},
  JSON.parse('{"__proto__": {"a": 1}}'),
];
const VALUES = [
  undefined,
  null,
  true,
  false,
  ...TEXTS,
  ...NUMBERS,
  ...STRUCTURES,
];

function listEnumValues(schema: z.ZodType): unknown[] {
  const options = {io: 'input', unrepresentable: 'any'} as const;
  return z.toJSONSchema(schema, options).enum ?? [];
}

/** Mostly a value that the field's schema accepts, so that it reaches the rules and constraints. */
function generateValue(schema: z.ZodType, storedIds: string[]) {
  const acceptedValues = [
    ...VALUES,
    ...storedIds,
    ...listEnumValues(schema),
  ].filter(value => schema.safeParse(value).success);
  return fc.oneof(
    {weight: 1, arbitrary: fc.constantFrom(...VALUES)},
    {weight: 3, arbitrary: fc.constantFrom(undefined, ...acceptedValues)},
  );
}

/** One to three fields of `route` with other values. */
export function generateFieldChanges(route: Route, storedIds: string[]) {
  const shape = {
    ...route.input.shape,
    ...('operation' in route
      ? writeEnvelopeSchema.shape
      : {unknown: z.never()}),
  };
  const entries = Object.entries<z.ZodType>(shape).map(([field, schema]) =>
    fc.tuple(fc.constant(field), generateValue(schema, storedIds)),
  );
  return fc.array(fc.oneof(...entries), {minLength: 1, maxLength: 3}).map(
    changes =>
      (request: RouteRequest): RouteRequest => ({
        ...request,
        fields: {...request.fields, ...Object.fromEntries(changes)},
      }),
  );
}

/** Replaces one value inside a field, such as the speed of a route point. */
export const nestedChanges = fc
  .tuple(fc.nat(), fc.constantFrom(...VALUES))
  .map(([seed, replacement]) => (request: RouteRequest): RouteRequest => {
    const text = JSON.stringify(request.fields);
    let remainingCount = seed % text.split(',').length;
    const fields = JSON.parse(text, (key, value) =>
      key && remainingCount-- === 0 ? replacement : value,
    );
    return {...request, fields};
  });

/** Cuts a range out of the file and inserts other bytes there. */
export const fileChanges = fc
  .tuple(fc.nat(), fc.nat(40), fc.uint8Array({maxLength: 8}))
  .map(
    ([seed, cutLength, bytes]) =>
      ({fields, file}: RouteRequest): RouteRequest => {
        const offset = seed % file.content.length;
        const content = Buffer.concat([
          file.content.subarray(0, offset),
          bytes,
          file.content.subarray(offset + cutLength),
        ]);
        return {fields, file: {...file, content}};
      },
  );

const JSON_TYPE = {'Content-Type': 'application/json'};
const MULTIPART_TYPE = {'Content-Type': 'multipart/form-data; boundary=x'};

function buildPart(disposition: string, content: string): string {
  return `--x\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
}

/** Bodies that are broken below the level of fields, with their headers. */
export function listBrokenBodies(
  route: Route,
): [Record<string, string>, Buffer | string][] {
  const field = Object.keys(route.input.shape).at(-1);
  const nestedArrays = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
  const oversizedText = `{"${field}": "${'a'.repeat(MAX_JSON_BYTES)}"}`;
  const filePart = buildPart('name="file"; filename="a"', 'abc');
  const multipartBodies = [
    filePart,
    `${filePart}${filePart}--x--`,
    `${buildPart('name="other"; filename="a"', 'abc')}--x--`,
    `${buildPart('name=""', 'a')}${filePart}--x--`,
    `${buildPart('name="__proto__[a]"', 'a')}${filePart}--x--`,
    `${buildPart(`name="${field}[4294967294]"`, 'a')}${filePart}--x--`,
    `${buildPart(`name="${field}"`, nestedArrays)}${filePart}--x--`,
    '--x\r\n broken header\r\n\r\na\r\n--x--',
  ];
  if ('hasFile' in route || 'maxFileBytes' in route) {
    return [
      [JSON_TYPE, '{}'],
      [{'Content-Type': 'multipart/form-data'}, filePart],
      ...multipartBodies.map(body => [MULTIPART_TYPE, body]),
    ];
  }
  return [
    [MULTIPART_TYPE, filePart],
    [{'Content-Type': ';;='}, '{}'],
    [{'Content-Type': 'application/json; charset=latin9'}, '{}'],
    [{'Content-Type': 'application/json; charset=utf-16'}, '{"a'],
    [{...JSON_TYPE, 'Content-Encoding': 'gzip'}, '{}'],
    [
      {...JSON_TYPE, 'Content-Encoding': 'gzip'},
      gzipSync(oversizedText, {level: 1}),
    ],
    [JSON_TYPE, Buffer.from([0x7b, 0xff, 0xfe, 0x7d])],
    [JSON_TYPE, `{"${field}": 1e999}`],
    [JSON_TYPE, `{"${field}": ${nestedArrays}}`],
  ];
}
