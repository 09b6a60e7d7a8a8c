export const stock = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
