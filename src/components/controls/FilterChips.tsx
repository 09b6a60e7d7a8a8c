import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useIsDesk} from '../../navigation/LayoutProvider';
import {createStyles} from '../../theme/createStyles';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import type {ChoiceProps} from './Option';

/** Scrolling to the selected chip also reveals part of the next one. */
const NEXT_CHIP_MARGIN = 72;

interface FilterChipsProps<Value extends string> extends ChoiceProps<Value> {
  /** Wraps instead of scrolling sideways. Always so at the desk, where a mouse cannot swipe. */
  wrap?: boolean;
}

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: FilterChipsProps<Value>) {
  const styles = useStyles();
  const shouldWrap = useIsDesk() || wrap;
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipEnds, setChipEnds] = useState<Record<string, number>>({});
  const selectedEnd = chipEnds[value ?? ''];

  useEffect(() => {
    if (selectedEnd && viewportWidth > 0) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, selectedEnd + NEXT_CHIP_MARGIN - viewportWidth),
      });
    }
  }, [selectedEnd, viewportWidth]);

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, shouldWrap && styles.wrapped]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({nativeEvent: {layout}}) =>
              setChipEnds(ends => ({
                ...ends,
                [option.value]: layout.x + layout.width,
              }))
            }
            style={styles.target}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="value" color={isSelected ? 'onPrimary' : 'label'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );

  return shouldWrap ? (
    chips
  ) : (
    <ScrollView
      ref={scrollRef}
      horizontal
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}>
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  // The row scrolls under the page gutter, up to the screen's edges.
  scroll: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  scrollContent: {paddingHorizontal: spacing.lg},
  group: {flexDirection: 'row', columnGap: spacing.sm},
  wrapped: {flexWrap: 'wrap'},
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
