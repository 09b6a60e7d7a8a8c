export const loans = {
  title: 'Loaned equipment',
  noLoans: 'Nothing on loan',
  lend: 'Lend',
  lendEquipment: 'Lend equipment',
  fromYourStock: 'From your stock',
  nothingToLend: 'Nothing to lend in your stock',
  lent: 'Equipment lent',
  loanedSince: 'Since {{date}}',
  return: 'Return',
  returnNamed: 'Return {{name}}',
  returnEquipment: 'Return equipment',
  returnHint: 'It goes into your stock.',
  returned: 'Equipment returned',
  returnedFaulty: 'Returned faulty',
  faultyHint: 'A faulty unit cannot be lent again.',
  swap: {
    title: 'Swap equipment',
    submit: 'Swap',
    oldUnit: 'Old unit',
    newUnit: 'New unit',
    currentSerial: 'Current ONU serial',
    unitToReturn: 'Unit to take back',
    noOpenLoan:
      'Nothing is on loan to this customer, so nothing goes back into your stock.',
    keepLoans: 'None: the old unit is not on loan',
    provisionHint:
      "The service takes the new unit's serial and must be provisioned again.",
    saved: 'Equipment swapped',
  },
  problems: {
    loan_quantity_not_one: 'Lend one item at a time',
    loan_already_returned: 'This item has already been returned',
    loan_of_other_customer: 'This item is on loan to another customer',
    serial_not_onu: 'This is not an ONU serial. Choose an ONU.',
  },
  writes: {
    createLoan: 'Equipment loan',
    returnLoan: 'Equipment return',
    swapEquipment: 'Equipment swap',
  },
  fields: {
    loans: {
      productName: 'Product',
      serial: 'Serial',
      state: 'State',
    },
  },
  values: {
    loans: {
      state: {
        loaned: 'Loaned',
        returned: 'Returned',
      },
    },
  },
};
