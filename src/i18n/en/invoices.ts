export const invoices = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
