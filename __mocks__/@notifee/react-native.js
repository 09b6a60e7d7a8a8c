import notifee from '@notifee/react-native/jest-mock';

export * from '@notifee/react-native/jest-mock';

export default {...notifee, getInitialNotification: jest.fn(async () => null)};
