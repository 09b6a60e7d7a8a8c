import {useEffect, useRef, useState} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import type {Failure, Outcome} from '../../api/failures';
import {describeProblem} from '../../i18n/describe';
import {useTranslation} from '../../i18n/useTranslation';
import {useLeaveGuard} from './useLeaveGuard';

export interface AppFormOptions<Values extends FieldValues, Saved> {
  /** Read once, so mount the form only after its record has loaded. */
  defaultValues: Values;
  /** Resolves to undefined to stop without an error, as after a declined confirmation. */
  onSubmit: (values: Values) => Promise<Outcome<Saved> | undefined>;
  onSaved?: (saved: Saved) => void;
}

export interface AppForm<Values extends FieldValues>
  extends UseFormReturn<Values> {
  submit: () => Promise<void>;
  /** The last failure, unless every part of it is shown beside a field. */
  errorMessage: string | undefined;
  /** Resolves to true when nothing is unsaved or the user agrees to lose it. */
  confirmLeave: () => Promise<boolean>;
  /** The names of the mounted fields, in display order. */
  mountedFields: Set<FieldPath<Values>>;
}

/** A react-hook-form form that shows problems by field, submits once and guards unsaved input. */
export function useAppForm<Values extends FieldValues, Saved>({
  defaultValues,
  onSubmit,
  onSaved,
}: AppFormOptions<Values, Saved>): AppForm<Values> {
  const {t} = useTranslation();
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const {isDirty, errors} = form.formState;
  const [mountedFields] = useState(() => new Set<FieldPath<Values>>());
  // A ref, because a second tap or Enter can arrive before the next render.
  const phase = useRef<'editing' | 'submitting' | 'saved'>('editing');
  const confirmLeave = useLeaveGuard(isDirty, () => phase.current === 'saved');

  useEffect(() => {
    if (isDirty && phase.current === 'saved') {
      phase.current = 'editing';
    }
  }, [isDirty]);

  function showProblem(problem: Failure) {
    const unplacedErrors = {...problem.errors};
    let hasFieldError = false;
    for (const name of mountedFields) {
      const fieldError = unplacedErrors[name];
      if (fieldError) {
        form.setError(
          name,
          {message: describeProblem(t, fieldError)},
          {shouldFocus: !hasFieldError},
        );
        hasFieldError = true;
        delete unplacedErrors[name];
      }
    }
    if (!hasFieldError || Object.keys(unplacedErrors).length > 0) {
      form.setError('root', {message: describeProblem(t, problem)});
    }
  }

  async function saveValues(values: Values) {
    const outcome = await onSubmit(values);
    if (outcome?.ok) {
      phase.current = 'saved';
      form.reset(values);
      onSaved?.(outcome.value);
    } else if (outcome) {
      showProblem(outcome.problem);
    }
  }

  async function submit() {
    if (phase.current !== 'editing') {
      return;
    }
    phase.current = 'submitting';
    // A stale error on a field that has since unmounted would block the submit.
    if (Object.keys(errors).length > 0) {
      form.clearErrors();
    }
    try {
      await form.handleSubmit(saveValues)();
    } catch (error) {
      form.setError('root', {message: t('common.unexpectedError')});
      throw error;
    } finally {
      if (phase.current === 'submitting') {
        phase.current = 'editing';
      }
    }
  }

  return {
    ...form,
    // A constant identity lets the memoized inputs skip the form's renders.
    submit: useLatestCallback(submit),
    errorMessage: errors.root?.message,
    confirmLeave,
    mountedFields,
  };
}
