import {useImperativeHandle} from 'react';
import {View} from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** Test control: the imperative methods of every map. */
export const mapMethods = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  getCamera: jest.fn(),
};

export default function MapView({ref, ...props}) {
  useImperativeHandle(ref, () => mapMethods);
  return <View {...props} testID="native-map" />;
}

export function Marker({ref, ...props}) {
  useImperativeHandle(ref, () => ({redraw() {}}));
  return <View {...props} testID="native-marker" />;
}

export function Polyline(props) {
  return <View {...props} testID="native-polyline" />;
}
