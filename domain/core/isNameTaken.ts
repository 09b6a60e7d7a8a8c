import {foldText} from './text';

/** True if another of `records` has the name of `candidate`, ignoring case and accents. */
export function isNameTaken(
  records: readonly {id: string; name: string}[],
  candidate: {id?: string; name: string},
): boolean {
  const foldedName = foldText(candidate.name);
  return records.some(
    ({id, name}) => id !== candidate.id && foldText(name) === foldedName,
  );
}
