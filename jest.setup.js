// The other native libraries are mocked in __mocks__/. This mock extends the real module.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
