export const notifications = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
