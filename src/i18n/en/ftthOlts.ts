export const ftthOlts = {
  title: 'OLTs',
  add: 'Add OLT',
  edit: 'Edit OLT',
  emptyTitle: 'No OLTs yet',
  emptyMessage:
    'Add one so that technicians can read signals and provision ONUs.',
  manual: 'Manual',
  readOnly: 'Read only',
  writingOn: 'Writing on',
  equipmentSection: 'Equipment',
  connectionSection: 'SSH connection',
  manualHint:
    'Lastspan does not contact this OLT. A provisioning request waits until an operator marks it as done or failed.',
  readOnlyHint:
    'Technicians can read this OLT but not provision on it. Once the connection test passes, edit it and allow writing.',
  hostHint: 'An IP address or host name that the server can reach',
  passwordHint:
    'Leave it empty to keep the saved one. Type it again if the address changes.',
  legacyHint: 'Weaker encryption, for old firmware that offers nothing else',
  gemIndexHint: 'The GEM port that carries internet traffic',
  userVlanHint:
    "The VLAN on the ONU side. Leave it empty to use each service's VLAN.",
  sameAsServiceVlan: 'Same as the service',
  writeHint:
    "Lets Provision add and remove ONUs and save the OLT's configuration",
  profiles: {
    huawei: {
      line: 'Line profile',
      service: 'Service profile',
      hint: 'Its ID or name on the OLT',
    },
    zte: {
      line: 'T-CONT profile',
      service: 'ONU type',
      hint: 'Its name on the OLT',
    },
  },
  test: {
    start: 'Test connection',
    succeeded: 'Connected.',
    onuCount: 'Unauthorised ONUs: {{onuCount}}.',
    profilesFound: 'Both profiles exist.',
  },
  hostKey: {
    pinned: 'Lastspan logs in only when the OLT presents this key.',
    notPinned:
      'No key is saved. The next login saves the key that the OLT presents.',
    reset: 'Reset host key',
    resetTitle: 'Reset the host key?',
    resetMessage:
      'Do this only if the OLT or its key was replaced. The next device that answers at this address receives the password.',
  },
};
