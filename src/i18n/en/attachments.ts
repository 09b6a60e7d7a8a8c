export const attachments = {
  photos: {
    title: 'Photos',
    count: '{{total}} of {{max}}',
    label: 'Photo {{position}} of {{total}}',
    camera: 'Camera',
    gallery: 'Gallery',
    previous: 'Previous photo',
    next: 'Next photo',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    deniedTitle: 'Camera access is off',
    denied: 'Allow Lastspan to use the camera and photos, then try again.',
    unavailable: 'Could not open the camera or gallery',
    failed_one: '{{count}} file could not be saved as a photo',
    failed_other: '{{count}} files could not be saved as photos',
  },
  signature: {
    pad: 'Signature pad',
    instruction: 'Sign on the line',
    tapToSign: 'Tap to sign',
    signAgain: 'Sign again',
    clear: 'Clear',
    save: 'Save signature',
    signedAt: 'Signed',
  },
  location: {
    title: 'Signing location',
    locating: 'Finding your location…',
    refresh: 'Locate again',
  },
  problems: {
    too_many_photos: 'At most {{max}} photos can be attached',
    unsupported_image: 'Choose a JPEG or PNG image',
    location_required: 'A contract signature needs its location',
    contract_needs_ticket: 'A contract can only be signed on a ticket',
  },
  writes: {
    addAttachment: 'Photo or signature',
  },
  fields: {
    attachments: {
      kind: 'Kind',
    },
  },
  values: {
    attachments: {
      kind: {
        photo: 'Photo',
        signature: 'Customer signature',
        contract_signature: 'Contract signature',
      },
    },
  },
};
