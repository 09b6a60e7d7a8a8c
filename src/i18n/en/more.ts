export const more = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
