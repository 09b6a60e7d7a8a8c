import {expect, test} from '@playwright/test';
import {bundleScript, inspectImage} from './adapterPage';

/** Renders the phone's SignaturePad and records the props that reach its WebView. */
const PAD_SOURCE = `
  import {createElement} from 'react';
  import {createRoot} from 'react-dom/client';
  import {SignaturePad} from '../../src/device/phone/SignaturePad';

  createRoot(document.body).render(createElement(SignaturePad));
`;

test.use({viewport: {width: 800, height: 300}, deviceScaleFactor: 3});

test('the page in the phone signature pad exports dark ink on white', async ({
  page,
  context,
}) => {
  const content = await bundleScript(PAD_SOURCE, {
    'react-native-webview': require.resolve('./recordingWebView'),
  });
  await page.addScriptTag({content});
  await page.waitForFunction('window.webViewPage');
  const {html, injectedJavaScript} = await page.evaluate('window.webViewPage');

  const webView = await context.newPage();
  await webView.setContent(html);
  await webView.evaluate(
    'window.ReactNativeWebView = {postMessage: data => (window.lastMessage = data)}',
  );
  await webView.evaluate(injectedJavaScript);
  await expect(webView.locator('canvas')).toHaveAttribute('width', '2400');

  await webView.mouse.move(200, 150);
  await webView.mouse.down();
  await webView.mouse.move(600, 150, {steps: 20});
  await webView.mouse.up();
  const dataUrl = await webView.evaluate('readSignature(); window.lastMessage');

  const image = await inspectImage(webView, dataUrl);
  expect(image).toMatchObject({
    type: 'image/jpeg',
    width: 1600,
    height: 600,
    cornerBrightness: 255,
  });
  expect(image.centerBrightness).toBeLessThan(100);
});
