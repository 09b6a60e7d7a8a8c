export const auth = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
