import {normalizeOnuSerial} from '../../domain/ftth/onuSerial';
import {
  formatAutofind,
  formatOntInfo,
  formatOpticalInfo,
  formatPortSummary,
  formatProfiles,
  formatServicePorts,
} from './huaweiReplies';
import {
  dispatchCommand,
  type CommandRule,
  type SimulatedCli,
} from './simulatedCli';
import {
  LINE_PROFILES,
  SERVICE_PROFILES,
  type OnuConfiguration,
  type SimulatedPlant,
} from './SimulatedPlant';

const HOST_NAME = 'MA5800-X7';
const UNKNOWN_COMMAND = "  % Unknown command, the error locates at '^'";
const HAS_OPTIONAL_PARAMETERS =
  /^(display (ont autofind|ont info summary|service-port)|service-port|save)/;

function withOnu(
  onu: OnuConfiguration | undefined,
  handleOnu: (onu: OnuConfiguration) => string | void,
) {
  return onu ? handleOnu(onu) : '  Failure: The ONT does not exist';
}

function createDisplayRules(plant: SimulatedPlant): CommandRule[] {
  return [
    [
      /^display ont autofind all$/,
      () => formatAutofind(plant.listUnauthorized()),
    ],
    [
      /^display ont info by-sn ([0-9A-F]{16})$/,
      hexSerial => {
        const onu = plant.findBySerial(normalizeOnuSerial(hexSerial));
        return onu
          ? formatOntInfo(plant.getView(onu))
          : '  The required ONT does not exist';
      },
    ],
    [
      /^display ont info summary (\d+\/\d+\/\d+)$/,
      ponPort =>
        formatPortSummary(
          ponPort,
          plant.listOnPort(ponPort).map(onu => plant.getView(onu)),
        ),
    ],
    [
      /^display service-port port (\d+\/\d+\/\d+) ont (\d+)$/,
      (ponPort, onuId) =>
        withOnu(
          plant.findByAddress(ponPort, Number(onuId)),
          formatServicePorts,
        ),
    ],
    [/^display ont-lineprofile gpon all$/, () => formatProfiles(LINE_PROFILES)],
    [
      /^display ont-srvprofile gpon all$/,
      () => formatProfiles(SERVICE_PROFILES),
    ],
  ];
}

function createConfigRules(plant: SimulatedPlant): CommandRule[] {
  return [
    [
      /^service-port vlan (\d+) gpon (\S+) ont (\d+) gemport (\d+) multi-service user-vlan (\d+) tag-transform translate$/,
      (vlan, ponPort, onuId, gemIndex, userVlan) =>
        withOnu(plant.findByAddress(ponPort, Number(onuId)), onu => {
          onu.servicePorts.push({
            index: plant.allocateServicePortIndex(),
            vlan: Number(vlan),
            gemIndex: Number(gemIndex),
            userVlan: Number(userVlan),
          });
        }),
    ],
    [
      /^undo service-port (\d+)$/,
      index => {
        for (const onu of plant.configurations) {
          onu.servicePorts = onu.servicePorts.filter(
            port => port.index !== Number(index),
          );
        }
      },
    ],
    [
      /^save$/,
      () => {
        plant.saveConfiguration();
        return '  It will take several minutes to save configuration file, please wait...';
      },
    ],
  ];
}

function createBoardRules(plant: SimulatedPlant, board: string): CommandRule[] {
  const findOnu = (port: string, onuId: string) =>
    plant.findByAddress(`${board}/${port}`, Number(onuId));
  return [
    [
      /^ont add (\d+) sn-auth ([0-9A-F]{16}) omci ont-lineprofile-id \d+ ont-srvprofile-id \d+ desc (\S+)$/,
      (port, hexSerial, description) => {
        const serial = normalizeOnuSerial(hexSerial);
        if (!serial) {
          return "  % Parameter error, the error locates at '^'";
        }
        if (plant.findBySerial(serial)) {
          return '  Failure: SN already exists';
        }
        const ponPort = `${board}/${port}`;
        const {onuId} = plant.addConfiguration({serial, ponPort, description});
        return `  Number of ONTs that can be added: 1, success: 1\n  PortID :${port}, ONTID :${onuId}`;
      },
    ],
    [
      /^ont port native-vlan (\d+) (\d+) eth 1 vlan \d+ priority 0$/,
      (port, onuId) => withOnu(findOnu(port, onuId), () => ''),
    ],
    [
      /^ont delete (\d+) (\d+)$/,
      (port, onuId) =>
        withOnu(findOnu(port, onuId), onu => {
          if (onu.servicePorts.length > 0) {
            return '  Failure: This configured object has some service virtual ports';
          }
          plant.removeConfiguration(onu);
          return '  Number of ONTs that can be deleted: 1, success: 1';
        }),
    ],
    [
      /^display ont optical-info (\d+) (\d+)$/,
      (port, onuId) =>
        withOnu(findOnu(port, onuId), onu =>
          formatOpticalInfo(plant.getView(onu)),
        ),
    ],
  ];
}

export function createHuaweiCli(plant: SimulatedPlant): SimulatedCli {
  let promptSuffix = '>';
  let rules: CommandRule[] = [[/^enable$/, enterPrivilegedMode]];

  function enterPrivilegedMode() {
    promptSuffix = '#';
    rules = [
      [/^(infoswitch cli OFF|scroll \d+)$/, () => ''],
      [/^config$/, enterConfigMode],
    ];
  }

  function enterConfigMode() {
    promptSuffix = '(config)#';
    rules = [
      ...createDisplayRules(plant),
      ...createConfigRules(plant),
      [/^interface gpon (\d+\/\d+)$/, enterBoardMode],
      [/^quit$/, enterPrivilegedMode],
    ];
  }

  function enterBoardMode(board: string) {
    promptSuffix = `(config-if-gpon-${board})#`;
    rules = [...createBoardRules(plant, board), [/^quit$/, enterConfigMode]];
  }

  return {
    banner: '  Huawei Integrated Access Software (simulated).',
    bannerQuestion: '  Authorized users only. Continue? (YES/NO): ',
    pagerPrompt: "---- More ( Press 'Q' to break ) ----",
    pagerEraser: `\x1b[37D${' '.repeat(37)}\x1b[37D`,
    sessionLimitMessage: '  Reenter times have reached the upper limit.',
    getPrompt: () => HOST_NAME + promptSuffix,
    findQuestion: commandLine =>
      HAS_OPTIONAL_PARAMETERS.test(commandLine) ? '{ <cr>||<K> }: ' : null,
    executeCommand(commandLine, answer) {
      const reply = dispatchCommand(rules, commandLine) ?? UNKNOWN_COMMAND;
      return answer === null
        ? reply
        : `\n  Command:\n          ${commandLine} \n${reply}`;
    },
  };
}
