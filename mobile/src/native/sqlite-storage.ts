import type { DB } from '@op-engineering/op-sqlite';
import type { Device } from '../device/device.ts';

export function createSqliteStorage(db: DB): Pick<Device, 'preferences' | 'storage'> {
  // Overwrites deleted rows, so that a wiped cache cannot be read back from the file.
  db.executeSync('PRAGMA secure_delete = ON');
  db.executeSync('CREATE TABLE IF NOT EXISTS preference (key TEXT PRIMARY KEY, value TEXT NOT NULL)');
  db.executeSync('CREATE TABLE IF NOT EXISTS cache_entry (key TEXT PRIMARY KEY, value TEXT NOT NULL)');

  return {
    preferences: {
      getItem(key) {
        const { rows } = db.executeSync('SELECT value FROM preference WHERE key = ?', [key]);
        return (rows[0]?.value ?? null) as string | null;
      },
      setItem(key, value) {
        db.executeSync('INSERT OR REPLACE INTO preference (key, value) VALUES (?, ?)', [key, value]);
      },
    },
    storage: {
      async get(key) {
        const { rows } = await db.execute('SELECT value FROM cache_entry WHERE key = ?', [key]);
        return rows[0]?.value as string | undefined;
      },
      async set(key, value) {
        await db.execute('INSERT OR REPLACE INTO cache_entry (key, value) VALUES (?, ?)', [key, value]);
      },
      async remove(key) {
        await db.execute('DELETE FROM cache_entry WHERE key = ?', [key]);
      },
      async clear() {
        await db.execute('DELETE FROM cache_entry');
      },
    },
  };
}
