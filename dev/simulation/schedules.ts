/** A schedule is a list of steps, each on one device and under its own faults. */
import fc from 'fast-check';
import type {Permission} from '../../domain/core/permissions';
import {findWrite} from '../../domain/core/writes';
import {DEMO_LOGINS, type DemoRole} from '../demo/logins';
import {GENERATOR_GROUPS} from './writeGenerators';

export const ROLES = Object.keys(DEMO_LOGINS) as DemoRole[];

/** The `write` faults spare other requests, so `/health` answers and attempts count. */
const REQUEST_FAULTS = [
  'lost_request',
  'lost_reply',
  'duplicated_write',
  'server_error',
  'write_error',
  'lost_write_reply',
  'captive_portal',
  'disk_fills',
] as const;

/** These change which rows and fields a cache holds. */
const READ_PERMISSIONS: Permission[] = [
  'service.credentials',
  'invoice.view',
  'admin.manage',
];

export type RequestFault = (typeof REQUEST_FAULTS)[number];

export interface WriteChoice {
  writeName: string;
  seed: number;
}

/** `resend` is Retry for an error and Reapply for a conflict. */
export type Resolution = 'resend' | 'discard';

export type Action =
  /** Saves `writes`, runs the rounds, then resolves the first error or conflict. */
  | {
      kind: 'save';
      writes: WriteChoice[];
      roundCount: number;
      resolution: Resolution | null;
    }
  | {kind: 'saveFormOpenedBeforeSync'; write: WriteChoice}
  | {kind: 'togglePermission'; permission: Permission}
  | {kind: 'shiftClock'; dayCount: number}
  | {kind: 'revokeSession' | 'signOut' | 'restart' | 'toggleSlowTransaction'};

export interface Step {
  role: DemoRole;
  action: Action;
  /** Applied to the step's requests in turn, repeating. Null lets one through. */
  requestFaults: (RequestFault | null)[];
  /** A full disk, or the number of storage calls after which the app is killed. */
  deviceFault: 'full_disk' | number | null;
}

function chooseWeighted<Value>(
  ...choices: [weight: number, arbitrary: fc.Arbitrary<Value>][]
) {
  return fc.oneof(
    {withCrossShrink: true},
    ...choices.map(([weight, arbitrary]) => ({weight, arbitrary})),
  );
}

function generateAction(writeNames: string[]) {
  const write = fc.record({
    writeName: fc.constantFrom(...writeNames),
    seed: fc.noShrink(fc.nat()),
  });
  const writePermissions = writeNames
    .flatMap(name => findWrite(name)!.permission)
    .filter(permission => permission !== 'authenticated');
  const permission = fc.constantFrom(...READ_PERMISSIONS, ...writePermissions);
  return chooseWeighted<Action>(
    [
      16,
      fc.record({
        kind: fc.constant('save'),
        writes: fc.array(write, {maxLength: 3}),
        roundCount: fc.constantFrom(0, 0, 0, 1, 1, 3),
        resolution: fc.constantFrom(null, 'resend', 'discard'),
      }),
    ],
    [2, fc.record({kind: fc.constant('saveFormOpenedBeforeSync'), write})],
    [1, fc.record({kind: fc.constant('togglePermission'), permission})],
    [
      1,
      fc.record({
        kind: fc.constant('shiftClock'),
        dayCount: fc.constantFrom(1, -1, 400, -400),
      }),
    ],
    [
      2,
      fc.record({
        kind: fc.constantFrom(
          'restart',
          'revokeSession',
          'signOut',
          'toggleSlowTransaction',
        ),
      }),
    ],
  );
}

function generateSteps(writeNames: string[]): fc.Arbitrary<Step[]> {
  const requestFault = fc.option(fc.constantFrom(...REQUEST_FAULTS), {freq: 2});
  const step = fc.record({
    // Most steps fall on the first devices of the shuffled order, so their queues grow long.
    roleIndex: fc.constantFrom(0, 0, 0, 0, 1, 1, 1, 2, 3, 4),
    action: generateAction(writeNames),
    requestFaults: fc.array(requestFault, {maxLength: 3}),
    deviceFault: chooseWeighted<Step['deviceFault']>(
      [12, fc.constant(null)],
      [3, fc.nat({max: 25})],
      [1, fc.constant('full_disk')],
    ),
  });
  return fc
    .tuple(
      fc.shuffledSubarray(ROLES, {minLength: ROLES.length}),
      fc.array(step, {maxLength: 12, size: 'max'}),
    )
    .map(([roles, steps]) =>
      steps.map(({roleIndex, ...fields}) => ({
        role: roles[roleIndex]!,
        ...fields,
      })),
    );
}

export const scheduleArbitrary = fc.noBias(
  fc.oneof(
    ...Object.values(GENERATOR_GROUPS).map(group =>
      generateSteps(Object.keys(group)),
    ),
  ),
);
