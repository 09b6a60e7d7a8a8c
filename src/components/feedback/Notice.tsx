import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconName} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';
import {useStyles} from './Notice.styles';

interface NoticeProps {
  message: string;
  /** A bold lead-in on the same line as `message`. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Controls below the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'blue',
  icon,
  children,
}: NoticeProps) {
  const styles = useStyles();
  const {background, text: color} = useTheme().tones[tone];

  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.notice, {backgroundColor: background}]}>
      <Row>
        {icon && <Icon name={icon} color={color} />}
        <Text variant="value" style={[styles.message, {color}]}>
          {title ? (
            <Text
              variant="value"
              style={[styles.title, {color}]}>{`${title} `}</Text>
          ) : null}
          {message}
        </Text>
      </Row>
      {children}
    </View>
  );
}
