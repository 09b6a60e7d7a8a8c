import {PROBLEM_TITLES} from '../../../domain/core/problems';
import {WRITES} from '../../../domain/core/writes';
import {DEVICE_FAILURE_CODES} from '../../api/failures';
import {englishCatalogue} from '../en/catalogue';
import {spanishCatalogue} from '../es/catalogue';
import {resolveLanguage} from '../languages';
import {portugueseCatalogue} from '../pt-BR/catalogue';

/** One line per text: its key and the placeholders that it uses. */
function listPlaceholders(node: unknown, path = ''): string[] {
  if (typeof node === 'string') {
    return [`${path} ${[...new Set(node.match(/{{.*?}}/g))].sort()}`];
  }
  return Object.entries(node as object)
    .flatMap(([key, child]) => listPlaceholders(child, `${path}.${key}`))
    .sort();
}

test('every problem code has a text', () => {
  const codes = [...Object.keys(PROBLEM_TITLES), ...DEVICE_FAILURE_CODES];
  expect(codes.filter(code => !(code in englishCatalogue.problems))).toEqual(
    [],
  );
});

test('every write has a label', () => {
  const names = WRITES.map(write => write.name);
  expect(names.filter(name => !(name in englishCatalogue.writes))).toEqual([]);
});

test.each(['problems', 'writes', 'fields', 'values'])(
  'no two areas define the same entry of %s',
  section => {
    const keys = Object.values<any>(englishCatalogue).flatMap(area =>
      Object.keys(area[section] ?? {}),
    );
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual(
      [],
    );
  },
);

test.each([
  ['es', spanishCatalogue],
  ['pt-BR', portugueseCatalogue],
])('%s has the keys and placeholders of en', (_language, catalogue) => {
  expect(listPlaceholders(catalogue)).toEqual(
    listPlaceholders(englishCatalogue),
  );
});

test.each([
  [['es-419'], 'es'],
  [['pt_PT'], 'pt-BR'],
  [['de-DE', 'es-ES', 'en-US'], 'es'],
  [['de-DE'], 'en'],
  [[], 'en'],
])('device locales %j resolve to %s', (locales, expected) => {
  expect(resolveLanguage(locales)).toBe(expected);
});
