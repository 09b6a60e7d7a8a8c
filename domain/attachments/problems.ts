export const attachmentProblems = {
  too_many_photos: 'The record already has max photos.',
  unsupported_image: 'The file is not a JPEG or PNG image.',
  location_required: 'A contract signature needs lat and lng.',
  contract_needs_ticket:
    'A contract signature can only be attached to a ticket.',
};
