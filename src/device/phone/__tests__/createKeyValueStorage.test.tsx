import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createKeyValueStorage} from '../createKeyValueStorage';

test('a slow write is not overtaken by a later one', async () => {
  const database = createAsyncStorage('ordering');
  const {setMany} = database;
  jest.spyOn(database, 'setMany').mockImplementationOnce(async entries => {
    await new Promise(resolve => setImmediate(resolve));
    return setMany(entries);
  });
  const storage = createKeyValueStorage('ordering');
  await Promise.all([
    storage.setMany({key: 'first'}),
    storage.setMany({key: 'second'}),
  ]);
  expect(await storage.getMany(['key'])).toEqual({key: 'second'});
});

test('a failed write rejects and does not block later calls', async () => {
  jest
    .spyOn(createAsyncStorage('failure'), 'setMany')
    .mockRejectedValueOnce(new Error('Disk full'));
  const storage = createKeyValueStorage('failure');
  await expect(storage.setMany({key: 'lost'})).rejects.toThrow('Disk full');
  expect(await storage.getMany(['key'])).toEqual({key: null});
});

test('a large read is split into queries of at most 500 keys', async () => {
  const getMany = jest.spyOn(createAsyncStorage('batches'), 'getMany');
  const keys = Array.from({length: 1200}, (_, index) => `key-${index}`);
  expect(
    Object.keys(await createKeyValueStorage('batches').getMany(keys)),
  ).toEqual(keys);
  expect(getMany.mock.calls.map(([batch]) => batch.length)).toEqual([
    500, 500, 200,
  ]);
});
