import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';

/** Stacks its children with a rule between each pair. */
export function DividedList({children}: {children: ReactNode}) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider bold />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
