import type {history as english} from '../en/history';

export const history: typeof english = {
  title: 'Histórico',
  addNote: 'Adicionar nota',
  empty: 'Nada registrado ainda',
  receivedAt: 'sincronizado {{time}}',
  kinds: {
    created: 'Abertura',
    missing_location: 'Assinado sem localização',
    transition: 'Mudança de situação',
    assignment: 'Atribuído a {{name}}',
    edit: 'Dados editados',
    note: 'Nota',
    material: 'Material usado',
    conversion: 'Convertido em cliente',
  },
  writes: {
    addNote: 'Nota',
  },
  fields: {
    history: {
      note: 'Nota',
    },
  },
};
