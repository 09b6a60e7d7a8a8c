import type {StyleProp, ViewStyle} from 'react-native';

export interface MapViewProps {
  style?: StyleProp<ViewStyle>;
}
