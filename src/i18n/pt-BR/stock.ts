import type {stock as english} from '../en/stock';

export const stock: typeof english = {
  title: 'Estoque',
  searchPlaceholder: 'Produto ou SKU',
  stockGroup: 'Grupo de estoque',
  noProducts: 'Nenhum produto ainda',
  noProductsHint:
    'Os produtos aparecem aqui quando um administrador os adiciona ou um colega os transfere.',
  noMatches: 'Nenhum produto encontrado',
  product: 'Produto',
  onHand: 'Em estoque',
  onHandCount: '{{quantity}} em estoque',
  inGroup: 'em {{name}}',
  outOfStock: 'Esgotado',
  trackedBySerial: 'Controle por serial',
  faulty: 'Com defeito',
  faultyCount: '{{quantity}} com defeito',
  serialsOnHand: 'Seriais em estoque',
  noSerialsOnHand: 'Nenhum serial para escolher',
  showAll: 'Ver todos',
  movements: 'Movimentações',
  noMovements: 'Nenhuma movimentação recente',
  noMovementsHint: 'Este dispositivo guarda os últimos {{days}} dias.',
  newMovement: 'Nova movimentação',
  moveTitles: {
    in: 'Entrada',
    out: 'Saída',
    sent: 'Enviado para {{name}}',
    received: 'Recebido de {{name}}',
    lent: 'Emprestado para {{name}}',
    returned: 'Devolvido por {{name}}',
    used: 'Usado para {{name}}',
  },
  unnamedCustomer: 'um cliente',
  form: {
    movement: 'Movimentação',
    destination: 'Grupo de destino',
    serials: 'Seriais',
    serialsHint: 'Um por linha',
    addSerial: 'Adicionar um serial…',
    removeSerial: 'Remover {{serial}}',
    faultyItems: 'Estes itens estão com defeito',
    afterMovement: 'Após esta movimentação',
    saved: 'Movimentação salva',
  },
  materials: {
    title: 'Materiais',
    none: 'Nenhum material usado ainda',
    add: 'Adicionar material',
  },
  trace: {
    title: 'Rastrear um serial',
    hint: 'Digite o serial completo da etiqueta para ver onde o equipamento está e por onde passou.',
    currentLocation: 'Onde está agora',
    inStock: 'Em estoque',
    notLocated:
      'Não está em comodato nem em um grupo de estoque que você possa ver.',
    earlierLoans: 'Comodatos anteriores',
  },
  problems: {
    exceeds_stock: 'Excede o estoque',
    serial_required: 'Este produto precisa de um serial',
    serial_count_mismatch: 'Informe um serial para cada unidade',
    serial_not_tracked: 'Este produto não tem seriais',
    serial_repeated: '{{serial}} aparece duas vezes',
    serial_not_on_hand: '{{serial}} não está neste estoque',
    serial_in_stock: '{{serial}} já está em estoque, aqui ou em outro grupo',
    serial_on_loan:
      '{{serial}} está em comodato. Devolva-o pela página do cliente.',
    unit_faulty: 'Um equipamento com defeito não pode ir para um cliente',
    same_stock_group: 'Escolha outro grupo de estoque',
    not_for_move_type: 'Não se aplica a este tipo de movimentação',
    stock_group_name_taken: 'Outro grupo de estoque tem este nome',
    sku_taken: 'Este grupo de estoque já tem esse SKU',
    sku_tracking_mismatch:
      'Outro grupo tem este SKU com o controle por serial oposto',
    product_has_moves:
      'O controle por serial não pode mudar depois que o produto tem movimentações',
  },
  writes: {
    createStockMove: 'Movimentação de estoque',
    createStockGroup: 'Novo grupo de estoque',
    updateStockGroup: 'Nome do grupo de estoque',
    createProduct: 'Novo produto',
    updateProduct: 'Dados do produto',
  },
  fields: {
    'stock-groups': {
      name: 'Nome',
    },
    products: {
      name: 'Nome',
      sku: 'SKU',
      serialized: 'Controle por serial',
    },
    'stock-moves': {
      type: 'Tipo',
      qty: 'Quantidade',
      serial: 'Serial',
      note: 'Observação',
    },
  },
  values: {
    'stock-moves': {
      type: {
        in: 'Entrada',
        out: 'Saída',
        transfer: 'Transferência',
        loan: 'Comodato',
      },
    },
  },
};
