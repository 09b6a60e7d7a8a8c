/** Why a conversation with an OLT failed. Each code has a message in every language. */
export const OLT_FAILURE_CODES = [
  'olt_unreachable',
  'olt_timeout',
  'olt_busy',
  'olt_login_refused',
  'olt_host_key_changed',
  'olt_algorithm_mismatch',
  'olt_reply_unrecognized',
  'olt_command_refused',
  'olt_profile_missing',
  'olt_read_only',
  'pon_port_full',
  'onu_not_detected',
  'onu_not_authorized',
  'onu_owned_by_other_service',
  'onu_configured_externally',
] as const;

export type OltFailureCode = (typeof OLT_FAILURE_CODES)[number];

/** The steps of provisioning, in order. */
export const PROVISION_STEPS = [
  'connect',
  'find_onu',
  'remove_old_onu',
  'authorize_onu',
  'configure_vlan',
  'save_configuration',
] as const;

export type ProvisionStep = (typeof PROVISION_STEPS)[number];
