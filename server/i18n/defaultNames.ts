import {createTranslator} from './createTranslator';

/** The names of the groups that a new company starts with. */
export const getDefaultNames = createTranslator({
  en: {
    Technician: 'Technician',
    Office: 'Office',
    Supervisor: 'Supervisor',
    Owner: 'Owner',
    Warehouse: 'Warehouse',
  },
  es: {
    Technician: 'Técnico',
    Office: 'Oficina',
    Supervisor: 'Supervisor',
    Owner: 'Propietario',
    Warehouse: 'Almacén',
  },
  'pt-BR': {
    Technician: 'Técnico',
    Office: 'Escritório',
    Supervisor: 'Supervisor',
    Owner: 'Proprietário',
    Warehouse: 'Almoxarifado',
  },
});
