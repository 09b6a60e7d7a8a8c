import {memo, useContext} from 'react';
import {Text} from 'react-native';
import type {Tone} from '../../theme/colors';
import {IsOnHeaderContext} from '../frames/IsOnHeaderContext';
import {useStyles} from './StatusPill.styles';

export interface Status {
  label: string;
  tone: Tone;
}

export const StatusPill = memo(function StatusPillView({label, tone}: Status) {
  const styles = useStyles();
  const isOnHeader = useContext(IsOnHeaderContext);

  return (
    <Text style={[styles.pill, isOnHeader ? styles.onHeader : styles[tone]]}>
      {label}
    </Text>
  );
});
