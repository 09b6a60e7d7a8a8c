export const tickets = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
