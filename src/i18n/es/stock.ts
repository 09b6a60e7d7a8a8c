import type {stock as english} from '../en/stock';

export const stock: typeof english = {
  title: 'Inventario',
  searchPlaceholder: 'Producto o SKU',
  stockGroup: 'Grupo de inventario',
  noProducts: 'Aún no hay productos',
  noProductsHint:
    'Los productos aparecen aquí cuando un administrador los añade o un compañero los traspasa.',
  noMatches: 'Ningún producto coincide',
  product: 'Producto',
  onHand: 'En inventario',
  onHandCount: '{{quantity}} en inventario',
  inGroup: 'en {{name}}',
  outOfStock: 'Agotado',
  trackedBySerial: 'Control por serie',
  faulty: 'Averiado',
  faultyCount: '{{quantity}} con avería',
  serialsOnHand: 'Series en inventario',
  noSerialsOnHand: 'No hay series para elegir',
  showAll: 'Ver todas',
  movements: 'Movimientos',
  noMovements: 'Sin movimientos recientes',
  noMovementsHint: 'Este dispositivo guarda los últimos {{days}} días.',
  newMovement: 'Nuevo movimiento',
  moveTitles: {
    in: 'Entrada',
    out: 'Salida',
    sent: 'Enviado a {{name}}',
    received: 'Recibido de {{name}}',
    lent: 'Prestado a {{name}}',
    returned: 'Devuelto por {{name}}',
    used: 'Usado para {{name}}',
  },
  unnamedCustomer: 'un cliente',
  form: {
    movement: 'Movimiento',
    destination: 'Grupo de destino',
    serials: 'Series',
    serialsHint: 'Una por línea',
    addSerial: 'Añadir una serie…',
    removeSerial: 'Quitar {{serial}}',
    faultyItems: 'Estos artículos están averiados',
    afterMovement: 'Tras este movimiento',
    saved: 'Movimiento guardado',
  },
  materials: {
    title: 'Materiales',
    none: 'Aún no se usaron materiales',
    add: 'Añadir material',
  },
  trace: {
    title: 'Rastrear una serie',
    hint: 'Escribe la serie completa de la etiqueta para ver dónde está el equipo y por dónde pasó.',
    currentLocation: 'Dónde está ahora',
    inStock: 'En inventario',
    notLocated:
      'No está en préstamo ni en un grupo de inventario que puedas ver.',
    earlierLoans: 'Préstamos anteriores',
  },
  problems: {
    exceeds_stock: 'Supera el inventario',
    serial_required: 'Este producto necesita una serie',
    serial_count_mismatch: 'Indica una serie por cada unidad',
    serial_not_tracked: 'Este producto no lleva series',
    serial_repeated: '{{serial}} aparece dos veces',
    serial_not_on_hand: '{{serial}} no está en este inventario',
    serial_in_stock: '{{serial}} ya está en inventario, aquí o en otro grupo',
    serial_on_loan:
      '{{serial}} está en préstamo. Devuélvelo desde la ficha del cliente.',
    unit_faulty: 'Un equipo averiado no puede ir a un cliente',
    same_stock_group: 'Elige otro grupo de inventario',
    not_for_move_type: 'No corresponde a este tipo de movimiento',
    stock_group_name_taken: 'Otro grupo de inventario tiene este nombre',
    sku_taken: 'Este grupo de inventario ya tiene ese SKU',
    sku_tracking_mismatch:
      'Otro grupo tiene este SKU con el control por serie opuesto',
    product_has_moves:
      'El control por serie no puede cambiar cuando el producto ya tiene movimientos',
  },
  writes: {
    createStockMove: 'Movimiento de inventario',
    createStockGroup: 'Nuevo grupo de inventario',
    updateStockGroup: 'Nombre del grupo de inventario',
    createProduct: 'Nuevo producto',
    updateProduct: 'Datos del producto',
  },
  fields: {
    'stock-groups': {
      name: 'Nombre',
    },
    products: {
      name: 'Nombre',
      sku: 'SKU',
      serialized: 'Control por serie',
    },
    'stock-moves': {
      type: 'Tipo',
      qty: 'Cantidad',
      serial: 'Serie',
      note: 'Nota',
    },
  },
  values: {
    'stock-moves': {
      type: {
        in: 'Entrada',
        out: 'Salida',
        transfer: 'Traspaso',
        loan: 'Préstamo',
      },
    },
  },
};
