import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {TemporaryFile} from './FileStore';

export interface SignaturePadHandle {
  clear(): void;
}

/** Dark ink on white in both themes. Give it a fixed size, outside any scroll view. */
export interface SignaturePadProps {
  /** Receives a JPEG data URL after each stroke, and null after `clear`. */
  onChange: (dataUrl: string | null) => void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<SignaturePadHandle>;
}

/** Fills its parent. */
export interface PdfViewProps {
  file: TemporaryFile;
  accessibilityLabel: string;
  /** The file is unreadable or the browser has no PDF viewer. Sharing still works. */
  onError: () => void;
}

/** The value area of a form field. The caller draws the label, border and error. */
interface PickerProps {
  /** The empty string means no value. */
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
  placeholder?: string;
  /** A BCP 47 tag. A browser uses its own locale instead. */
  locale: string;
  colorScheme: 'light' | 'dark';
  textStyle: {color: string; fontFamily?: string; fontSize?: number};
}

/** `value` and `minimumDate` are `YYYY-MM-DD`. */
export interface DatePickerProps extends PickerProps {
  minimumDate?: string;
}

/** `value` is `HH:mm`. */
export type TimePickerProps = PickerProps;
