import fc from 'fast-check';
import {
  buildCustomerSearchKey,
  createDocumentMatcher,
  createSearchMatcher,
  toDocumentKey,
  type SearchMatcher,
} from '../search';

const EMPTY_CUSTOMER = {name: 'Zoe', document: '', phone: '', address: ''};

function isMatch(
  matcher: SearchMatcher,
  fields: Partial<typeof EMPTY_CUSTOMER>,
) {
  const key = buildCustomerSearchKey({...EMPTY_CUSTOMER, ...fields});
  return key.includes(matcher.anchor) && matcher.matches(key);
}

describe('createSearchMatcher', () => {
  test.each([
    ['Camila Núñez', 'nunez'],
    ['Camila Nunez', 'NÚÑEZ'],
    ['Camila Núñez', 'núñez,  camila '],
    ['Adriana Conceição', 'adri concei'],
    ['Jose\u0301 Silva', 'Jos\u00e9'],
    ["Sean O'Brien", 'obrien'],
    ['Sean OBrien', 'O’Brien'],
    ['Sean O’Brien', 'o brien'],
    ['Anne-Marie Roy', 'marie anne'],
    ['Anne Marie Roy', 'anne-marie'],
    ['Søren Weiß', 'soren weiss'],
    ['J. & R. Bakery Ltd.', 'j&r bakery ltd'],
    ['Дмитрий Иванов', 'иванов'],
    ['王小明', '小明'],
  ])('finds the name %j by %j', (name, text) => {
    expect(isMatch(createSearchMatcher(text), {name})).toBe(true);
  });

  test.each([
    ['123.456.789-09', '12345678909'],
    ['12345678909', '123.456.789-09'],
    ['12345678909', '123.456'],
    ['12.345.678/0001-95', '12345678000195'],
    ['12345678000195', '12.345.678/0001-95'],
    ['1234567890', '012.345.678-90'],
    ['12.345.678-K', '12345678k'],
    ['12345678K', '12.345.678-k'],
    ['X1234567L', 'x-1234567-l'],
    ['AB123456C', 'AB 12 34 56 C'],
  ])('finds the document %j by %j', (document, text) => {
    expect(isMatch(createSearchMatcher(text), {document})).toBe(true);
  });

  test.each([
    ['(11) 98765-4321', '11987654321'],
    ['11987654321', '(11) 98765-4321'],
    ['(11) 98765-4321', '+55 11 98765-4321'],
    ['(11) 98765-4321', '5511987654321'],
    ['(11) 98765-4321', '0055 11 98765 4321'],
    ['(11) 98765-4321', '\u202a+55\u00a011\u00a098765\u20114321\u202c'],
    ['(11) 98765-4321', '+55 11 9876'],
    ['+55 11 98765-4321', '011 98765-4321'],
    ['+55 11 98765-4321', '4321'],
    ['555-0142', '+1 (202) 555-0142'],
    ['555-0142', '555 0142'],
    ['555-0142 ext. 12', '+1 202 555 0142'],
    ['555-0142 or 555-0177', '+1 202 555 0177'],
    ['3344-5566 / 98765-4321', '+55 11 98765-4321'],
    ['3344-5566 / 98765-4321', '3344-5566 / 98765-4321'],
    ['555-0142, 555-0177', '555-0142, 555-0177'],
    ['020 7946 0958', '+44 (0)20 7946 0958'],
    ['+44 (0)20 7946 0958', '+44 20 7946 0958'],
    ['+44 20 7946 0958', '020 7946 0958'],
    ['030/901820', '+49 30 901820'],
    ['912 345 678', '(+351) 912345678'],
  ])('finds the phone %j by %j', (phone, text) => {
    expect(isMatch(createSearchMatcher(text), {phone})).toBe(true);
  });

  test.each([
    ['18 Mill Lane', 'mill 18'],
    ['Av. São João, 1.500 - ap. 32', 'sao joao 1500'],
    ['Av São João 1500 ap 32', 'av. são joão, 1.500'],
    ['Carrera 100 120-45', 'carrera 100 120-45'],
    ['Calle 45 #12-34', 'calle 45 12-34'],
    ['Rua Augusta 90, CEP 01310-100', '01310100'],
  ])('finds the address %j by %j', (address, text) => {
    expect(isMatch(createSearchMatcher(text), {address})).toBe(true);
  });

  test('finds a name typed together with a pasted phone', () => {
    const customer = {name: 'Camila Núñez', phone: '(11) 98765-4321'};
    const matcher = createSearchMatcher('Camila +55 11 98765-4321');
    expect(isMatch(matcher, customer)).toBe(true);
  });

  test('finds any name, document or address by its own text', () => {
    const fieldArbitrary = fc.constantFrom('name', 'document', 'address');
    const textArbitrary = fc.string({
      unit: fc.constantFrom(..."0011559900115599aéÑ  .,/()+#'-"),
      maxLength: 24,
      size: 'max',
    });
    fc.assert(
      fc.property(fieldArbitrary, textArbitrary, (field, text) =>
        isMatch(createSearchMatcher(text), {[field]: text}),
      ),
      {seed: 20260310, numRuns: 3000},
    );
  });

  test('matches every customer when the text is empty', () => {
    expect(isMatch(createSearchMatcher('  '), {})).toBe(true);
  });

  test('requires every word', () => {
    const matcher = createSearchMatcher('camila weber');
    expect(isMatch(matcher, {name: 'Camila Núñez'})).toBe(false);
  });

  test('tells the same local number in another area apart', () => {
    const matcher = createSearchMatcher('+55 11 98765-4321');
    expect(isMatch(matcher, {phone: '(21) 98765-4321'})).toBe(false);
  });

  test('does not join the digits of two fields', () => {
    const customer = {document: '11112222', phone: '33334444'};
    expect(isMatch(createSearchMatcher('22223333'), customer)).toBe(false);
  });
});

describe('document numbers', () => {
  test.each([
    ['123.456.789-09', ' 123 456 789 09'],
    ['012.345.678-90', '1234567890'],
    ['12.345.678-K', '12345678k'],
  ])('%j and %j are the same document', (document, otherSpelling) => {
    expect(toDocumentKey(document)).toBe(toDocumentKey(otherSpelling));
    expect(isMatch(createDocumentMatcher(otherSpelling), {document})).toBe(
      true,
    );
  });

  test('a document does not match a longer one that starts with it', () => {
    const matcher = createDocumentMatcher('123456');
    expect(isMatch(matcher, {document: '1234567'})).toBe(false);
  });
});
