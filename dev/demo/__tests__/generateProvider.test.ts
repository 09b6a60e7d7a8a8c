import {
  flattenRecordSet,
  getCollection,
} from '../../../domain/core/collections';
import {generateProvider} from '../generateProvider';

const options = {customerCount: 40, now: new Date('2027-01-08T12:00:00Z')};

test('every generated record matches the schema of its collection', () => {
  const entries = flattenRecordSet(generateProvider(options).records);

  expect(entries.length).toBeGreaterThan(options.customerCount);
  for (const {collection, record} of entries) {
    expect(getCollection(collection).schema.parse(record)).toEqual(record);
  }
});

test('the same options give the same records', () => {
  expect(generateProvider(options)).toEqual(generateProvider(options));
});
