import type { ContactRequest } from '@aste/domain/api/contact-requests';
import type { Favourite } from '@aste/domain/api/favourites';
import type { SavedSearch } from '@aste/domain/api/saved-searches';
import type { Property, PropertySummary } from '@aste/domain/property';
import { createLock } from '../device/create-lock.ts';
import type { Device } from '../device/device.ts';

/** Increase it when a cached type changes incompatibly. An entry of another version reads as missing. */
const FORMAT_VERSION = 1;

export interface ListItems {
  favourites: Favourite;
  saved_searches: SavedSearch;
  contact_requests: ContactRequest;
}
export type ListName = keyof ListItems;

export interface List<Item> {
  items: Item[];
  /** When the whole list was last loaded. Absent while `items` has only what the user changed on this device. */
  synced_at?: string;
}
export type Lists = { [Name in ListName]: List<ListItems[Name]> };

/** The state that the user chose for one heart, until the server has it. */
export interface FavouriteChange {
  id: string;
  lot: PropertySummary;
  isFavourite: boolean;
}

interface Entries extends Lists {
  heart_queue: FavouriteChange[];
  sheet: Property & { synced_at: string };
  /** Property ids, most recently viewed first. */
  sheet_index: string[];
}
type Kind = keyof Entries;

/** `id` is the user's id for lists and the heart queue, and the property's id for a sheet. Storage errors are logged. */
export interface Cache {
  read: <K extends Kind>(kind: K, id: string) => Promise<Entries[K] | undefined>;
  write: <K extends Kind>(kind: K, id: string, value: Entries[K]) => Promise<void>;
  /** Reads and writes in one step that no other tab can interleave with. */
  update: <K extends Kind>(
    kind: K,
    id: string,
    getNext: (value: Entries[K] | undefined) => Entries[K],
  ) => Promise<void>;
  remove: (kind: Kind, id: string) => Promise<void>;
  clear: () => Promise<void>;
  /** Runs the tasks of one list one at a time, across tabs. */
  runWithListLock: <Result>(name: ListName, task: () => Promise<Result>) => Promise<Result>;
}

function logStorageError(error: unknown): undefined {
  console.warn('The offline storage is unavailable', error);
}

export function createCache(device: Pick<Device, 'storage' | 'tabs'>): Cache {
  const { storage } = device;
  const runExclusive = createLock(device, 'cache');
  const locksByList = {
    favourites: createLock(device, 'favourites'),
    saved_searches: createLock(device, 'saved_searches'),
    contact_requests: createLock(device, 'contact_requests'),
  };
  /** Entries that a full or blocked storage refused. They last until the app closes. */
  const unsavedEntries = new Map<string, string>();

  async function readEntry<Value>(key: string) {
    const json = unsavedEntries.get(key) ?? (await storage.get(key).catch(logStorageError));
    const entry = json ? (JSON.parse(json) as { version: number; value: Value }) : undefined;
    return entry?.version === FORMAT_VERSION ? entry.value : undefined;
  }

  async function writeEntry(key: string, value: unknown) {
    const json = JSON.stringify({ version: FORMAT_VERSION, value });
    unsavedEntries.set(key, json);
    await storage.set(key, json).then(() => unsavedEntries.delete(key), logStorageError);
  }

  return {
    read: (kind, id) => runExclusive(() => readEntry(`${kind}:${id}`)),
    write: (kind, id, value) => runExclusive(() => writeEntry(`${kind}:${id}`, value)),
    update: (kind, id, getNext) =>
      runExclusive(async () => writeEntry(`${kind}:${id}`, getNext(await readEntry(`${kind}:${id}`)))),
    remove: (kind, id) =>
      runExclusive(() => {
        unsavedEntries.delete(`${kind}:${id}`);
        return storage.remove(`${kind}:${id}`).catch(logStorageError);
      }),
    clear: () =>
      runExclusive(() => {
        unsavedEntries.clear();
        return storage.clear().catch(logStorageError);
      }),
    runWithListLock: (name, task) => locksByList[name](task),
  };
}
