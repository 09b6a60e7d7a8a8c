export const services = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
