/** The scale of the signal gauge, shared by the app and the visit report. */
import {SIGNAL_LIMITS_DBM} from './signalGrade';

const SCALE_MIN_DBM = -32;
const SCALE_MAX_DBM = -5;
const {marginal, good, overload} = SIGNAL_LIMITS_DBM;

export const SIGNAL_BANDS = [
  {grade: 'bad', fromDbm: SCALE_MIN_DBM, toDbm: marginal},
  {grade: 'marginal', fromDbm: marginal, toDbm: good},
  {grade: 'good', fromDbm: good, toDbm: overload},
  {grade: 'too_strong', fromDbm: overload, toDbm: SCALE_MAX_DBM},
] as const;

/** Returns the position of `signalDbm` on the scale, clamped to 0..1. */
export function getScaleFraction(signalDbm: number): number {
  const fraction =
    (signalDbm - SCALE_MIN_DBM) / (SCALE_MAX_DBM - SCALE_MIN_DBM);
  return Math.min(1, Math.max(0, fraction));
}
