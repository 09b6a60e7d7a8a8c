/** A test double for react-native-webview that exposes the page it would load. */
export function WebView({source, injectedJavaScript}) {
  Object.assign(window, {webViewPage: {html: source.html, injectedJavaScript}});
  return null;
}
