export const invoiceProblems = {
  amount_not_positive: 'The amount must be greater than zero.',
  amount_too_large: 'The amount exceeds the supported maximum.',
  amount_invalid: 'The text is not an amount.',
  amount_ambiguous:
    'The separator can be read as a decimal mark or as a group separator.',
  amount_too_precise: 'The amount has more than max decimal places.',
  amount_not_whole: 'The currency has no decimal places.',
  currency_changed: "The currency differs from the company's.",
  due_date_too_old: 'The due date is more than days days in the past.',
  payment_date_in_future: 'The payment date is after the current date.',
  invoice_paid: 'The invoice is paid.',
  invoice_not_paid: 'The invoice has no payment to undo.',
  invoice_voided: 'The invoice is void.',
};
