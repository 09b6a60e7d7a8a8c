import type {history as english} from '../en/history';

export const history: typeof english = {
  title: 'Historial',
  addNote: 'Añadir nota',
  empty: 'Aún no hay registros',
  receivedAt: 'sincronizado {{time}}',
  kinds: {
    created: 'Apertura',
    missing_location: 'Firmado sin ubicación',
    transition: 'Cambio de estado',
    assignment: 'Asignado a {{name}}',
    edit: 'Datos editados',
    note: 'Nota',
    material: 'Material usado',
    conversion: 'Convertida en cliente',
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
