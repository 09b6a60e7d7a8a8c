const listeners = new Set();
let isConnected = true;

/** Test control: changes the connection state and notifies the listeners. */
export function setConnected(nextIsConnected) {
  isConnected = nextIsConnected;
  listeners.forEach(listener => listener({isConnected}));
}

export default {
  configure: jest.fn(() => listeners.clear()),
  addEventListener(listener) {
    listeners.add(listener);
    listener({isConnected});
    return () => listeners.delete(listener);
  },
};
