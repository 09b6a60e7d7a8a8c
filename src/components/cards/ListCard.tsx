import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../../theme/colors';
import {Column} from '../basics/layout';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Card, Inset} from './Card';
import {ItemHeader, type ItemHeaderProps} from './ItemHeader';
import {useStyles} from './ListCard.styles';

interface ListCardProps extends ItemHeaderProps {
  /** The start of the inset row. It lies inside the card's button, so it holds no controls. */
  fact?: ReactNode;
  /** The end of the inset row. */
  value?: ReactNode;
  valueTone?: Tone;
  /** Follows `value`; meant for a `SyncMarker`. */
  marker?: ReactNode;
  isSelected?: boolean;
  testID?: string;
  /** Controls below the pressable part. */
  children?: ReactNode;
}

export function ListCard({
  fact,
  value,
  valueTone,
  marker,
  isSelected,
  onPress,
  testID,
  children,
  ...headerProps
}: ListCardProps) {
  const styles = useStyles();
  const content = (
    <>
      <ItemHeader {...headerProps} />
      {fact || value ? (
        <Inset style={styles.facts}>
          <View style={styles.fact}>
            {typeof fact === 'string' ? (
              <Text variant="secondary" numberOfLines={2}>
                {fact}
              </Text>
            ) : (
              fact
            )}
          </View>
          {typeof value === 'string' ? (
            <Text variant="value" tone={valueTone} style={styles.value}>
              {value}
            </Text>
          ) : (
            value
          )}
          {marker}
        </Inset>
      ) : null}
    </>
  );

  return (
    <Card testID={testID} style={[styles.card, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable
          aria-current={isSelected || undefined}
          onPress={onPress}
          style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {children ? <Column style={styles.controls}>{children}</Column> : null}
    </Card>
  );
}
