export const feasibility = {
  problems: {},
  writes: {},
  fields: {},
  values: {},
};
