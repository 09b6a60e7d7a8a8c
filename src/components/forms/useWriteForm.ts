import {useRef} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {AnyWrite, WriteInput} from '../../../domain/core/defineWrite';
import {createId} from '../../../domain/core/ids';
import {parseInput} from '../../../domain/core/parseInput';
import {accept} from '../../../domain/core/result';
import {useSubmitWrite} from '../../store/hooks';
import {useAppForm, type AppForm, type AppFormOptions} from './useAppForm';

type FormInput<Write extends AnyWrite> = Omit<WriteInput<Write>, 'id'> & {
  id?: string;
};

/** A write's input before validation, when a required field may still be empty. */
type DraftInput<Write extends AnyWrite> = {
  [Field in keyof FormInput<Write>]: FormInput<Write>[Field] | null;
};

interface WriteFormOptions<Write extends AnyWrite, Values extends FieldValues>
  extends Pick<
    AppFormOptions<Values, {id: string}>,
    'defaultValues' | 'onSaved'
  > {
  /** The record being edited. It supplies the input's `id` and, as of opening, the base. */
  record?: {id: string; updatedAt: string} | null;
  /** Needed when the form's values are not the write's input as they stand. */
  toInput?: (values: Values) => DraftInput<Write>;
  /** Runs once the input is valid. Resolves to false to stop the save. */
  confirmSave?: (values: Values) => Promise<boolean>;
}

function pickChangedFields(input: FieldValues, originalInput: FieldValues) {
  return Object.fromEntries(
    Object.entries(input).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(originalInput[field]),
    ),
  );
}

/**
 * A form that submits `write`. A PATCH carries only the edited fields, so that
 * reapplying it after a conflict leaves other people's edits alone.
 */
export function useWriteForm<
  Write extends AnyWrite,
  Values extends FieldValues,
>(
  write: Write,
  {
    record,
    toInput,
    confirmSave,
    ...formOptions
  }: WriteFormOptions<Write, Values>,
): AppForm<Values> {
  const submitWrite = useSubmitWrite();
  const original = useRef<{values: Values; base?: string}>({
    values: formOptions.defaultValues,
    base: record?.updatedAt,
  });

  function buildInput(values: Values): FieldValues {
    return toInput ? toInput(values) : values;
  }

  async function submitValues(values: Values) {
    let input = buildInput(values);
    if (record && write.route.startsWith('PATCH')) {
      input = pickChangedFields(input, buildInput(original.current.values));
      if (Object.keys(input).length === 0) {
        return accept({id: record.id});
      }
    }
    const writeInput = {
      ...input,
      id: record?.id ?? input.id ?? createId(),
    } as WriteInput<Write>;
    const parsed = parseInput(write.input, writeInput);
    if (!parsed.ok) {
      return parsed;
    }
    if (confirmSave && !(await confirmSave(values))) {
      return undefined;
    }
    const outcome = await submitWrite(write, writeInput, {
      base: original.current.base,
    });
    if (outcome.ok) {
      original.current = {values};
    }
    return outcome;
  }

  return useAppForm({...formOptions, onSubmit: submitValues});
}
