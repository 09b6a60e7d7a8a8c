import type {ReactNode} from 'react';
import {Icon} from '../basics/Icon';
import {IconTile, type IconTileProps} from '../basics/IconTile';
import {Column, Row} from '../basics/layout';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {StatusPill, type Status} from '../feedback/StatusPill';
import {useStyles} from './ItemHeader.styles';

export interface ItemHeaderProps extends Omit<IconTileProps, 'size'> {
  title: string;
  subtitle?: string;
  status?: Status;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

/** A tile, a title over a subtitle, and a status pill: how a record introduces itself. */
export function ItemHeader({
  title,
  subtitle,
  status,
  trailing,
  onPress,
  icon,
  initialsOf,
  tone,
}: ItemHeaderProps) {
  const styles = useStyles();
  const content = (
    <Row>
      {(icon || initialsOf !== undefined) && (
        <IconTile icon={icon} initialsOf={initialsOf} tone={tone} />
      )}
      <Row fill wrap style={styles.summary}>
        <Column
          gap="none"
          style={[styles.titles, onPress && styles.titlesBesideChevron]}>
          <Text variant="itemTitle" numberOfLines={4}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {status && <StatusPill {...status} />}
      </Row>
      {trailing}
      {onPress && <Icon name="chevron-right" />}
    </Row>
  );

  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
