const TICK_INTERVAL_MS = 1000;

/** The server's time. One timer serves all subscribers, and runs only while there are any. */
export interface Clock {
  getTime: () => number;
  synchronize: (serverTime: string) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createClock(): Clock {
  const listeners = new Set<() => void>();
  let offsetMs = 0;
  let timer: ReturnType<typeof setInterval> | undefined;

  function notifyListeners() {
    for (const listener of listeners) listener();
  }

  return {
    getTime: () => Date.now() + offsetMs,
    synchronize(serverTime) {
      offsetMs = Date.parse(serverTime) - Date.now();
      notifyListeners();
    },
    subscribe(listener) {
      if (listeners.size === 0) timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(timer);
      };
    },
  };
}
