import {createLoan} from './createLoan';
import {returnLoan} from './returnLoan';
import {swapEquipment} from './swapEquipment';

export const loanWrites = [createLoan, returnLoan, swapEquipment] as const;
