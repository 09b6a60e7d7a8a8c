import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../../theme/colors';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {useStyles as useCardStyles} from './Card.styles';
import {ItemHeader, type ItemHeaderProps} from './ItemHeader';
import {useStyles} from './ListCard.styles';

interface ListCardProps extends ItemHeaderProps {
  /** The start of the inset row. */
  fact?: string;
  /** Sets `fact` like `value`, on one line. */
  factTone?: Tone;
  /** The end of the inset row. It lies inside the card's button, so it holds no controls. */
  value?: ReactNode;
  valueTone?: Tone;
  /** Follows `value`; meant for a `SyncMarker`. */
  marker?: ReactNode;
  isSelected?: boolean;
  testID?: string;
}

/** A search or filter renders a screenful of these, so it nests as few views as it can. */
export function ListCard({
  fact,
  factTone,
  value,
  valueTone,
  marker,
  isSelected,
  onPress,
  testID,
  ...headerProps
}: ListCardProps) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      testID={testID}
      aria-current={isSelected || undefined}
      onPress={onPress}
      style={[cardStyles.card, styles.card, isSelected && styles.selected]}>
      <ItemHeader {...headerProps} />
      {fact || value ? (
        <View style={[cardStyles.inset, styles.facts]}>
          <Text
            variant={factTone ? 'value' : 'secondary'}
            tone={factTone}
            numberOfLines={factTone ? 1 : 2}
            style={styles.fact}>
            {fact}
          </Text>
          {typeof value === 'string' ? (
            <Text variant="value" tone={valueTone} style={styles.value}>
              {value}
            </Text>
          ) : (
            value
          )}
          {marker}
        </View>
      ) : null}
    </Container>
  );
}
