import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {PanelTone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {Gradient} from '../basics/Gradient';
import {Icon, type IconName} from '../basics/Icon';
import {IconTile} from '../basics/IconTile';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Card} from './Card';
import {useStyles} from './GradientPanel.styles';

interface GradientPanelProps {
  tone: PanelTone;
  icon: IconName;
  title: string;
  /** A short figure at the end of the title row. */
  summary?: string;
  /** Makes the title row a button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function GradientPanel({
  tone,
  icon,
  title,
  summary,
  onPress,
  style,
  children,
}: GradientPanelProps) {
  const styles = useStyles();
  const {gradients} = useTheme();
  const header = (
    <>
      <IconTile icon={icon} tone={tone} size={32} />
      <Text variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      {summary ? <Text variant="secondary">{summary}</Text> : null}
    </>
  );

  return (
    <Card role="group" aria-label={title} style={[styles.panel, style]}>
      <Gradient colors={gradients[tone]} />
      {onPress ? (
        <Touchable onPress={onPress} style={styles.header}>
          {header}
          <Icon name="chevron-right" />
        </Touchable>
      ) : (
        <View style={styles.header}>{header}</View>
      )}
      {children}
    </Card>
  );
}
