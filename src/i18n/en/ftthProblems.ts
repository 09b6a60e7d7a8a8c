export const ftthProblems = {
  olt_unreachable:
    'The server cannot reach the OLT. Try again, and tell the office if it continues.',
  olt_timeout:
    'The OLT did not answer in time. Try again, and tell the office if it continues.',
  olt_busy: 'The OLT is busy with another task. Try again in a minute.',
  olt_login_refused:
    'The OLT refused the login. An administrator must check its username and password.',
  olt_host_key_changed:
    "The OLT's host key has changed, so nothing was sent to it. An administrator must check why and reset the key.",
  olt_algorithm_mismatch:
    'The OLT and the server could not agree on encryption. An administrator can turn on legacy SSH algorithms for this OLT.',
  olt_reply_unrecognized:
    'The OLT gave a reply that Lastspan does not understand ({{detail}}). Ask the office to check this ONU on the OLT.',
  olt_command_refused:
    'The OLT refused a command: “{{detail}}”. Pass this message to the office.',
  olt_profile_missing:
    "The OLT has no profile “{{detail}}”. An administrator must correct this OLT's settings.",
  olt_read_only:
    'This OLT is read only. Ask an administrator to allow writing.',
  olt_manual:
    'This OLT is configured by hand and cannot be read. Add a meter reading instead.',
  pon_port_full:
    'PON port {{detail}} has no room for another ONU. Ask the office to remove unused ones.',
  onu_not_detected:
    "The OLT does not see ONU {{detail}}. Check the serial, the fibre and the ONU's power, then try again.",
  onu_not_authorized:
    'ONU {{detail}} is not authorised on this OLT. Check the serial and the OLT, or provision it.',
  onu_owned_by_other_service:
    'The ONU is still provisioned for another service ({{detail}}). Remove it from that service first, or use another ONU.',
  onu_configured_externally:
    'This ONU was set up directly on the OLT ({{detail}}), so it was left alone. Check the serial. To provision it from here, ask the office to remove it from the OLT.',
  provision_interrupted:
    'The server could not finish. Provision again; nothing is added twice.',
  swap_confirmation_required:
    'The old ONU {{detail}} must be removed first. Provision again and confirm its serial.',
  invalid_onu_serial:
    'Enter 12 characters, like HWTC1A2B3C4D, or the 16 on the label',
  onu_serial_taken: 'This ONU is on the service of {{customerName}}',
  port_taken: '{{customerName}} already has port {{port}} of {{box}}',
  signal_not_negative: 'Enter the reading with its minus sign',
  port_needs_box: 'Choose a splitter box first',
  not_a_splitter_box: 'This splitter box is no longer on the map',
  olt_required: "Choose the OLT in this service's FTTH data first.",
  onu_serial_required:
    "Enter the ONU serial in this service's FTTH data first.",
  vlan_required: "Enter the VLAN in this service's FTTH data first.",
  provision_service_cancelled: 'A cancelled service cannot be provisioned.',
  provision_not_manual: 'This request is no longer waiting for a result',
  ticket_of_other_service: 'This ticket is about another service',
  olt_name_taken: 'Another OLT has this name',
  olt_address_taken: 'Another OLT has this address and port',
  invalid_host: 'Enter an IP address or host name, without a port',
  invalid_profile: 'Use only letters, digits, dots, hyphens and underscores',
};
