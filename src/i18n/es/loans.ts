import type {loans as english} from '../en/loans';

export const loans: typeof english = {
  title: 'Equipos en préstamo',
  noLoans: 'Nada en préstamo',
  lend: 'Prestar',
  lendEquipment: 'Prestar equipo',
  fromYourStock: 'De tu inventario',
  nothingToLend: 'No hay nada para prestar en tu inventario',
  lent: 'Equipo prestado',
  loanedSince: 'Desde el {{date}}',
  return: 'Devolver',
  returnNamed: 'Devolver {{name}}',
  returnEquipment: 'Devolver equipo',
  returnHint: 'Entra en tu inventario.',
  returned: 'Equipo devuelto',
  returnedFaulty: 'Devuelto averiado',
  faultyHint: 'Un equipo averiado no se puede volver a prestar.',
  swap: {
    title: 'Cambiar equipo',
    submit: 'Cambiar',
    oldUnit: 'Equipo anterior',
    newUnit: 'Equipo nuevo',
    currentSerial: 'Serie actual de la ONU',
    unitToReturn: 'Equipo a recoger',
    noOpenLoan:
      'Este cliente no tiene nada en préstamo, así que nada vuelve a tu inventario.',
    keepLoans: 'Ninguno: el equipo anterior no es un préstamo',
    provisionHint:
      'El servicio toma la serie del equipo nuevo y debe aprovisionarse de nuevo.',
    saved: 'Equipo cambiado',
  },
  problems: {
    loan_quantity_not_one: 'Presta un artículo a la vez',
    loan_already_returned: 'Este artículo ya fue devuelto',
    loan_of_other_customer: 'Este artículo está prestado a otro cliente',
    serial_not_onu: 'No es una serie de ONU. Elige una ONU.',
  },
  writes: {
    createLoan: 'Préstamo de equipo',
    returnLoan: 'Devolución de equipo',
    swapEquipment: 'Cambio de equipo',
  },
  fields: {
    loans: {
      productName: 'Producto',
      serial: 'Serie',
      state: 'Estado',
    },
  },
  values: {
    loans: {
      state: {
        loaned: 'Prestado',
        returned: 'Devuelto',
      },
    },
  },
};
