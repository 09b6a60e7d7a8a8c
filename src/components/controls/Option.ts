export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line, shown in pickers only. */
  description?: string;
}

export interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
