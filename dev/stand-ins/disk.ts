import { clear, createStore, entries, promisifyRequest } from "idb-keyval";

/** Files in the browser's storage. Several paths can share one content, as hard links do. */
export interface Disk {
  paths(): string[];
  get(path: string): Blob | undefined;
  /** Applies all the changes or none. Null removes a path. */
  change(changes: [path: string, contents: Blob | null][]): Promise<void>;
  wipe(): Promise<void>;
}

interface Stored {
  key: string;
  links: number;
}

export async function openDisk(): Promise<Disk> {
  // One table holds both kinds of row: path to key, and key to content.
  const table = createStore("fixstamp", "files");
  const rows = new Map(await entries<string, string | Blob>(table));
  const byPath = new Map<string, Blob>();
  const stored = new WeakMap<Blob, Stored>();

  function addLinks(blob: Blob, count: number, key: string = crypto.randomUUID()): Stored {
    const entry = stored.get(blob) ?? { key, links: 0 };
    entry.links += count;
    stored.set(blob, entry);
    return entry;
  }

  for (const [path, key] of rows) {
    if (typeof key !== "string") continue;
    const blob = rows.get(key) as Blob;
    byPath.set(path, blob);
    addLinks(blob, 1, key);
  }

  function apply(store: IDBObjectStore, path: string, blob: Blob | null): void {
    const replaced = byPath.get(path);
    if (blob) {
      const { key, links } = addLinks(blob, 1);
      if (links === 1) store.put(blob, key);
      store.put(key, path);
      byPath.set(path, blob);
    } else {
      store.delete(path);
      byPath.delete(path);
    }
    const left = replaced && addLinks(replaced, -1);
    if (left?.links === 0) store.delete(left.key);
  }

  return {
    paths: () => [...byPath.keys()],
    get: (path) => byPath.get(path),
    change: (changes) =>
      table("readwrite", async (store) => {
        for (const [path, blob] of changes) apply(store, path, blob);
        store.transaction.commit();
        await promisifyRequest(store.transaction);
      }),
    wipe: () => clear(table),
  };
}
