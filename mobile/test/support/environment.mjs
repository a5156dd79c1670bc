import { setInterval, setTimeout } from 'node:timers';
import { startTestServer } from '@aste/server/test/support/test-server';
import { open } from '@op-engineering/op-sqlite';
import preset from 'jest-expo/jest-preset.js';

const { default: NativeEnvironment } = await import(preset.testEnvironment);

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
const TICK_MS = 100;

/**
 * A setTimeout that counts ticks, so that a blocked event loop uses up only one. Babel compiles packages in the middle
 * of a test, which on a slow machine would otherwise expire the timeouts of requests, toasts and queries.
 */
function setTickTimeout(callback, delayMs) {
  if (delayMs <= TICK_MS) return setTimeout(callback, delayMs);
  let remainingTicks = Math.ceil(delayMs / TICK_MS);
  const timer = setInterval(() => {
    remainingTicks -= 1;
    if (remainingTicks > 0) return;
    timer.close();
    callback();
  }, TICK_MS);
  return timer;
}

/** The server shares the event loop that Babel blocks. */
function disableServerTimeouts({ server }, { pool }) {
  Object.assign(server, { timeout: 0, keepAliveTimeout: 0, headersTimeout: 0, requestTimeout: 0 });
  pool.options.connectionTimeoutMillis = 0;
}

/** Runs outside Jest's module registry, so the server and `fetch` are Node's own and not React Native's mocks. */
export default class PhoneEnvironment extends NativeEnvironment {
  #serverPromises = [];
  #timers = [];
  #haveTestsFinished = false;

  constructor(config, context) {
    super(config, context);
    // Babel inlines this variable, but expo-router is not transformed.
    this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
  }

  async setup() {
    await super.setup();
    for (const name of Object.getOwnPropertyNames(this.global.Intl)) {
      if (!HERMES_INTL_MEMBERS.includes(name)) Reflect.deleteProperty(this.global.Intl, name);
    }
    this.global.setTimeout = (callback, delayMs = 0, ...callbackArguments) => {
      const timer = setTickTimeout(() => callback(...callbackArguments), delayMs);
      // A late response can still request an animation frame.
      if (this.#haveTestsFinished) timer.close();
      this.#timers.push(timer);
      return timer;
    };
    this.global.testHost = {
      fetch: globalThis.fetch,
      // The Node build of op-sqlite, which runs the app's SQL on a real SQLite.
      openDatabase: () => open({ name: 'aste.sqlite', location: ':memory:' }),
      startServer: (options) => {
        const serverPromise = startTestServer({ extendApp: disableServerTimeouts, ...options });
        this.#serverPromises.push(serverPromise);
        return serverPromise;
      },
      stopServers: () => this.#stopServers(),
    };
  }

  async #stopServers() {
    await Promise.all(this.#serverPromises.splice(0).map(async (serverPromise) => (await serverPromise).stop()));
  }

  // Jest destroys its runtime before it calls teardown, and fails a run in which a timer fires between the two.
  handleTestEvent(event) {
    if (event.name !== 'run_finish') return;
    this.#haveTestsFinished = true;
    for (const timer of this.#timers) timer.close();
  }

  async teardown() {
    await this.#stopServers();
    await super.teardown();
  }
}
