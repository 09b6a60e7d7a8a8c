import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';
import {Button, type ButtonProps} from '../controls/Button';
import {Card} from './Card';
import {useStyles} from './SectionCard.styles';

interface SectionCardProps {
  title: string;
  icon?: IconName;
  /** A text button at the end of the title row. */
  action?: Omit<ButtonProps, 'variant'> | false;
  /** Any other content for the end of the title row. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function SectionCard({
  title,
  icon,
  action,
  trailing,
  children,
}: SectionCardProps) {
  const styles = useStyles();

  return (
    <Card role="group" aria-label={title}>
      <Row>
        {icon && <Icon name={icon} tone="blue" />}
        <Text
          variant="cardTitle"
          role="heading"
          aria-level={2}
          style={styles.title}>
          {title}
        </Text>
        {trailing}
        {action && (
          <View style={styles.action}>
            <Button {...action} variant="text" />
          </View>
        )}
      </Row>
      {children}
    </Card>
  );
}
