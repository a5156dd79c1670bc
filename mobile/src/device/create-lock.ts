import type { Device } from './device.ts';

type Lock = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order, and in a browser also across tabs. */
export function createLock({ tabs }: Pick<Device, 'tabs'>, name: string): Lock {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(() => (tabs ? tabs.runExclusive(name, task) : task()));
    lastTask = result.catch(() => undefined);
    return result;
  };
}
