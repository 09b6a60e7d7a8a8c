import type {
  AuthorizedOnu,
  OltDriver,
  OnuSignal,
  ProvisioningSettings,
  ServicePort,
  UnauthorizedOnu,
} from '../OltDriver';
import {assertReply, OltError} from '../OltError';
import {command, type Command} from '../ssh/command';
import type {ShellSession} from '../ssh/ShellSession';
import {
  parseAttenuation,
  parseConfigurationSection,
  parseOnuDetail,
  parseSerialSearch,
  parseServicePorts,
  parseUnconfiguredOnus,
  parseUsedOnuIds,
} from './zteParsers';

const MAX_ONU_ID = 128;
const WRITE_SUCCEEDED = /^\s*(\.*\[?Successful\]?)?\s*$/;

function findFreeOnuId(usedIds: number[], ponPort: string): number {
  for (let onuId = 1; onuId <= MAX_ONU_ID; onuId += 1) {
    if (!usedIds.includes(onuId)) {
      return onuId;
    }
  }
  throw new OltError('pon_port_full', ponPort);
}

/** Drives ZTE C300 and C320 OLTs. Between calls the shell is in privileged mode. */
export class ZteDriver implements OltDriver {
  private constructor(
    private readonly shell: ShellSession,
    private readonly settings: ProvisioningSettings,
  ) {}

  static async create(shell: ShellSession, settings: ProvisioningSettings) {
    await shell.waitForPrompt();
    if (!shell.isPrivileged) {
      await shell.run(command`enable`);
    }
    await shell.runOptional(command`terminal length 0`);
    return new ZteDriver(shell, settings);
  }

  async listUnauthorizedOnus() {
    return parseUnconfiguredOnus(
      await this.shell.run(command`show gpon onu uncfg`),
    );
  }

  async findOnu(serial: string): Promise<AuthorizedOnu | null> {
    const address = parseSerialSearch(
      await this.shell.run(command`show gpon onu by sn ${serial}`),
    );
    if (!address) {
      return null;
    }
    const onu = parseOnuDetail(
      await this.shell.run(
        command`show gpon onu detail-info gpon-onu_${address.ponPort}:${address.onuId}`,
      ),
    );
    assertReply(onu.serial === serial, 'Serial number');
    return onu;
  }

  async readSignalDbm({ponPort, onuId}: AuthorizedOnu) {
    return parseAttenuation(
      await this.shell.run(
        command`show pon power attenuation gpon-onu_${ponPort}:${onuId}`,
      ),
    );
  }

  async *readSignals(
    ponPort: string,
    serials: string[],
  ): AsyncIterable<OnuSignal> {
    for (const serial of serials) {
      const onu = await this.findOnu(serial);
      if (onu?.ponPort === ponPort) {
        const {onuState, lastDownCause} = onu;
        const signalDbm =
          onuState === 'online' ? await this.readSignalDbm(onu) : null;
        yield {serial, onuState, lastDownCause, signalDbm};
      }
    }
  }

  async listServicePorts(onu: AuthorizedOnu) {
    return parseServicePorts(await this.showInterfaceConfiguration(onu));
  }

  async authorizeOnu({ponPort, serial}: UnauthorizedOnu) {
    const usedIds = parseUsedOnuIds(
      await this.shell.run(command`show gpon onu state gpon-olt_${ponPort}`),
    );
    const onuId = findFreeOnuId(usedIds, ponPort);
    await this.configureSection(command`interface gpon-olt_${ponPort}`, [
      command`onu ${onuId} type ${this.settings.serviceProfile} sn ${serial}`,
    ]);
  }

  /** Skips the lines that an interrupted attempt left, which the OLT would refuse. */
  async addServicePort(onu: AuthorizedOnu, vlan: number, description: string) {
    const {gemIndex, lineProfile} = this.settings;
    const userVlan = this.settings.userVlan ?? vlan;
    const section = command`interface gpon-onu_${onu.ponPort}:${onu.onuId}`;
    const existingLines = parseConfigurationSection(
      await this.showInterfaceConfiguration(onu),
    );
    const missingLines = [
      command`name ${description}`,
      command`tcont 1 profile ${lineProfile}`,
      command`gemport ${gemIndex} tcont 1`,
    ].filter(line => !existingLines.includes(line));
    await this.configureSection(section, missingLines);
    await this.configureUserVlan(onu, userVlan);
    // The service port comes last: its presence marks the ONU as complete.
    await this.configureSection(section, [
      command`service-port ${gemIndex} vport ${gemIndex} user-vlan ${userVlan} vlan ${vlan}`,
    ]);
  }

  async removeServicePort(onu: AuthorizedOnu, {index}: ServicePort) {
    await this.configureSection(
      command`interface gpon-onu_${onu.ponPort}:${onu.onuId}`,
      [command`no service-port ${index}`],
    );
  }

  async removeOnu({ponPort, onuId}: AuthorizedOnu) {
    await this.configureSection(command`interface gpon-olt_${ponPort}`, [
      command`no onu ${onuId}`,
    ]);
  }

  async saveConfiguration() {
    const reply = await this.shell.run(command`write`);
    assertReply(reply.includes('[OK]'), 'write');
  }

  private showInterfaceConfiguration({ponPort, onuId}: AuthorizedOnu) {
    return this.shell.run(
      command`show running-config interface gpon-onu_${ponPort}:${onuId}`,
    );
  }

  private async configureUserVlan(onu: AuthorizedOnu, userVlan: number) {
    const {ponPort, onuId} = onu;
    const existingLines = parseConfigurationSection(
      await this.shell.run(
        command`show onu running config gpon-onu_${ponPort}:${onuId}`,
      ),
    );
    const hasLine = (prefix: string) =>
      existingLines.some(line => line.startsWith(prefix));
    await this.configureSection(
      command`pon-onu-mng gpon-onu_${ponPort}:${onuId}`,
      [
        ...(hasLine('service internet ') ? [command`no service internet`] : []),
        command`service internet gemport ${this.settings.gemIndex} vlan ${userVlan}`,
        command`vlan port eth_0/1 mode tag vlan ${userVlan}`,
      ],
    );
  }

  private async configureSection(section: Command, lines: Command[]) {
    await this.shell.run(command`configure terminal`);
    await this.shell.runExpectingNoOutput(section);
    for (const line of lines) {
      assertReply(WRITE_SUCCEEDED.test(await this.shell.run(line)), line);
    }
    await this.shell.runExpectingNoOutput(command`end`);
  }
}
