import {View} from 'react-native';
import {useTranslation} from '../../i18n/useTranslation';
import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Button, type ButtonProps} from '../controls/Button';
import {Spinner} from './Spinner';
import {useStyles} from './states.styles';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps | false;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyStateProps) {
  const styles = useStyles();
  const {tones} = useTheme();

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.tile,
          tone && {backgroundColor: tones[tone].background},
        ]}>
        <Icon name={icon} size={40} color={tone && tones[tone].text} />
      </View>
      <Text variant="cardTitle" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="label" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState({message}: {message?: string}) {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View role="status" style={styles.container}>
      <Spinner size={36} />
      <Text color="label" align="center">
        {message ?? t('common.loading')}
      </Text>
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => unknown;
}

export function ErrorState({title, message, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      tone="red"
      title={title ?? t('common.errorTitle')}
      message={message}
      action={
        onRetry && {label: t('common.retry'), icon: 'refresh', onPress: onRetry}
      }
    />
  );
}
