export const services = {
  title: 'Services',
  service: 'Service',
  noServices: 'No services yet',
  newService: 'New service',
  addService: 'Add service',
  editService: 'Edit service',
  pppoe: 'PPPoE',
  duplicateUser: {
    title: 'Username already in use',
    message: 'A service of {{name}} already has this PPPoE username.',
  },
  copyUsername: 'Copy username',
  copyPassword: 'Copy password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  usernameCopied: 'Username copied',
  passwordCopied: 'Password copied. It clears in {{seconds}} s.',
  copyFailed: 'Could not copy to the clipboard',
  installLocation: 'Install location',
  routeToService: 'Route to service',
  noInstallLocation:
    "No pin of its own yet, so the route goes to the customer's address.",
  writes: {
    createService: 'New service',
    updateService: 'Service details',
  },
  fields: {
    services: {
      plan: 'Plan',
      status: 'Status',
      pppoeUser: 'Username',
      pppoePass: 'Password',
      lat: 'Latitude',
      lng: 'Longitude',
    },
  },
  values: {
    services: {
      status: {
        pending: 'Pending',
        active: 'Active',
        suspended: 'Suspended',
        cancelled: 'Cancelled',
      },
    },
  },
};
