import type {AreaScreens} from '../../navigation/AreaScreens';
import {ProductDetailScreen} from './ProductDetailScreen';
import {SerialTraceScreen} from './SerialTraceScreen';
import {StockMoveFormScreen} from './StockMoveFormScreen';
import {StockScreen} from './StockScreen';

export type StockParams = {
  Stock: {stockGroupId?: string} | undefined;
  ProductDetail: {productId: string};
  StockMoveForm:
    | {productId?: string; stockGroupId?: string; ticketId?: string}
    | undefined;
  SerialTrace: {serial?: string} | undefined;
};

export const stockScreens: AreaScreens<StockParams> = {
  routes: {
    Stock: {component: StockScreen, path: 'stock', permission: 'stock.view'},
    ProductDetail: {
      component: ProductDetailScreen,
      path: 'stock/products/:productId',
      permission: 'stock.view',
      besideList: 'Stock',
    },
    StockMoveForm: {
      component: StockMoveFormScreen,
      path: 'stock/move',
      permission: 'stock.move',
      besideList: 'Stock',
    },
    SerialTrace: {
      component: SerialTraceScreen,
      path: 'stock/trace',
      permission: 'stock.view',
      besideList: 'Stock',
    },
  },
};
