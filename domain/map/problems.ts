export const mapProblems = {
  box_field_only: 'Only a splitter box has ports or an oltId.',
  ports_below_used: 'ports is less than the highest port in use.',
  box_in_use: 'A splitter box that has services cannot be removed.',
  feature_removed: 'The map feature has been removed.',
};
