export const ONU_STATES = ['online', 'offline'] as const;
export type OnuState = (typeof ONU_STATES)[number];

export const DOWN_CAUSES = ['power_loss', 'signal_loss', 'other'] as const;
export type DownCause = (typeof DOWN_CAUSES)[number];

export const SIGNAL_GRADES = [
  'too_strong',
  'good',
  'marginal',
  'bad',
  'no_light',
  'no_power',
  'offline',
  'no_reading',
] as const;
export type SignalGrade = (typeof SIGNAL_GRADES)[number];

/** Receive-power limits of a class B+ ONU. Each limit belongs to the better grade. */
export const SIGNAL_LIMITS_DBM = {overload: -8, good: -25, marginal: -27};

export interface SignalSample {
  signalDbm: number | null;
  /** Absent or null for a power-meter reading. */
  onuState?: OnuState | null;
  lastDownCause?: DownCause | null;
}

export function gradeSignal({
  signalDbm,
  onuState,
  lastDownCause,
}: SignalSample): SignalGrade {
  if (onuState === 'offline') {
    if (lastDownCause === 'power_loss') {
      return 'no_power';
    }
    return lastDownCause === 'signal_loss' ? 'no_light' : 'offline';
  }
  if (signalDbm === null) {
    return 'no_reading';
  }
  if (signalDbm > SIGNAL_LIMITS_DBM.overload) {
    return 'too_strong';
  }
  if (signalDbm >= SIGNAL_LIMITS_DBM.good) {
    return 'good';
  }
  return signalDbm >= SIGNAL_LIMITS_DBM.marginal ? 'marginal' : 'bad';
}
