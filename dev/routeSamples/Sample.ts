/** A sample describes one valid request of a route, and the records that it needs. */
import {randomBytes} from 'node:crypto';
import type {Operator} from '../../domain/admin/records';
import type {WriteName} from '../../domain/core/writes';
import type {ServerContext} from '../../server/context';
import type {SimulatedOlt} from '../olt/startSimulatedOlt';

export interface SampleSetup {
  context: ServerContext;
  /** Who will send the request. */
  operator: Operator;
  /** An operator who may be assigned tickets and feasibility requests. */
  technicianId: string;
  olt: SimulatedOlt & {id: string};
  /** Applies the sample of a write as `operator` with every permission, and returns its target's id. */
  applyWrite(name: WriteName, overrides?: SampleFields): Promise<string>;
}

/** A function is called for each request. The field `file` is the multipart file. */
export type SampleFields = Record<
  string,
  | string
  | number
  | boolean
  | null
  | unknown[]
  | ((setup: SampleSetup) => unknown)
>;

export type Sample =
  | SampleFields
  | ((setup: SampleSetup) => Promise<SampleFields>);

/** Samples by route name. */
export type Samples = Record<string, Sample>;

export const MARKER_PATTERN = /HWTC[0-9A-F]{8}/gi;

/** Text that identifies its record wherever it appears. It is also a valid ONU serial. */
export function createMarker(): string {
  return `HWTC${randomBytes(4).toString('hex').toUpperCase()}`;
}

/** A field that holds the id of a fresh target of the write `name`. */
export function referTo(name: WriteName, overrides?: SampleFields) {
  return (setup: SampleSetup) => setup.applyWrite(name, overrides);
}
