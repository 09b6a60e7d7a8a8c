export const stockProblems = {
  exceeds_stock: 'Exceeds stock: qty is greater than available.',
  serial_required: 'A serialized product needs a serial for each unit.',
  serial_count_mismatch: 'qty differs from the number of serials.',
  serial_not_tracked: 'The product is not serialized.',
  serial_repeated: 'The request lists the same serial twice.',
  serial_not_on_hand: 'The serial is not on hand under productId.',
  serial_in_stock: 'The serial is already in a stock group.',
  serial_on_loan: 'The serial is on loan; return the loan instead.',
  unit_faulty: 'A faulty item cannot be lent or used on a ticket.',
  same_stock_group: 'toGroupId is the stock group that holds the product.',
  not_for_move_type: 'The field does not apply to this type of move.',
  stock_group_name_taken: 'Another stock group has this name.',
  sku_taken: 'The stock group already has a product with this sku.',
  sku_tracking_mismatch:
    'serialized differs from that of the same sku in another stock group.',
  product_has_moves: 'serialized cannot change once the sku has moves.',
};
