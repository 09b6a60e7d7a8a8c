export const history = {
  title: 'History',
  addNote: 'Add note',
  empty: 'Nothing recorded yet',
  receivedAt: 'synced {{time}}',
  kinds: {
    created: 'Opened',
    missing_location: 'Signed without a location',
    transition: 'State changed',
    assignment: 'Assigned to {{name}}',
    edit: 'Details edited',
    note: 'Note',
    material: 'Material used',
    conversion: 'Converted to a customer',
  },
  writes: {
    addNote: 'Note',
  },
  fields: {
    history: {
      note: 'Note',
    },
  },
};
