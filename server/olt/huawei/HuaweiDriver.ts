import {
  formatOnuSerialAsHex,
  normalizeOnuSerial,
} from '../../../domain/ftth/onuSerial';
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
  parseAutofind,
  parseOntAdd,
  parseOntInfo,
  parseOpticalInfo,
  parseProfiles,
  parseServicePorts,
} from './huaweiParsers';
import {parsePortSummary} from './huaweiSummaryParser';

const DELETE_SUCCEEDED = /can be deleted: 1, success: 1 *$/m;
const SAVE_ACCEPTED =
  /It will take several minutes to|The percentage of saved data on|saved successfully/;

/** Drives Huawei MA5600T and MA5800 OLTs. Between calls the shell is in config mode. */
export class HuaweiDriver implements OltDriver {
  private constructor(
    private readonly shell: ShellSession,
    private readonly settings: ProvisioningSettings,
  ) {}

  static async create(shell: ShellSession, settings: ProvisioningSettings) {
    await shell.waitForPrompt();
    if (!shell.isPrivileged) {
      await shell.run(command`enable`);
    }
    // Stops alarms from being printed in the middle of this session's replies.
    await shell.runOptional(command`infoswitch cli OFF`);
    await shell.runOptional(command`scroll 512`);
    await shell.run(command`config`);
    return new HuaweiDriver(shell, settings);
  }

  async listUnauthorizedOnus(): Promise<UnauthorizedOnu[]> {
    const reply = await this.shell.run(command`display ont autofind all`);
    return parseAutofind(reply).flatMap(({hexSerial, ...onu}) => {
      const serial = normalizeOnuSerial(hexSerial);
      return serial ? [{...onu, serial}] : [];
    });
  }

  async findOnu(serial: string): Promise<AuthorizedOnu | null> {
    const expectedSerial = formatOnuSerialAsHex(serial);
    const ontInfo = parseOntInfo(
      await this.shell.run(command`display ont info by-sn ${expectedSerial}`),
    );
    if (!ontInfo) {
      return null;
    }
    const {hexSerial, ...onu} = ontInfo;
    assertReply(hexSerial === expectedSerial, 'SN');
    return {...onu, serial};
  }

  async readSignalDbm({ponPort, onuId}: AuthorizedOnu) {
    const reply = await this.runOnBoard(
      ponPort,
      port => command`display ont optical-info ${port} ${onuId}`,
    );
    return parseOpticalInfo(reply);
  }

  async *readSignals(
    ponPort: string,
    serials: string[],
  ): AsyncIterable<OnuSignal> {
    const rows = parsePortSummary(
      await this.shell.run(command`display ont info summary ${ponPort}`),
    );
    for (const {hexSerial, onuState, lastDownCause, signalDbm} of rows) {
      const serial = normalizeOnuSerial(hexSerial);
      if (serial && serials.includes(serial)) {
        yield {serial, onuState, lastDownCause, signalDbm};
      }
    }
  }

  async listServicePorts({ponPort, onuId}: AuthorizedOnu) {
    return parseServicePorts(
      await this.shell.run(
        command`display service-port port ${ponPort} ont ${onuId}`,
      ),
    );
  }

  async verifyProfiles(): Promise<void> {
    await this.findProfileIds();
  }

  async authorizeOnu(onu: UnauthorizedOnu, description: string) {
    const hexSerial = formatOnuSerialAsHex(onu.serial);
    const {lineProfileId, serviceProfileId} = await this.findProfileIds();
    const reply = await this.runOnBoard(
      onu.ponPort,
      port =>
        command`ont add ${port} sn-auth ${hexSerial} omci ont-lineprofile-id ${lineProfileId} ont-srvprofile-id ${serviceProfileId} desc ${description}`,
    );
    parseOntAdd(reply);
  }

  async addServicePort({ponPort, onuId}: AuthorizedOnu, vlan: number) {
    const {gemIndex} = this.settings;
    const userVlan = this.settings.userVlan ?? vlan;
    const reply = await this.runOnBoard(
      ponPort,
      port =>
        command`ont port native-vlan ${port} ${onuId} eth 1 vlan ${userVlan} priority 0`,
    );
    assertReply(reply.trim() === '', 'ont port native-vlan');
    // The service port comes last: its presence marks the ONU as complete.
    await this.shell.runExpectingNoOutput(
      command`service-port vlan ${vlan} gpon ${ponPort} ont ${onuId} gemport ${gemIndex} multi-service user-vlan ${userVlan} tag-transform translate`,
    );
  }

  async removeServicePort(_onu: AuthorizedOnu, {index}: ServicePort) {
    await this.shell.runExpectingNoOutput(command`undo service-port ${index}`);
  }

  async removeOnu(onu: AuthorizedOnu) {
    for (const servicePort of await this.listServicePorts(onu)) {
      await this.removeServicePort(onu, servicePort);
    }
    const reply = await this.runOnBoard(
      onu.ponPort,
      port => command`ont delete ${port} ${onu.onuId}`,
    );
    assertReply(DELETE_SUCCEEDED.test(reply), 'ont delete');
  }

  async saveConfiguration() {
    const reply = await this.shell.run(command`save`);
    assertReply(SAVE_ACCEPTED.test(reply), 'save');
  }

  /** Runs one command in the interface mode of the board that holds `ponPort`. */
  private async runOnBoard(
    ponPort: string,
    buildCommand: (port: number) => Command,
  ): Promise<string> {
    const separatorIndex = ponPort.lastIndexOf('/');
    const board = ponPort.slice(0, separatorIndex);
    const port = Number(ponPort.slice(separatorIndex + 1));
    await this.shell.runExpectingNoOutput(command`interface gpon ${board}`);
    const reply = await this.shell.run(buildCommand(port));
    await this.shell.runExpectingNoOutput(command`quit`);
    return reply;
  }

  private async findProfileIds() {
    return {
      lineProfileId: await this.findProfileId(
        command`display ont-lineprofile gpon all`,
        this.settings.lineProfile,
      ),
      serviceProfileId: await this.findProfileId(
        command`display ont-srvprofile gpon all`,
        this.settings.serviceProfile,
      ),
    };
  }

  private async findProfileId(listCommand: Command, idOrName: string) {
    const profiles = parseProfiles(await this.shell.run(listCommand));
    const profile =
      profiles.find(({id}) => String(id) === idOrName) ??
      profiles.find(({name}) => name === idOrName);
    if (!profile) {
      throw new OltError('olt_profile_missing', idOrName);
    }
    return profile.id;
  }
}
