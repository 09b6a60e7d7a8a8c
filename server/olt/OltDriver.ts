import type {Olt} from '../../domain/ftth/records';
import type {DownCause, OnuState} from '../../domain/ftth/signalGrade';

/** The provider's conventions for authorizing ONUs on one OLT. */
export type ProvisioningSettings = Pick<
  Olt,
  'lineProfile' | 'serviceProfile' | 'gemIndex' | 'userVlan'
>;

export interface UnauthorizedOnu {
  serial: string;
  /** Frame, slot and port, such as `0/1/2`. */
  ponPort: string;
  model: string | null;
}

export interface AuthorizedOnu {
  serial: string;
  ponPort: string;
  onuId: number;
  /** Null when the OLT shows its default text. */
  description: string | null;
  onuState: OnuState;
  lastDownCause: DownCause | null;
  distanceMeters: number | null;
}

export interface OnuSignal {
  serial: string;
  onuState: OnuState;
  lastDownCause: DownCause | null;
  signalDbm: number | null;
}

export interface ServicePort {
  index: number;
  vlan: number;
  gemIndex: number;
}

/**
 * One logged-in session with an OLT. Serials are in the 12-character
 * form. Every method throws `OltError` for a refused or unrecognized reply.
 */
export interface OltDriver {
  listUnauthorizedOnus(): Promise<UnauthorizedOnu[]>;
  findOnu(serial: string): Promise<AuthorizedOnu | null>;
  /** Returns the ONU's receive power, or null if the OLT has no value. */
  readSignalDbm(onu: AuthorizedOnu): Promise<number | null>;
  /** Yields those of `serials` that are on `ponPort`, as they are read. */
  readSignals(ponPort: string, serials: string[]): AsyncIterable<OnuSignal>;
  listServicePorts(onu: AuthorizedOnu): Promise<ServicePort[]>;
  /** Throws if a configured profile is missing. Absent where profiles cannot be listed. */
  verifyProfiles?(): Promise<void>;

  authorizeOnu(onu: UnauthorizedOnu, description: string): Promise<void>;
  addServicePort(
    onu: AuthorizedOnu,
    vlan: number,
    description: string,
  ): Promise<void>;
  removeServicePort(onu: AuthorizedOnu, port: ServicePort): Promise<void>;
  /** Removes the ONU with its service ports. */
  removeOnu(onu: AuthorizedOnu): Promise<void>;
  saveConfiguration(): Promise<void>;
}
