import createTemplateDatabase from '@aste/server/test/support/global-setup';
import { startTestServer } from '@aste/server/test/support/test-server';
import { open } from '@op-engineering/op-sqlite';
import preset from 'jest-expo/jest-preset.js';

const { default: NativeEnvironment } = await import(preset.testEnvironment);

/** Runs outside Jest's module registry, so the server and `fetch` are Node's own and not React Native's mocks. */
export default class PhoneEnvironment extends NativeEnvironment {
  #dropTemplateDatabase;
  #timers = [];

  async setup() {
    await super.setup();
    // The app's cache schedules evictions, which would keep the process alive after the last test.
    this.global.setTimeout = (...timerArguments) => {
      const timer = globalThis.setTimeout(...timerArguments);
      this.#timers.push(timer);
      return timer;
    };
    this.global.testHost = {
      fetch: globalThis.fetch,
      // The Node build of op-sqlite, which runs the app's SQL on a real SQLite.
      openDatabase: () => open({ name: 'aste.sqlite', location: ':memory:' }),
      startServer: async (options) => {
        this.#dropTemplateDatabase ??= await createTemplateDatabase();
        return startTestServer(options);
      },
    };
  }

  async teardown() {
    for (const timer of this.#timers) timer.close();
    await this.#dropTemplateDatabase?.();
    await super.teardown();
  }
}
