import {createLoan} from './createLoan';
import {returnLoan} from './returnLoan';

export const loanWrites = [createLoan, returnLoan] as const;
