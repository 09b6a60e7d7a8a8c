import type {loans as english} from '../en/loans';

export const loans: typeof english = {
  title: 'Equipamentos em comodato',
  noLoans: 'Nada em comodato',
  lend: 'Emprestar',
  lendEquipment: 'Emprestar equipamento',
  fromYourStock: 'Do seu estoque',
  nothingToLend: 'Nada para emprestar no seu estoque',
  lent: 'Equipamento emprestado',
  loanedSince: 'Desde {{date}}',
  return: 'Devolver',
  returnNamed: 'Devolver {{name}}',
  returnEquipment: 'Devolver equipamento',
  returnHint: 'Ele entra no seu estoque.',
  returned: 'Equipamento devolvido',
  returnedFaulty: 'Devolvido com defeito',
  faultyHint: 'Um equipamento com defeito não pode ser emprestado de novo.',
  swap: {
    title: 'Trocar equipamento',
    submit: 'Trocar',
    oldUnit: 'Equipamento antigo',
    newUnit: 'Equipamento novo',
    currentSerial: 'Serial atual da ONU',
    unitToReturn: 'Equipamento a recolher',
    noOpenLoan:
      'Este cliente não tem nada em comodato, então nada volta para o seu estoque.',
    keepLoans: 'Nenhum: o equipamento antigo não está em comodato',
    provisionHint:
      'O serviço passa a usar o serial do equipamento novo e precisa ser provisionado de novo.',
    saved: 'Equipamento trocado',
  },
  problems: {
    loan_quantity_not_one: 'Empreste um item por vez',
    loan_already_returned: 'Este item já foi devolvido',
    loan_of_other_customer: 'Este item está em comodato com outro cliente',
    serial_not_onu: 'Este não é um serial de ONU. Escolha uma ONU.',
  },
  writes: {
    createLoan: 'Comodato de equipamento',
    returnLoan: 'Devolução de equipamento',
    swapEquipment: 'Troca de equipamento',
  },
  fields: {
    loans: {
      productName: 'Produto',
      serial: 'Serial',
      state: 'Situação',
    },
  },
  values: {
    loans: {
      state: {
        loaned: 'Em comodato',
        returned: 'Devolvido',
      },
    },
  },
};
