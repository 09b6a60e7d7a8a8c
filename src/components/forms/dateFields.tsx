import {fromZonedTime} from 'date-fns-tz';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {dateSchema} from '../../../domain/core/fields';
import {useDevice} from '../../device/DeviceProvider';
import {useFormatter} from '../../i18n/useFormatter';
import {useTranslation} from '../../i18n/useTranslation';
import {useCompany} from '../../store/hooks';
import {useTheme} from '../../theme/useTheme';
import {Row} from '../basics/layout';
import {IconButton} from '../controls/IconButton';
import {FieldFrame} from './FieldFrame';
import {useFieldStyles} from './FieldFrame.styles';
import {useFormField, type FieldProps} from './useFormField';

const DEFAULT_TIME = '09:00';

function usePickerAppearance() {
  const {language} = useTranslation();
  const {colors, isDark, textInput} = useTheme();
  return {
    locale: language,
    colorScheme: isDark ? 'dark' : 'light',
    textStyle: {
      color: colors.text,
      fontFamily: textInput.fontFamily,
      fontSize: textInput.fontSize,
    },
  } as const;
}

/** The field's value is `YYYY-MM-DD`, or null while it is blank. */
export function DateField<Values extends FieldValues>({
  form,
  name,
  minimumDate,
  ...frameProps
}: FieldProps<Values> & {minimumDate?: string}) {
  const {t} = useTranslation();
  const styles = useFieldStyles();
  const {DatePicker} = useDevice().views;
  const appearance = usePickerAppearance();
  const {value, onChange, error} = useFormField(form, name);

  return (
    <FieldFrame {...frameProps} error={error}>
      <View
        style={[
          styles.box,
          styles.paddedBox,
          Boolean(error) && styles.invalidBox,
        ]}>
        <View style={styles.fill}>
          <DatePicker
            {...appearance}
            accessibilityLabel={frameProps.label}
            placeholder={t('common.choose')}
            minimumDate={minimumDate}
            value={value ?? ''}
            onChange={date => onChange(date || null)}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

/** The field's value is an ISO instant, picked in the company's time zone, or null. */
export function DateTimeField<Values extends FieldValues>({
  form,
  name,
  ...frameProps
}: FieldProps<Values>) {
  const {t} = useTranslation();
  const styles = useFieldStyles();
  const {DatePicker, TimePicker} = useDevice().views;
  const appearance = usePickerAppearance();
  const {timeZone} = useCompany();
  const {formatTime, toCalendarDate} = useFormatter();
  const [parts, setParts] = useState(() => {
    const instant: string | null = form.getValues(name);
    return instant
      ? {date: toCalendarDate(instant), time: formatTime(instant)}
      : {date: '', time: ''};
  });
  const isBlank = parts.date === '' && parts.time === '';
  const {onChange, error} = useFormField(form, name, {
    validate: instant =>
      isBlank || Boolean(instant) || t('problems.invalid_date'),
  });
  const boxStyle = [
    styles.box,
    styles.paddedBox,
    Boolean(error) && styles.invalidBox,
  ];

  function changeParts(date: string, time: string) {
    const isComplete = dateSchema.safeParse(date).success && time !== '';
    setParts({date, time});
    onChange(
      isComplete
        ? fromZonedTime(`${date}T${time}`, timeZone).toISOString()
        : null,
    );
  }

  return (
    <FieldFrame {...frameProps} error={error}>
      <Row gap="xs">
        <Row fill wrap gap="sm">
          <View style={[boxStyle, styles.dateBox]}>
            <View style={styles.fill}>
              <DatePicker
                {...appearance}
                accessibilityLabel={`${frameProps.label}: ${t('common.date')}`}
                placeholder={t('common.date')}
                value={parts.date}
                onChange={date => changeParts(date, parts.time || DEFAULT_TIME)}
              />
            </View>
          </View>
          <View style={[boxStyle, styles.timeBox]}>
            <View style={styles.fill}>
              <TimePicker
                {...appearance}
                accessibilityLabel={`${frameProps.label}: ${t('common.time')}`}
                placeholder={t('common.time')}
                value={parts.time}
                onChange={time => changeParts(parts.date, time)}
              />
            </View>
          </View>
        </Row>
        {!isBlank && (
          <IconButton
            icon="close"
            tone="slate"
            label={t('common.clearField', {label: frameProps.label})}
            onPress={() => changeParts('', '')}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
