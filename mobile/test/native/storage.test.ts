import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { phoneRefreshTokenStore } from '../../src/native/refresh-token-store.ts';
import { createSqliteStorage } from '../../src/native/sqlite-storage.ts';

const { openDatabase } = globalThis.testHost;

describe('SQLite', () => {
  test('the last value of a key survives a restart', async () => {
    const db = openDatabase();
    const { storage } = createSqliteStorage(db);
    await storage.set('city', 'Monza');
    await storage.set('city', "Sant'Agata Bolognese");

    expect(await createSqliteStorage(db).storage.get('city')).toBe("Sant'Agata Bolognese");
  });

  test('clearing the cache keeps the preferences', async () => {
    const { storage, preferences } = createSqliteStorage(openDatabase());
    preferences.setItem('language', 'it');
    await storage.set('city', 'Monza');

    await storage.clear();

    expect([await storage.get('city'), preferences.getItem('language')]).toEqual([undefined, 'it']);
  });

  test('a refused write rejects and keeps the earlier value', async () => {
    const db = openDatabase();
    const { storage } = createSqliteStorage(db);
    await storage.set('city', 'Monza');
    db.executeSync('PRAGMA query_only = ON');

    await expect(storage.set('city', 'Lodi')).rejects.toMatchObject({ message: expect.stringContaining('readonly') });

    expect(await storage.get('city')).toBe('Monza');
  });
});

describe('the refresh token', () => {
  test('is readable until it is cleared', async () => {
    await phoneRefreshTokenStore.set('token');
    expect(await phoneRefreshTokenStore.get()).toBe('token');

    await phoneRefreshTokenStore.clear();
    expect(await phoneRefreshTokenStore.get()).toBeNull();
  });

  test('cannot be restored to another phone', async () => {
    await phoneRefreshTokenStore.set('token');

    expect(setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
  });

  test('reads as missing when the keystore cannot decrypt it', async () => {
    getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));

    expect(await phoneRefreshTokenStore.get()).toBeNull();
  });

  test('does not stop a sign-out when the keystore cannot delete it', async () => {
    deleteItemAsync.mockRejectedValueOnce(new Error('Could not delete the value'));

    await expect(phoneRefreshTokenStore.clear()).resolves.toBeUndefined();
  });

  test('rejects when the keystore cannot encrypt it', async () => {
    setItemAsync.mockRejectedValueOnce(new Error('Could not encrypt the value'));

    await expect(phoneRefreshTokenStore.set('token')).rejects.toThrow('Could not encrypt');
  });
});
