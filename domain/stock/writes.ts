import {createStockMove} from './createStockMove';
import {createProduct, updateProduct} from './productWrites';
import {createStockGroup, updateStockGroup} from './stockGroupWrites';

export const stockWrites = [
  createStockMove,
  createStockGroup,
  updateStockGroup,
  createProduct,
  updateProduct,
] as const;
