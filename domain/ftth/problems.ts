/** Failures of a session with an OLT. `detail` holds a serial, a profile or one reply line. */
const oltProblems = {
  olt_unreachable: 'The OLT refused or dropped the SSH connection.',
  olt_timeout: 'The OLT did not answer before the deadline.',
  olt_busy:
    'The OLT is saving, at its session limit or locked by another request.',
  olt_login_refused: 'The OLT refused the username or password.',
  olt_host_key_changed: 'The host key differs from the pinned key.',
  olt_algorithm_mismatch: 'The SSH handshake with the OLT failed.',
  olt_reply_unrecognized: 'A reply of the OLT has an unknown format.',
  olt_command_refused: 'The OLT refused a command.',
  olt_profile_missing: 'A configured profile does not exist on the OLT.',
  olt_read_only: 'writeEnabled is false for this OLT.',
  olt_manual: 'The OLT is manual and cannot be contacted.',
  pon_port_full: 'The PON port has no free ONU id.',
  onu_not_detected: 'The OLT does not list the serial as an unauthorized ONU.',
  onu_not_authorized: 'The serial is not authorized on the OLT.',
  onu_owned_by_other_service: 'The ONU is provisioned for another service.',
  onu_configured_externally: 'The ONU was configured outside Lastspan.',
  provision_interrupted: 'The provisioning job ended without a result.',
  swap_confirmation_required:
    'replacedSerial must equal the serial of the ONU that will be removed.',
};

export type OltFailureCode = keyof typeof oltProblems;

export const OLT_FAILURE_CODES = Object.keys(oltProblems) as OltFailureCode[];

export const ftthProblems = {
  ...oltProblems,
  invalid_onu_serial: 'The value is not a 12-character or 16-digit ONU serial.',
  onu_serial_taken: 'Another service has this onuSerial.',
  port_taken: 'Another service holds this port of the splitter box.',
  signal_not_negative: 'signalDbm must be less than 0.',
  port_needs_box: 'port requires a ctoId.',
  not_a_splitter_box: 'ctoId does not identify a splitter box in use.',
  olt_required: 'The FTTH data has no olt.',
  onu_serial_required: 'The FTTH data has no onuSerial.',
  vlan_required: 'The FTTH data has no vlan.',
  provision_service_cancelled: 'A cancelled service cannot be provisioned.',
  provision_not_manual: 'No provisioning request is waiting on a manual OLT.',
  ticket_of_other_service: 'ticketId belongs to another service or customer.',
  olt_name_taken: 'Another OLT has this name.',
  olt_address_taken: 'Another OLT has this host and port.',
  invalid_host: 'The value is not a host name or an IP address.',
  invalid_profile:
    'A profile may contain only letters, digits, dots, hyphens and underscores.',
};
