/** "House or box?": locates a fault by comparing a line with its past and its neighbors. */
import {z} from 'zod';
import {gradeSignal, type SignalSample} from './signalGrade';

/** ONUs report power to about 3 dB, so smaller differences mean nothing. */
export const SIGNIFICANT_LOSS_DB = 3;

export const diagnosisSchema = z.object({
  verdict: z.enum([
    'no_fault',
    'drop',
    'customer_power',
    'box_or_feeder',
    'insufficient_data',
  ]),
  reason: z.enum([
    'signal_good',
    'power_loss_reported',
    'neighbors_without_power',
    'neighbors_unaffected',
    'neighbors_affected',
    'neighbors_split',
    'no_neighbors',
    'no_signal_value',
    'unknown_down_cause',
  ]),
  /** The neighbors that were compared, and those of them with the same symptom. */
  neighborCount: z.number().int(),
  affectedCount: z.number().int(),
  /** The weakest and strongest signal among the unaffected neighbors. */
  unaffectedRangeDbm: z.tuple([z.number(), z.number()]).nullable(),
  /** The line's best earlier signal, if it has since lost a significant part of it. */
  fallenFromDbm: z.number().nullable(),
});

export type Diagnosis = z.infer<typeof diagnosisSchema>;

export interface LineSample extends SignalSample {
  /** The best earlier signal of this line on this splitter box. */
  baselineDbm: number | null;
}

function hasSignalFallen(line: LineSample): boolean {
  if (line.baselineDbm === null) {
    return false;
  }
  return line.signalDbm === null
    ? gradeSignal(line) === 'no_light'
    : line.baselineDbm - line.signalDbm >= SIGNIFICANT_LOSS_DB;
}

/** An ONU without power says nothing about the light that reaches it. */
function hasOpticalEvidence(line: LineSample): boolean {
  return line.signalDbm !== null || gradeSignal(line) === 'no_light';
}

function hasSameSymptom(neighbor: LineSample, line: LineSample): boolean {
  if (gradeSignal(line) === 'too_strong') {
    return gradeSignal(neighbor) === 'too_strong';
  }
  if (neighbor.signalDbm === null || hasSignalFallen(neighbor)) {
    return true;
  }
  const isKnownToBeSteady = neighbor.baselineDbm !== null;
  if (line.signalDbm === null) {
    return !isKnownToBeSteady && gradeSignal(neighbor) === 'bad';
  }
  if (isKnownToBeSteady && hasSignalFallen(line)) {
    return false;
  }
  return neighbor.signalDbm - line.signalDbm < SIGNIFICANT_LOSS_DB;
}

function getSignalRange(lines: LineSample[]): [number, number] | null {
  const signals = lines.flatMap(({signalDbm}) => signalDbm ?? []);
  return signals.length > 0
    ? [Math.min(...signals), Math.max(...signals)]
    : null;
}

type Finding = Pick<Diagnosis, 'verdict' | 'reason'> & Partial<Diagnosis>;

function diagnosePowerLoss(neighbors: LineSample[]): Finding {
  const affectedCount = neighbors.filter(
    neighbor => gradeSignal(neighbor) === 'no_power',
  ).length;
  return {
    verdict: 'customer_power',
    reason:
      affectedCount * 2 > neighbors.length
        ? 'neighbors_without_power'
        : 'power_loss_reported',
    neighborCount: neighbors.length,
    affectedCount,
  };
}

function compareWithNeighbors(
  line: LineSample,
  neighbors: LineSample[],
): Finding {
  if (neighbors.length === 0) {
    return {verdict: 'insufficient_data', reason: 'no_neighbors'};
  }
  const unaffected = neighbors.filter(other => !hasSameSymptom(other, line));
  const evidence = {
    neighborCount: neighbors.length,
    affectedCount: neighbors.length - unaffected.length,
    unaffectedRangeDbm: getSignalRange(unaffected),
  };
  if (evidence.affectedCount > unaffected.length) {
    return {
      ...evidence,
      verdict: 'box_or_feeder',
      reason: 'neighbors_affected',
    };
  }
  if (gradeSignal(line) === 'offline') {
    return {verdict: 'insufficient_data', reason: 'unknown_down_cause'};
  }
  return evidence.affectedCount < unaffected.length
    ? {...evidence, verdict: 'drop', reason: 'neighbors_unaffected'}
    : {...evidence, verdict: 'insufficient_data', reason: 'neighbors_split'};
}

function locateFault(line: LineSample, neighbors: LineSample[]): Finding {
  const grade = gradeSignal(line);
  if (grade === 'no_power') {
    return diagnosePowerLoss(neighbors);
  }
  if (grade === 'no_reading') {
    return {verdict: 'insufficient_data', reason: 'no_signal_value'};
  }
  if (grade === 'good' && !hasSignalFallen(line)) {
    return {verdict: 'no_fault', reason: 'signal_good'};
  }
  return compareWithNeighbors(line, neighbors.filter(hasOpticalEvidence));
}

/** @param neighbors The other lines on the same splitter box, read at the same time. */
export function diagnoseLine(
  line: LineSample,
  neighbors: LineSample[],
): Diagnosis {
  return {
    neighborCount: 0,
    affectedCount: 0,
    unaffectedRangeDbm: null,
    fallenFromDbm: hasSignalFallen(line) ? line.baselineDbm : null,
    ...locateFault(line, neighbors),
  };
}
