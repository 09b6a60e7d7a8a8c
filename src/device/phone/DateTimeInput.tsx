import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {Keyboard, Platform, Pressable, Text, View} from 'react-native';
import type {DatePickerProps, TimePickerProps} from '../views';
import {styles} from './DateTimeInput.styles';

/** Dates are built at local noon, so no offset or daylight saving change shifts the day. */
const MODES = {
  date: {
    pattern: 'yyyy-MM-dd',
    parseValue: (value: string) => parseISO(`${value}T12:00`),
    displayOptions: {year: 'numeric', month: 'short', day: 'numeric'},
  },
  time: {
    pattern: 'HH:mm',
    parseValue: (value: string) => parseISO(`2024-01-15T${value}`),
    displayOptions: {hour: 'numeric', minute: '2-digit'},
  },
} as const;

function DateTimeInput(props: DatePickerProps & {mode: keyof typeof MODES}) {
  const {mode, value, locale, accessibilityLabel} = props;
  const {pattern, parseValue, displayOptions} = MODES[mode];
  const date = value ? parseValue(value) : new Date();
  const selectDate = (selected: Date) =>
    props.onChange(lightFormat(selected, pattern));
  const pickerProps = {
    mode,
    value: date,
    minimumDate: props.minimumDate ? parseISO(props.minimumDate) : undefined,
    onValueChange: (_event: unknown, selected: Date) => selectDate(selected),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <View style={styles.input}>
        <DateTimePicker
          {...pickerProps}
          display="compact"
          locale={locale}
          themeVariant={props.colorScheme}
          accessibilityLabel={accessibilityLabel}
        />
      </View>
    );
  }

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(pickerProps);
    } else {
      selectDate(date); // The iOS control cannot be empty, so it starts at now.
    }
  }

  const text = value
    ? new Intl.DateTimeFormat(locale, displayOptions).format(date)
    : props.placeholder;
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{text}}
      onPress={handlePress}
      style={({pressed}) => [styles.input, pressed && styles.pressed]}>
      <Text style={[props.textStyle, !value && styles.placeholder]}>
        {text}
      </Text>
    </Pressable>
  );
}

export function DatePicker(props: DatePickerProps) {
  return <DateTimeInput {...props} mode="date" />;
}

export function TimePicker(props: TimePickerProps) {
  return <DateTimeInput {...props} mode="time" />;
}
