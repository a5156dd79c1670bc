/** Returns a `fetch` for the app, with controls for the requests whose "METHOD /path" starts with a prefix. */
export function createUnreliableNetwork() {
  let rule;
  return {
    async fetch(url, options) {
      if (rule && `${options.method} ${new URL(url).pathname}`.startsWith(rule.prefix)) await rule.intercept();
      return globalThis.testHost.fetch(url, options);
    },
    /** Resolves when the first request has failed. */
    failRequests(prefix) {
      return new Promise((resolve) => {
        function intercept() {
          resolve();
          throw new TypeError('Network request failed');
        }
        rule = { prefix, intercept };
      });
    },
    /** Holds the requests until `restore`. */
    delayRequests(prefix) {
      const { promise, resolve } = Promise.withResolvers();
      rule = { prefix, intercept: () => promise, release: resolve };
    },
    restore() {
      rule.release?.();
      rule = undefined;
    },
  };
}
