export const customers = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
