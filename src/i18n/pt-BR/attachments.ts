import type {attachments as english} from '../en/attachments';

export const attachments: typeof english = {
  photos: {
    title: 'Fotos',
    count: '{{total}} de {{max}}',
    label: 'Foto {{position}} de {{total}}',
    camera: 'Câmera',
    gallery: 'Galeria',
    previous: 'Foto anterior',
    next: 'Próxima foto',
    zoomIn: 'Ampliar',
    zoomOut: 'Reduzir',
    deniedTitle: 'O acesso à câmera está desativado',
    denied: 'Permita que o Lastspan use a câmera e as fotos e tente de novo.',
    unavailable: 'Não foi possível abrir a câmera ou a galeria',
    failed_one: '{{count}} arquivo não pôde ser salvo como foto',
    failed_other: '{{count}} arquivos não puderam ser salvos como fotos',
  },
  signature: {
    pad: 'Área de assinatura',
    instruction: 'Assine sobre a linha',
    tapToSign: 'Toque para assinar',
    signAgain: 'Assinar de novo',
    clear: 'Limpar',
    save: 'Salvar assinatura',
    signedAt: 'Assinado',
  },
  location: {
    title: 'Local da assinatura',
    locating: 'Buscando sua localização…',
    refresh: 'Atualizar',
  },
  problems: {
    too_many_photos: 'É possível anexar no máximo {{max}} fotos',
    unsupported_image: 'Escolha uma imagem JPEG ou PNG',
    location_required: 'A assinatura do contrato precisa da localização',
    contract_needs_ticket: 'Um contrato só pode ser assinado em um chamado',
  },
  writes: {
    addAttachment: 'Foto ou assinatura',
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
        signature: 'Assinatura do cliente',
        contract_signature: 'Assinatura do contrato',
      },
    },
  },
};
