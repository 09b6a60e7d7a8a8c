export const customers = {
  title: 'Customers',
  countOnDevice: '{{total}} on this device',
  searchPlaceholder: 'Name, document or phone',
  noMatches: 'No customers match',
  noMatchesHint:
    'Try another status, or search by address, PPPoE user or ONU serial.',
  noCustomersHint: 'Customers appear here once they are added or imported.',
  customer: 'Customer',
  newCustomer: 'New customer',
  editCustomer: 'Edit customer',
  contactDetails: 'Contact details',
  addressSection: 'Address and location',
  call: 'Call',
  routeToAddress: 'Route to address',
  cannotCall: 'This device cannot call that number',
  statusSaved: 'Status saved',
  duplicate: {
    title: 'Document already registered',
    message: '{{name}} already has this document number.',
    open: 'Open that customer',
    saveAnyway: 'Save anyway',
  },
  location: {
    setForCustomer: 'Set customer location',
    setForService: 'Set install location',
    setFromDevice: 'Set location from device',
    coordinates: 'Coordinates',
    coordinatesHint:
      'Paste a map link, or type coordinates such as -23.55052, -46.63331',
    lowAccuracy: 'Accuracy is worse than {{limit}}. Go outdoors and try again.',
    pinMoves: 'This moves the saved pin by {{distance}}.',
    tryAgain: 'Try again',
    save: 'Save location',
    replace: 'Replace location',
    saved: 'Location saved',
    deniedTitle: 'Location access is off',
    deniedOnPhone:
      'Lastspan needs your position for this. Allow location access in the settings.',
    deniedInBrowser:
      'Lastspan needs your position for this. Open the site settings beside the address bar and allow Location.',
    unavailableTitle: 'No position found',
    unavailable:
      'Check that location is switched on, and go outdoors if you can.',
    cannotRoute: 'No maps app could be opened',
  },
  writes: {
    createCustomer: 'New customer',
    updateCustomer: 'Customer details',
  },
  fields: {
    customers: {
      name: 'Name',
      document: 'Document',
      phone: 'Phone',
      email: 'E-mail',
      address: 'Address',
      lat: 'Latitude',
      lng: 'Longitude',
      status: 'Status',
    },
  },
  values: {
    customers: {
      status: {
        active: 'Active',
        suspended: 'Suspended',
        cancelled: 'Cancelled',
      },
    },
  },
};
