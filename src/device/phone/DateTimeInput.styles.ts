import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
  placeholder: {opacity: 0.7},
});
