export const sync = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
