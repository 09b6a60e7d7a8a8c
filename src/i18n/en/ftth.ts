import {ftthOlts} from './ftthOlts';
import {ftthProblems} from './ftthProblems';

export const ftth = {
  title: 'FTTH',
  service: 'Service',
  collectInfo: 'Collect info',
  collectedInfo: 'Collected info',
  noTicketReading:
    'No reading yet. Collect info reads this line and its neighbours from the OLT.',
  boxTickets: 'Open tickets on this box',
  otherBoxTickets: 'Other open tickets on this box',
  grades: {
    too_strong: 'Too strong',
    good: 'Good',
    marginal: 'Marginal',
    bad: 'Bad',
    no_light: 'No light',
    no_power: 'No power',
    offline: 'Offline',
    no_reading: 'No reading',
  },
  reading: {
    details: 'Details',
    detailsTitle: 'Reading details',
    sources: {
      olt: 'From the OLT',
      meter: 'Power meter',
    },
    onuState: 'ONU status',
    onuStates: {
      online: 'Online',
      offline: 'Offline',
    },
    ponPort: 'PON port',
    distance: 'Fibre distance',
    lastDownCause: 'Last down cause',
    downCauses: {
      power_loss: 'Power lost',
      signal_loss: 'Light lost',
      other: 'Other',
    },
    neighbors: 'Other lines on this box',
    history: 'Readings of this line',
  },
  diagnosis: {
    thisBox: 'this box',
    fallenFrom: 'This line read {{signal}} dBm before.',
    verdicts: {
      no_fault: 'No fault on the fibre.',
      drop: "Likely this customer's drop.",
      customer_power: "Likely the customer's power.",
      box_or_feeder: 'Likely the box or its feeder.',
      insufficient_data: 'Too little data to locate the fault.',
    },
    reasons: {
      signal_good: 'The signal is in the good range.',
      power_loss_reported:
        'The ONU reported losing power. Check its outlet and power supply.',
      neighbors_without_power_one:
        'The other line on {{box}} lost power too, so the street may have a power cut.',
      neighbors_without_power_other:
        '{{affectedCount}} of the {{count}} other lines on {{box}} lost power too, so the street may have a power cut.',
      neighbors_unaffected_one:
        'Another line on {{box}} reads {{strongest}} dBm.',
      neighbors_unaffected_other:
        '{{count}} other lines on {{box}} read {{strongest}} to {{weakest}} dBm.',
      neighbors_affected_one: 'Another line on {{box}} has the same problem.',
      neighbors_affected_other:
        '{{affectedCount}} of {{count}} other lines on {{box}} have the same problem.',
      neighbors_split:
        'Half of the other lines on {{box}} have the same problem. Measure at the box.',
      no_neighbors:
        'No other line on the same box could be compared. Measure at the box.',
      no_signal_value:
        'The ONU is online but reports no signal value. Use a power meter.',
      unknown_down_cause:
        'The OLT does not say why the ONU is offline. Check its lights.',
    },
  },
  meter: {
    add: 'Add meter reading',
    title: 'Power-meter reading',
    signal: 'Signal',
    hint: 'Measured at the ONU, with its minus sign',
  },
  ports: {
    title: 'Ports',
    number: 'Port {{port}}',
    used: 'Port {{port}}, used',
    free: 'Port {{port}}, free',
    hint: 'Outlined ports are free. Tap a used one to see who has it.',
    release: 'Free up port {{port}}',
    heldTitle: '{{customerName}} has port {{port}}',
    heldMessage:
      'Free it only if their drop is no longer connected to it. Their service leaves this box at once.',
  },
  form: {
    title: 'Edit FTTH',
    boxSection: 'Box and port',
    onuSection: 'OLT and ONU',
    boxDistance: '{{distance}} from the customer',
    noOlts: 'An administrator adds OLTs under Administration.',
    serialHint: '12 or 16 characters, as printed on the label',
  },
  newOnus: {
    open: 'Pick from the OLT',
    title: 'Unauthorised ONUs',
    emptyTitle: 'The OLT sees no new ONU',
    emptyMessage: 'Connect the fibre, switch the ONU on and wait a minute.',
  },
  provision: {
    title: 'Provisioning',
    start: 'Provision',
    running: 'The OLT is being configured.',
    retrying: 'The OLT is busy. The server keeps trying for a few minutes.',
    showProgress: 'Show progress',
    canClose: 'This can take over a minute. It carries on if you close this.',
    offline:
      'You are offline. The server carries on, and the result appears when you reconnect.',
    succeeded:
      'ONU {{serial}} is authorised on VLAN {{vlan}}. Collect info to check its signal.',
    removed: 'The OLT no longer has an ONU for this service.',
    failed: 'Provisioning failed.',
    oldOnuRemains: 'The old ONU {{serial}} is still on the OLT.',
    swap: {
      title: 'Remove the old ONU {{serial}}?',
      message:
        'Check this serial on the label of the ONU that you took out. It stops working, and {{newSerial}} takes its place.',
      confirm: 'Replace ONU',
    },
    removal: {
      title: 'Remove ONU {{serial}} from the OLT?',
      message: 'The customer has no internet until another ONU is provisioned.',
      confirm: 'Remove ONU',
    },
    manual: {
      waiting:
        'This OLT is configured by hand. Record the result once someone has done it.',
      confirm: 'Mark as done',
      fail: 'Mark as failed',
      reason: 'What went wrong',
    },
    steps: {
      connect: 'Connect to the OLT',
      find_onu: 'Find the ONU',
      remove_old_onu: 'Remove the old ONU',
      authorize_onu: 'Authorise the ONU',
      configure_vlan: 'Set up the VLAN',
      save_configuration: 'Save the configuration',
      clear_old_olt: 'Remove from the previous OLT',
    },
    stepStatuses: {
      waiting: 'waiting',
      running: 'running',
      done: 'done',
      failed: 'failed',
    },
  },
  olts: ftthOlts,
  problems: ftthProblems,
  writes: {
    updateFtth: 'FTTH edit',
    recordMeterReading: 'Power-meter reading',
    requestProvisioning: 'Provisioning request',
    recordManualProvisioning: 'Manual provisioning result',
    collectFtthInfo: 'Collect info',
    runProvisioning: 'Provisioning progress',
    pinOltHostKey: 'Host key saved',
    createOlt: 'New OLT',
    updateOlt: 'OLT edit',
    resetOltHostKey: 'Host key reset',
  },
  fields: {
    ftth: {
      olt: 'OLT',
      ctoId: 'Splitter box',
      port: 'Port',
      onuSerial: 'ONU serial',
      signalDbm: 'Signal (dBm)',
      vlan: 'VLAN',
      provisionState: 'Provisioning',
    },
    readings: {
      signalDbm: 'Signal (dBm)',
    },
    olts: {
      name: 'Name',
      vendor: 'Model',
      host: 'Address',
      port: 'SSH port',
      username: 'Username',
      password: 'Password',
      legacyAlgorithms: 'Legacy SSH algorithms',
      hostKeyFingerprint: 'Host key',
      lineProfile: 'Line profile',
      serviceProfile: 'Service profile',
      gemIndex: 'GEM index',
      userVlan: 'User VLAN',
      writeEnabled: 'Allow writing',
    },
  },
  values: {
    ftth: {
      provisionState: {
        none: 'Not requested',
        requested: 'Requested',
        ok: 'Provisioned',
        failed: 'Failed',
      },
    },
    olts: {
      vendor: {
        huawei: 'Huawei MA5600T / MA5800',
        zte: 'ZTE C300 / C320',
        manual: 'Other (configured by hand)',
      },
    },
  },
};
