import type {AreaScreens} from '../../navigation/AreaScreens';

export type StockParams = {
  Stock: undefined;
  ProductDetail: {productId: string};
  StockMoveForm: {productId?: string; ticketId?: string} | undefined;
};

export const stockScreens: AreaScreens<StockParams> = {
  routes: {},
};
