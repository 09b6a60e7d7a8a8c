import type {Unsubscribe} from '../Unsubscribe';

export interface EventBuffer<Event> {
  /** Ignores an `eventId` that was emitted before. */
  emit(eventId: string, event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** Holds events that arrive with no listener, such as the tap that launched the app. */
export function createEventBuffer<Event>(): EventBuffer<Event> {
  const emittedIds = new Set<string>();
  const listeners = new Set<(event: Event) => void>();
  const pendingEvents: Event[] = [];

  function flushEvents() {
    if (listeners.size === 0) {
      return;
    }
    for (const event of pendingEvents.splice(0)) {
      [...listeners].forEach(listener => listener(event));
    }
  }

  return {
    emit(eventId, event) {
      if (!emittedIds.has(eventId)) {
        emittedIds.add(eventId);
        pendingEvents.push(event);
        flushEvents();
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      flushEvents();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
