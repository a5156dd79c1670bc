import type { Device } from '@aste/mobile/src/device/device.ts';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface Schema extends DBSchema {
  cache_entry: { key: string; value: string };
}

let connection: Promise<IDBPDatabase<Schema>> | undefined;

function openDatabase() {
  connection ??= openDB<Schema>('aste', 1, {
    upgrade: (database) => void database.createObjectStore('cache_entry'),
    terminated: () => (connection = undefined),
  });
  return connection;
}

export const browserStorage: Device['storage'] = {
  get: async (key) => (await openDatabase()).get('cache_entry', key),
  set: async (key, value) => void (await (await openDatabase()).put('cache_entry', value, key)),
  remove: async (key) => (await openDatabase()).delete('cache_entry', key),
  clear: async () => (await openDatabase()).clear('cache_entry'),
};
