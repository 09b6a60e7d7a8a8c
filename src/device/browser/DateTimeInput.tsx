import type {CSSProperties} from 'react';
import type {DatePickerProps, TimePickerProps} from '../views';

/** Without a maximum, browsers accept years of up to six digits. */
const MAXIMUM_DATE = '9999-12-31';

const inputStyle: CSSProperties = {
  flexGrow: 1,
  minWidth: 0,
  minHeight: 48,
  padding: 0,
  border: 'none',
  outline: 'none', // The browser highlights the focused segment instead.
  background: 'transparent',
  fontSize: 16,
};

function DateTimeInput(props: DatePickerProps & {type: 'date' | 'time'}) {
  const {type, colorScheme, textStyle} = props;
  return (
    <input
      type={type}
      aria-label={props.accessibilityLabel}
      value={props.value}
      min={props.minimumDate}
      max={type === 'date' ? MAXIMUM_DATE : undefined}
      onChange={event => props.onChange(event.target.value)}
      style={{...inputStyle, ...textStyle, colorScheme}}
    />
  );
}

export function DatePicker(props: DatePickerProps) {
  return <DateTimeInput {...props} type="date" />;
}

export function TimePicker(props: TimePickerProps) {
  return <DateTimeInput {...props} type="time" />;
}
