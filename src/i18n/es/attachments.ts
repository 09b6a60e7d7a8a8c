import type {attachments as english} from '../en/attachments';

export const attachments: typeof english = {
  photos: {
    title: 'Fotos',
    count: '{{total}} de {{max}}',
    label: 'Foto {{position}} de {{total}}',
    camera: 'Cámara',
    gallery: 'Galería',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    deniedTitle: 'El acceso a la cámara está desactivado',
    denied:
      'Permite que Lastspan use la cámara y las fotos e inténtalo de nuevo.',
    unavailable: 'No se pudo abrir la cámara o la galería',
    failed_one: '{{count}} archivo no se pudo guardar como foto',
    failed_other: '{{count}} archivos no se pudieron guardar como fotos',
  },
  signature: {
    pad: 'Área de firma',
    instruction: 'Firme sobre la línea',
    tapToSign: 'Toca para firmar',
    signAgain: 'Firmar de nuevo',
    clear: 'Borrar',
    save: 'Guardar firma',
    signedAt: 'Firmado',
  },
  location: {
    title: 'Lugar de la firma',
    locating: 'Buscando tu ubicación…',
    refresh: 'Ubicar de nuevo',
  },
  problems: {
    too_many_photos: 'Se pueden adjuntar {{max}} fotos como máximo',
    unsupported_image: 'Elige una imagen JPEG o PNG',
    location_required: 'La firma del contrato necesita su ubicación',
    contract_needs_ticket: 'Un contrato solo se firma en un ticket',
  },
  writes: {
    addAttachment: 'Foto o firma',
  },
  fields: {
    attachments: {
      kind: 'Tipo',
    },
  },
  values: {
    attachments: {
      kind: {
        photo: 'Foto',
        signature: 'Firma del cliente',
        contract_signature: 'Firma del contrato',
      },
    },
  },
};
