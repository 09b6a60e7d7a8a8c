import {AppState, Platform} from 'react-native';

export function setPlatform(name: 'android' | 'ios', version = 35) {
  Platform.OS = name;
  Object.defineProperty(Platform, 'Version', {
    value: version,
    configurable: true,
  });
}

/** Replaces the preset's inert AppState. Returns a function that changes the state. */
export function mockAppState() {
  const listeners = new Set<(state: string) => void>();
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  return (state: 'active' | 'background') => {
    AppState.currentState = state;
    [...listeners].forEach(listener => listener(state));
  };
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
