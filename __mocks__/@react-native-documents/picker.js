export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
};
export const isErrorWithCode = error => 'code' in error;
export const pick = jest.fn();
export const keepLocalCopy = jest.fn();
