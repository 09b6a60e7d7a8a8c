export const feasibility = {
  title: 'Feasibility',
  request: 'Feasibility request',
  newRequest: 'New request',
  editRequest: 'Edit request',
  empty: 'No requests here',
  cancel: 'Cancel request',
  form: {
    contact: 'Contact',
    position: 'Position',
    useDevice: 'Use my location',
    pickOnMap: 'Pick on map',
    survey: 'Survey',
  },
  boxes: {
    title: 'Nearest splitter boxes',
    empty: 'The map has no splitter boxes yet.',
    distance: '{{distance}} away',
    freePorts: '{{free}} of {{total}} free',
    full: 'Full',
    asOf: 'Straight-line distances. Ports as last synced, {{time}}.',
  },
  conversion: {
    convert: 'Convert',
    title: 'Convert to customer',
    explanation:
      'This creates the customer, a pending service and an installation ticket.',
    customer: 'Customer and service',
    installation: 'Installation',
    converted: 'Converted',
    openCustomer: 'Open customer',
    openTicket: 'Open installation ticket',
  },
  problems: {
    not_convertible: 'Only a feasible request can be converted',
    already_converted: 'This request has already been converted',
    invalid_coordinates:
      'Enter one latitude and one longitude, such as -23.55052, -46.63331',
    coordinates_out_of_range:
      'Latitude comes first and is at most 90; longitude is at most 180',
    link_without_coordinates:
      'This link holds no coordinates. Open it and copy them from the map.',
  },
  writes: {
    createFeasibility: 'New feasibility request',
    updateFeasibility: 'Request details',
    assignFeasibility: 'Request assignment',
    changeFeasibilityState: 'Request state',
    convertFeasibility: 'Conversion to customer',
  },
  fields: {
    feasibilities: {
      name: 'Name',
      phone: 'Phone',
      address: 'Address',
      lat: 'Latitude',
      lng: 'Longitude',
      state: 'State',
      assigneeId: 'Technician',
      customerId: 'Customer',
    },
  },
  values: {
    feasibilities: {
      state: {
        open: 'Open',
        in_progress: 'In progress',
        feasible: 'Feasible',
        not_feasible: 'Not feasible',
        cancelled: 'Cancelled',
      },
    },
  },
};
