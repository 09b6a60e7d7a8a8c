import {test as base, type Page} from '@playwright/test';
import {build} from 'esbuild';
import express from 'express';
import multer from 'multer';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

/** Bundles `source`, whose imports are relative to this directory, for a page. */
export async function bundleScript(
  source: string,
  testDoubles: Record<string, string> = {},
): Promise<string> {
  const {outputFiles} = await build({
    stdin: {contents: source, resolveDir: __dirname},
    alias: {'react-native': 'react-native-web', ...testDoubles},
    loader: {'.js': 'jsx'},
    bundle: true,
    write: false,
  });
  return outputFiles[0].text;
}

const ADAPTERS_SOURCE = `
  import {createKeyValueStorage} from '../../src/device/browser/createKeyValueStorage';
  import {createLockedStorage} from '../../src/device/browser/createLockedStorage';
  import {createSecretStore} from '../../src/device/browser/createSecretStore';
  import {fileStore} from '../../src/device/browser/fileStore';
  import {fileTransfer} from '../../src/device/browser/fileTransfer';
  import {photoPicker} from '../../src/device/browser/pickers';
  import {createAsyncStorage} from '@react-native-async-storage/async-storage';

  window.createAsyncStorage = createAsyncStorage;
  window.createKeyValueStorage = createKeyValueStorage;
  window.device = {
    ...createLockedStorage(createKeyValueStorage('test')),
    files: fileStore,
    transfer: fileTransfer,
    photos: photoPicker,
    secrets: createSecretStore(),
  };
`;

function createAdapterServer(script: string) {
  return express()
    .get('/', (_request, response) =>
      response.send('<script src="/adapters.js"></script>'),
    )
    .get('/adapters.js', (_request, response) =>
      response.type('js').send(script),
    )
    .get('/invoice', (_request, response) => response.type('pdf').send('%PDF'))
    .get('/forbidden', (_request, response) =>
      response.status(403).json({code: 'forbidden'}),
    )
    .get('/stalled', () => {})
    .post('/upload', multer().single('file'), ({body, file}, response) =>
      response.status(201).json({
        ...body,
        type: file?.mimetype,
        content: file?.buffer.toString(),
      }),
    );
}

/** Opens a blank page whose `window.device` holds the browser adapters. */
export const test = base.extend<object, {adapterUrl: string}>({
  adapterUrl: [
    async ({}, provide) => {
      const script = await bundleScript(ADAPTERS_SOURCE);
      const server = createAdapterServer(script).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await provide(
        `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      );
      server.closeAllConnections();
      server.close();
    },
    {scope: 'worker'},
  ],
  page: async ({page, adapterUrl}, provide) => {
    await page.goto(adapterUrl);
    await provide(page);
  },
});

/** Decodes an image. Brightness is the red channel, from 0 to 255. */
export function inspectImage(page: Page, imageUri: string) {
  return page.evaluate(async uri => {
    const blob = await (await fetch(uri)).blob();
    const bitmap = await createImageBitmap(blob);
    const {width, height} = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    return {
      type: blob.type,
      width,
      height,
      cornerBrightness: context.getImageData(0, 0, 1, 1).data[0],
      centerBrightness: context.getImageData(width / 2, height / 2, 1, 1)
        .data[0],
    };
  }, imageUri);
}
