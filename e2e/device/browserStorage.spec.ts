import {expect} from '@playwright/test';
import type {Device} from '../../src/device/Device';
import type {KeyValueStorage} from '../../src/device/KeyValueStorage';
import {test} from './adapterPage';

declare const device: Device;
declare function createAsyncStorage(databaseName: string): KeyValueStorage;
declare function createKeyValueStorage(databaseName: string): KeyValueStorage;

/** Its surrogate pairs start at odd offsets, so the end of a part splits one. */
const LONG_TEXT = `x${'😀'.repeat(80000)}`;

test('a long value is read back whole', async ({page}) => {
  const values = await page.evaluate(async text => {
    await device.storage.setMany({long: text});
    return device.storage.getMany(['long', 'absent']);
  }, LONG_TEXT);

  expect(values).toEqual({long: LONG_TEXT, absent: null});
});

test('a long value is listed under one key', async ({page}) => {
  const keys = await page.evaluate(async text => {
    await device.storage.setMany({long: text, short: ''});
    return device.storage.getAllKeys();
  }, LONG_TEXT);

  expect(keys).toEqual(['long', 'short']);
});

for (const length of [1, 70000]) {
  test(`a value of length ${length} replaces a longer one`, async ({page}) => {
    const shorterText = 'y'.repeat(length);
    const values = await page.evaluate(
      async texts => {
        for (const text of texts) {
          await device.storage.setMany({key: text});
        }
        return device.storage.getMany(['key']);
      },
      [LONG_TEXT, shorterText],
    );

    expect(values).toEqual({key: shorterText});
  });
}

test('removing a long value removes its parts', async ({page}) => {
  const databaseKeys = await page.evaluate(async text => {
    await device.storage.setMany({long: text});
    await device.storage.removeMany(['long']);
    return createAsyncStorage('test').getAllKeys();
  }, LONG_TEXT);

  expect(databaseKeys).toEqual([]);
});

test('a database that async-storage created opens whole', async ({page}) => {
  const entries = {long: LONG_TEXT, short: 'text'};
  const values = await page.evaluate(async releasedEntries => {
    await createAsyncStorage('released').setMany(releasedEntries);
    const storage = createKeyValueStorage('released');
    return storage.getMany(await storage.getAllKeys());
  }, entries);

  expect(values).toEqual(entries);
});
