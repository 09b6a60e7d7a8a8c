import {useContext} from 'react';
import {View} from 'react-native';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {IsOnHeaderContext} from '../frames/IsOnHeaderContext';
import type {ChoiceProps} from './Option';
import {useStyles} from './Segments.styles';

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const isOnHeader = useContext(IsOnHeaderContext);
  const selectedStyle = isOnHeader ? styles.selectedOnHeader : styles.selected;
  const selectedColor = isOnHeader ? 'headerSelected' : 'onPrimary';
  const unselectedColor = isOnHeader ? 'onPrimary' : 'label';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnHeader && styles.trackOnHeader]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="value"
                align="center"
                color={isSelected ? selectedColor : unselectedColor}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
