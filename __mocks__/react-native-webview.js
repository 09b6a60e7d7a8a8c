import {useImperativeHandle} from 'react';
import {View} from 'react-native';

/** Test control: receives the scripts that are injected into any WebView. */
export const injectJavaScript = jest.fn();

export function WebView({ref, ...props}) {
  useImperativeHandle(ref, () => ({injectJavaScript}));
  return <View {...props} testID="webview" />;
}
