export const home = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
