import type {ServicePort} from '../../server/olt/OltDriver';

export type OutageCause = 'power_loss' | 'signal_loss';

/** An ONU on the fibre, whether or not the OLT has authorized it. */
export interface PhysicalOnu {
  serial: string;
  ponPort: string;
  model: string;
  signalDbm: number;
  distanceMeters: number;
  /** Why the ONU is down now. Null while it is up. */
  outage: OutageCause | null;
}

/** What the OLT's configuration holds for one authorized ONU. */
export interface OnuConfiguration {
  serial: string;
  ponPort: string;
  onuId: number;
  description: string | null;
  servicePorts: (ServicePort & {userVlan: number})[];
  /** ZTE: the `tcont` and `gemport` lines of the ONU's interface. */
  interfaceLines: string[];
  /** ZTE: the lines of the ONU's `pon-onu-mng` section. */
  managementLines: string[];
}

/** An authorized ONU as the OLT sees it. Measurements are null while it is down. */
export interface OnuView extends OnuConfiguration {
  model: string;
  outage: OutageCause | null;
  signalDbm: number | null;
  distanceMeters: number | null;
}

type OnuOptions = Pick<PhysicalOnu, 'serial' | 'ponPort'> &
  Partial<PhysicalOnu>;

export const LINE_PROFILES = [
  {id: 0, name: 'line-profile_default_0'},
  {id: 10, name: 'FTTH-1G'},
];
export const SERVICE_PROFILES = [
  {id: 0, name: 'srv-profile_default_0'},
  {id: 20, name: 'BRIDGE'},
];

/** The state of one simulated OLT: its fibres and its running and saved configuration. */
export class SimulatedPlant {
  readonly physicalOnus = new Map<string, PhysicalOnu>();
  configurations: OnuConfiguration[] = [];
  private savedConfigurations: OnuConfiguration[] = [];
  private nextServicePortIndex = 1;

  /** @param firstOnuId 0 on Huawei, 1 on ZTE. */
  constructor(private readonly firstOnuId: number) {}

  /** Plugs an ONU in, or changes its optical conditions. */
  connectOnu(options: OnuOptions): void {
    this.physicalOnus.set(options.serial, {
      model: 'EG8145V5',
      signalDbm: -20,
      distanceMeters: 1500,
      outage: null,
      ...options,
    });
  }

  /** Plugs in an ONU that is already authorized, configured and saved. */
  installOnu({
    vlan,
    description = null,
    ...options
  }: OnuOptions & {vlan: number; description?: string | null}): void {
    this.connectOnu(options);
    const configuration = this.addConfiguration({...options, description});
    configuration.servicePorts.push({
      index: this.allocateServicePortIndex(),
      vlan,
      userVlan: vlan,
      gemIndex: 1,
    });
    this.savedConfigurations.push(structuredClone(configuration));
  }

  addConfiguration({
    serial,
    ponPort,
    description,
    onuId = this.findFreeOnuId(ponPort),
  }: Pick<OnuConfiguration, 'serial' | 'ponPort' | 'description'> & {
    onuId?: number;
  }): OnuConfiguration {
    const configuration = {
      serial,
      ponPort,
      onuId,
      description,
      servicePorts: [],
      interfaceLines: [],
      managementLines: [],
    };
    this.configurations.push(configuration);
    return configuration;
  }

  removeConfiguration({serial}: OnuConfiguration): void {
    this.configurations = this.configurations.filter(
      onu => onu.serial !== serial,
    );
  }

  allocateServicePortIndex(): number {
    return this.nextServicePortIndex++;
  }

  findBySerial(serial: string | null): OnuConfiguration | undefined {
    return this.configurations.find(onu => onu.serial === serial);
  }

  findByAddress(ponPort: string, onuId: number): OnuConfiguration | undefined {
    return this.listOnPort(ponPort).find(onu => onu.onuId === onuId);
  }

  listOnPort(ponPort: string): OnuConfiguration[] {
    return this.configurations
      .filter(onu => onu.ponPort === ponPort)
      .sort((left, right) => left.onuId - right.onuId);
  }

  listUnauthorized(): PhysicalOnu[] {
    return [...this.physicalOnus.values()].filter(
      onu =>
        !onu.outage && this.findBySerial(onu.serial)?.ponPort !== onu.ponPort,
    );
  }

  getView(configuration: OnuConfiguration): OnuView {
    const onu = this.physicalOnus.get(configuration.serial);
    const isOnPort = onu?.ponPort === configuration.ponPort;
    const isOnline = isOnPort && !onu.outage;
    return {
      ...configuration,
      model: onu?.model ?? '-',
      outage: isOnPort ? onu.outage : 'signal_loss',
      signalDbm: isOnline ? onu.signalDbm : null,
      distanceMeters: isOnline ? onu.distanceMeters : null,
    };
  }

  saveConfiguration(): void {
    this.savedConfigurations = structuredClone(this.configurations);
  }

  /** Discards the changes that were not saved, as a reboot does. */
  restoreSavedConfiguration(): void {
    this.configurations = structuredClone(this.savedConfigurations);
  }

  private findFreeOnuId(ponPort: string): number {
    const usedIds = this.listOnPort(ponPort).map(onu => onu.onuId);
    let onuId = this.firstOnuId;
    while (usedIds.includes(onuId)) {
      onuId += 1;
    }
    return onuId;
  }
}
