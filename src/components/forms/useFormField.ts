import {useEffect} from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import type {AppForm} from './useAppForm';

export interface FieldProps<Values extends FieldValues> {
  form: AppForm<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Shows "Optional" beside the label. */
  isOptional?: boolean;
}

/** Binds a control to one field of `form`, and makes that field's problems appear as `error`. */
export function useFormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(
  form: AppForm<Values>,
  name: Name,
  rules?: UseControllerProps<Values, Name>['rules'],
) {
  const {control, mountedFields} = form;
  const {field, fieldState} = useController({control, name, rules});

  useEffect(() => {
    mountedFields.add(name);
    return () => {
      mountedFields.delete(name);
    };
  }, [mountedFields, name]);

  return {
    value: field.value,
    onChange: field.onChange,
    inputRef: field.ref,
    error: fieldState.error?.message,
  };
}
