import {useCallback, useEffect, useRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useIsDesk} from '../../navigation/LayoutProvider';
import {Chip} from './Chip';
import {useStyles} from './FilterChips.styles';
import type {ChoiceProps} from './Option';

/** Scrolling to the selected chip also reveals part of the next one. */
const NEXT_CHIP_MARGIN = 56;

interface FilterChipsProps<Value extends string> extends ChoiceProps<Value> {
  /** Wraps instead of scrolling sideways. Always so at the desk, where a mouse cannot swipe. */
  wrap?: boolean;
  /** `Chip`s before the options that are not part of the choice, such as a toggle. */
  leading?: ReactNode;
}

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
  leading,
}: FilterChipsProps<Value>) {
  const styles = useStyles();
  const shouldWrap = useIsDesk() || wrap;
  const scrollRef = useRef<ScrollView>(null);
  // Refs, because a layout only scrolls the row and changes nothing that is rendered.
  const viewportWidth = useRef(0);
  const chipEnds = useRef(new Map<unknown, number>());

  const revealSelectedChip = useCallback(() => {
    const selectedEnd = chipEnds.current.get(value);
    if (selectedEnd && viewportWidth.current > 0) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, selectedEnd + NEXT_CHIP_MARGIN - viewportWidth.current),
      });
    }
  }, [value]);

  useEffect(revealSelectedChip, [revealSelectedChip]);

  const chips = (
    <View
      role={leading ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, shouldWrap && styles.wrapped]}>
      {leading}
      {leading ? <View style={styles.divider} /> : null}
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({nativeEvent: {layout}}) => {
            chipEnds.current.set(option.value, layout.x + layout.width);
            if (option.value === value) {
              revealSelectedChip();
            }
          }}
        />
      ))}
    </View>
  );

  return shouldWrap ? (
    chips
  ) : (
    <ScrollView
      ref={scrollRef}
      horizontal
      onLayout={({nativeEvent: {layout}}) => {
        viewportWidth.current = layout.width;
        revealSelectedChip();
      }}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}>
      {chips}
    </ScrollView>
  );
}
