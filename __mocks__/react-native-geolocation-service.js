let watchers = [];

export function createPosition(coords = {}) {
  return {
    coords: {
      latitude: -23.55,
      longitude: -46.63,
      accuracy: 8,
      speed: 0,
      ...coords,
    },
    timestamp: Date.now(),
  };
}

/** Test control: sends a position to every active watch. */
export function emitPosition(coords) {
  watchers.forEach(watcher => watcher?.(createPosition(coords)));
}

export default {
  getCurrentPosition: jest.fn(onSuccess => onSuccess(createPosition())),
  watchPosition: jest.fn(onSuccess => watchers.push(onSuccess) - 1),
  // As in the library, ids restart at 0 after the last watch is cleared.
  clearWatch: jest.fn(watchId => {
    watchers[watchId] = undefined;
    watchers = watchers.some(Boolean) ? watchers : [];
  }),
};
