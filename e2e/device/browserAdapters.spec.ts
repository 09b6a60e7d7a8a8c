import {expect, type Page} from '@playwright/test';
import type {Device} from '../../src/device/Device';
import {inspectImage, test} from './adapterPage';

declare const device: Device;

/** A JPEG APP1 segment with EXIF orientation 6: rotate 90 degrees clockwise. */
const EXIF_ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

async function createBlankImage(
  page: Page,
  type: string,
  width: number,
  height: number,
) {
  const dataUrl = await page.evaluate(
    ({mimeType, size}) =>
      Object.assign(document.createElement('canvas'), size).toDataURL(mimeType),
    {mimeType: type, size: {width, height}},
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

async function pickPhotos(page: Page, buffers: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.mouse.click(1, 1);
  const result = page.evaluate(() => device.photos.pick('gallery', 10));
  await (
    await chooser
  ).setFiles(
    buffers.map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  return result;
}

async function pickAndInspect(page: Page, buffer: Buffer) {
  const {fileNames} = await pickPhotos(page, [buffer]);
  await page.reload();
  return inspectImage(
    page,
    await page.evaluate(name => device.files.getUri(name), fileNames[0]),
  );
}

function acquireLock(page: Page, shouldTakeOver: boolean) {
  return page.evaluate(
    takeOver =>
      device.instanceLock.acquire({
        takeOver,
        onLost: () => (document.title = 'lost'),
      }),
    shouldTakeOver,
  );
}

function downloadFile(page: Page, fileUrl: string) {
  return page.evaluate(
    url => device.transfer.download({url, headers: {}, fileName: 'a.pdf'}),
    fileUrl,
  );
}

test('a rotated photo is stored upright within 1600 px', async ({page}) => {
  const jpeg = await createBlankImage(page, 'image/jpeg', 2000, 1500);
  const rotated = Buffer.concat([
    jpeg.subarray(0, 2),
    EXIF_ROTATION_SEGMENT,
    jpeg.subarray(2),
  ]);
  expect(await pickAndInspect(page, rotated)).toMatchObject({
    width: 1200,
    height: 1600,
  });
});

test('a small transparent PNG becomes a white JPEG of the same size', async ({
  page,
}) => {
  const png = await createBlankImage(page, 'image/png', 300, 200);
  expect(await pickAndInspect(page, png)).toMatchObject({
    type: 'image/jpeg',
    width: 300,
    cornerBrightness: 255,
  });
});

test('a file that is not an image is counted and skipped', async ({page}) => {
  const png = await createBlankImage(page, 'image/png', 10, 10);
  expect(await pickPhotos(page, [Buffer.from('text'), png])).toEqual({
    kind: 'picked',
    fileNames: [expect.any(String)],
    failedCount: 1,
  });
});

test('a secret survives a reload', async ({page}) => {
  await page.evaluate(() => device.secrets.set('token', 'abc'));
  await page.reload();
  expect(await page.evaluate(() => device.secrets.get('token'))).toBe('abc');
});

test('a tab cannot write after another tab takes over', async ({
  page,
  context,
}) => {
  const secondPage = await context.newPage();
  await secondPage.goto(page.url());
  expect(await acquireLock(page, false)).toBe(true);
  expect(await acquireLock(secondPage, false)).toBe(false);
  expect(await acquireLock(secondPage, true)).toBe(true);
  await expect(page).toHaveTitle('lost');
  await expect(
    page.evaluate(() => device.storage.setMany({key: 'stale'})),
  ).rejects.toThrow('another tab');
});

test('an upload sends the stored file with its fields', async ({page}) => {
  const {status, body} = await page.evaluate(async () => {
    const storedName = await device.files.saveDataUrl(
      `data:image/jpeg;base64,${btoa('bytes')}`,
    );
    return device.transfer.upload({
      url: '/upload',
      headers: {},
      fields: {lat: 0, lng: undefined},
      file: {storedName},
    });
  });
  expect(status).toBe(201);
  expect(JSON.parse(body)).toEqual({
    lat: '0',
    type: 'image/jpeg',
    content: 'bytes',
  });
});

test('a download resolves to a file', async ({page}) => {
  expect(await downloadFile(page, '/invoice')).toMatchObject({
    file: {name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 4},
  });
});

test('a refused download resolves to its status and body', async ({page}) => {
  expect(await downloadFile(page, '/forbidden')).toEqual({
    kind: 'response',
    status: 403,
    body: '{"code":"forbidden"}',
  });
});

test('a stalled download times out after 20 s', async ({page}) => {
  await page.clock.install();
  const request = page.waitForRequest('**/stalled');
  const result = downloadFile(page, '/stalled');
  await request;
  await page.clock.fastForward(20_000);
  expect(await result).toEqual({kind: 'timeout'});
});
