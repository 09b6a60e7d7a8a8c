export const feasibilityProblems = {
  not_convertible: 'Only a request in the feasible state can be converted.',
  already_converted: 'The request has already been converted to a customer.',
  invalid_coordinates: 'The text is not one latitude and one longitude.',
  coordinates_out_of_range:
    'The latitude exceeds 90 or the longitude exceeds 180.',
  link_without_coordinates: 'The URL contains no coordinates.',
};
