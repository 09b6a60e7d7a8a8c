import {createContext, useState, type ReactNode} from 'react';
import {Dimensions, ScrollView, View} from 'react-native';
import {useTheme} from '../../theme/useTheme';
import {Deferred} from '../basics/Deferred';
import {Column} from '../basics/layout';
import {useStyles} from './ScreenBody.styles';
import {ScrollToFieldContext, useScrollToField} from './useScrollToField';

const TWO_COLUMN_MIN_WIDTH = 640;

/** The bottom padding that keeps scrolled content clear of the home bar and floating button. */
export const BottomPaddingContext = createContext(0);

interface ScreenBodyProps {
  scroll: boolean;
  /** The height of whatever covers the bottom of the body. */
  obscuredHeight: number;
  aside?: ReactNode;
  children: ReactNode;
}

export function ScreenBody({
  scroll,
  obscuredHeight,
  aside,
  children,
}: ScreenBodyProps) {
  const styles = useStyles();
  const {sizes, spacing} = useTheme();
  const paddingBottom = spacing.lg + obscuredHeight;
  // An estimate until the first layout, so that the columns do not jump.
  const [isWide, setIsWide] = useState(
    () =>
      Dimensions.get('window').width - sizes.sideBar - sizes.listPane >=
      TWO_COLUMN_MIN_WIDTH,
  );
  const {scrollRef, contentRef, scrollToField} = useScrollToField();
  const hasTwoColumns = isWide && Boolean(aside);

  if (!scroll) {
    return (
      <View style={styles.body}>
        <BottomPaddingContext value={paddingBottom}>
          {children}
        </BottomPaddingContext>
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setIsWide(layout.width >= TWO_COLUMN_MIN_WIDTH)
      }
      style={styles.body}
      contentContainerStyle={styles.growing}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[
          styles.content,
          hasTwoColumns && styles.columns,
          {paddingBottom},
        ]}>
        <ScrollToFieldContext value={scrollToField}>
          <Column
            style={
              hasTwoColumns ? styles.mainColumn : !aside && styles.growing
            }>
            {children}
          </Column>
          {aside ? (
            <Column style={hasTwoColumns && styles.asideColumn}>
              <Deferred>{aside}</Deferred>
            </Column>
          ) : null}
        </ScrollToFieldContext>
      </View>
    </ScrollView>
  );
}
