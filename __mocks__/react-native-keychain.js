/** Test control: the keystore's credentials, by service. */
export const credentialsByService = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const ERROR_CODE = {
  AUTH_INTERACTION_NOT_ALLOWED: 'E_AUTH_INTERACTION_NOT_ALLOWED',
};

export const getGenericPassword = jest.fn(
  async ({service}) => credentialsByService.get(service) ?? false,
);
export const setGenericPassword = jest.fn(
  async (username, password, {service}) => {
    if (!username || !password) {
      throw new Error('E_INVALID_PARAMETERS');
    }
    credentialsByService.set(service, {username, password});
    return {service};
  },
);
export const resetGenericPassword = jest.fn(async ({service}) =>
  credentialsByService.delete(service),
);
export const getAllGenericPasswordServices = jest.fn(async () => [
  ...credentialsByService.keys(),
]);
