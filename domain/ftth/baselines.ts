import type {Reading} from './records';
import {gradeSignal} from './signalGrade';

/**
 * Returns each service's best signal in `readings`, including those taken of
 * it as a neighbor. An overload is left out, so that fitting an attenuator
 * does not look like a fault.
 */
export function computeBaselines(readings: Reading[]): Map<string, number> {
  const baselines = new Map<string, number>();
  const samples = readings.flatMap(reading => [reading, ...reading.neighbors]);
  for (const {serviceId, signalDbm} of samples) {
    if (signalDbm !== null && gradeSignal({signalDbm}) !== 'too_strong') {
      const previousBest = baselines.get(serviceId) ?? signalDbm;
      baselines.set(serviceId, Math.max(previousBest, signalDbm));
    }
  }
  return baselines;
}
