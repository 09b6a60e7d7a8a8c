/**
 * Wording for things that are only known at run time. Their keys cannot be
 * checked by types here, so `catalogues.test.ts` checks that each one exists.
 */
import type {TFunction} from 'i18next';
import type {CollectionName} from '../../domain/core/collections';
import type {Failure} from '../api/failures';

export function describeProblem(t: TFunction, problem: Failure): string {
  return t(`problems.${problem.code}` as string, {
    replace: problem.params,
    defaultValue: t('common.unexpectedError'),
  });
}

export function describeWrite(t: TFunction, writeName: string): string {
  return t(`writes.${writeName}`, {defaultValue: t('common.change')});
}

/** Undefined for a field that is not meant to be shown. */
export function describeField(
  t: TFunction,
  collection: CollectionName,
  field: string,
): string | undefined {
  return t(`fields.${collection}.${field}`, {defaultValue: ''}) || undefined;
}

/** Undefined unless `value` is one of the field's enum values. */
export function describeEnumValue(
  t: TFunction,
  collection: CollectionName,
  field: string,
  value: string,
): string | undefined {
  return (
    t(`values.${collection}.${field}.${value}`, {
      defaultValue: '',
      nsSeparator: false,
    }) || undefined
  );
}

/** "#1042", or "New" until the server assigns the number. */
export function formatRecordNumber(
  t: TFunction,
  {number}: {number: number | null},
): string {
  return number === null ? t('common.new') : `#${number}`;
}
