export const admin = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
