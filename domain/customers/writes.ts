import {createCustomer} from './createCustomer';
import {updateCustomer} from './updateCustomer';

export const customerWrites = [createCustomer, updateCustomer] as const;
