const response = {assets: [{uri: 'file:///data/cache/picked.jpg'}]};

export const launchCamera = jest.fn(async () => response);
export const launchImageLibrary = jest.fn(async () => response);
