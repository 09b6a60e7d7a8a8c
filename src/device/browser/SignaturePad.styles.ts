import {StyleSheet} from 'react-native';
import {IMAGE_BACKGROUND_COLOR} from '../shared/images';

export const styles = StyleSheet.create({
  container: {
    minHeight: 160,
    overflow: 'hidden',
    backgroundColor: IMAGE_BACKGROUND_COLOR,
  },
});
