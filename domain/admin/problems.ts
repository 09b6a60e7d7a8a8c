export const adminProblems = {
  last_administrator: 'No active operator would be left with admin.manage.',
  operator_email_taken: 'Another operator has this e-mail address.',
  group_name_taken: 'Another permission group has this name.',
  successor_required:
    'The operator has unfinished work orders, so successorId is required.',
  successor_not_eligible:
    'successorId must be another active operator who may be assigned the work orders.',
  stock_destination_required:
    'The operator has stock on hand, so toStockGroupId or successorId is required.',
  currency_in_use: 'The currency cannot change once an invoice exists.',
  logo_too_large: 'The logo exceeds 1 MB or 16 megapixels.',
};
