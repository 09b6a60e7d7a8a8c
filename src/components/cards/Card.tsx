import {View, type ViewProps} from 'react-native';
import {useStyles} from './Card.styles';

export function Card({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** The pale panel that holds facts inside a card. */
export function Inset({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.inset, style]} />;
}
