import {View} from 'react-native';
import {
  gradeSignal,
  type SignalSample,
} from '../../../../domain/ftth/signalGrade';
import {
  getScaleFraction,
  SIGNAL_BANDS,
} from '../../../../domain/ftth/signalScale';
import {Column, EMPTY_VALUE, Row, StatusPill, Text} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useTheme} from '../../../theme/useTheme';
import {GRADE_TONES} from '../tones';
import {useStyles} from './SignalGauge.styles';

export function GradePill({sample}: {sample: SignalSample}) {
  const {t} = useTranslation();
  const grade = gradeSignal(sample);
  return (
    <StatusPill label={t(`ftth.grades.${grade}`)} tone={GRADE_TONES[grade]} />
  );
}

/** A signal as a figure, a word and a position on the scale. Without a value the scale is grey. */
export function SignalGauge({sample}: {sample: SignalSample}) {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const {formatNumber} = useFormatter();
  const {signalDbm} = sample;

  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Row gap="sm" align="baseline">
          <Text variant="figure">
            {signalDbm === null ? EMPTY_VALUE : formatNumber(signalDbm, 1)}
          </Text>
          <Text variant="secondary">dBm</Text>
        </Row>
        <GradePill sample={sample} />
      </Row>
      <View aria-hidden style={styles.scale}>
        {SIGNAL_BANDS.map(({grade, fromDbm, toDbm}) => {
          const backgroundColor =
            signalDbm === null
              ? colors.border
              : tones[GRADE_TONES[grade]].accent;
          return (
            <View key={grade} style={{flex: toDbm - fromDbm}}>
              <View style={[styles.band, {backgroundColor}]} />
            </View>
          );
        })}
        {signalDbm !== null && (
          <View
            style={[
              styles.marker,
              {left: `${getScaleFraction(signalDbm) * 100}%`},
            ]}
          />
        )}
      </View>
    </Column>
  );
}
