import {
  dispatchCommand,
  type CommandRule,
  type SimulatedCli,
} from './simulatedCli';
import type {OnuConfiguration, OnuView, SimulatedPlant} from './SimulatedPlant';
import {
  createManagementRules,
  createOnuRules,
  createPonRules,
  INVALID_INPUT,
} from './zteConfigRules';
import {
  EMPTY_RESULT,
  formatAttenuation,
  formatInterfaceConfiguration,
  formatManagementConfiguration,
  formatOnuDetail,
  formatOnuStates,
  formatSerialSearch,
  formatUnconfiguredOnus,
} from './zteReplies';

const HOST_NAME = 'ZXAN';

/** Creates the rule for `prefix` followed by the name of an ONU's interface. */
function createOnuRule(
  plant: SimulatedPlant,
  prefix: string,
  handleOnu: (onu: OnuConfiguration) => string | void,
): CommandRule {
  return [
    new RegExp(`^${prefix} gpon-onu_([\\d/]+):(\\d+)$`),
    (ponPort, onuId) => {
      const onu = plant.findByAddress(ponPort, Number(onuId));
      return onu ? handleOnu(onu) : INVALID_INPUT;
    },
  ];
}

function createShowRules(plant: SimulatedPlant): CommandRule[] {
  const createViewRule = (prefix: string, format: (onu: OnuView) => string) =>
    createOnuRule(plant, prefix, onu => format(plant.getView(onu)));
  return [
    [
      /^show gpon onu uncfg$/,
      () => formatUnconfiguredOnus(plant.listUnauthorized()),
    ],
    [
      /^show gpon onu by sn (\w{12})$/,
      serial => {
        const onu = plant.findBySerial(serial);
        return onu ? formatSerialSearch(onu) : EMPTY_RESULT;
      },
    ],
    [
      /^show gpon onu state gpon-olt_([\d/]+)$/,
      ponPort =>
        formatOnuStates(
          plant.listOnPort(ponPort).map(onu => plant.getView(onu)),
        ),
    ],
    createViewRule('show gpon onu detail-info', formatOnuDetail),
    createViewRule('show pon power attenuation', formatAttenuation),
    createViewRule(
      'show running-config interface',
      formatInterfaceConfiguration,
    ),
    createViewRule('show onu running config', formatManagementConfiguration),
  ];
}

export function createZteCli(
  plant: SimulatedPlant,
  enablePassword: string,
): SimulatedCli {
  let promptSuffix = '>';
  let rules: CommandRule[] = [[/^enable$/, enterPrivilegedMode]];

  function enterPrivilegedMode() {
    promptSuffix = '#';
    rules = [
      ...createShowRules(plant),
      [/^terminal length 0$/, () => ''],
      [/^configure terminal$/, enterConfigMode],
      [
        /^write$/,
        () => {
          plant.saveConfiguration();
          return 'Building configuration...\n..[OK]';
        },
      ],
    ];
  }

  function enterMode(name: string, modeRules: CommandRule[]) {
    promptSuffix = `(${name})#`;
    rules = [...modeRules, [/^end$/, enterPrivilegedMode]];
  }

  function enterConfigMode() {
    enterMode('config', [
      [
        /^interface gpon-olt_([\d/]+)$/,
        ponPort => enterMode('config-if', createPonRules(plant, ponPort)),
      ],
      createOnuRule(plant, 'interface', onu =>
        enterMode('config-if', createOnuRules(onu)),
      ),
      createOnuRule(plant, 'pon-onu-mng', onu =>
        enterMode('gpon-onu-mng', createManagementRules(onu)),
      ),
    ]);
    return '%Info 20272: Enter configuration commands, one per line. End with CTRL/Z.';
  }

  return {
    banner: 'Welcome to ZXAN product C320 (simulated)',
    pagerPrompt: ' --More--',
    pagerEraser: `${'\b'.repeat(9)}${' '.repeat(9)}${'\b'.repeat(9)}`,
    sessionLimitMessage: '%Error: The system is busy.',
    getPrompt: () => HOST_NAME + promptSuffix,
    findQuestion: commandLine =>
      commandLine === 'enable' ? 'Password:' : null,
    executeCommand(commandLine, answer) {
      if (commandLine === 'enable' && answer !== enablePassword) {
        return '%Error 20208: Bad password';
      }
      return dispatchCommand(rules, commandLine) ?? INVALID_INPUT;
    },
  };
}
