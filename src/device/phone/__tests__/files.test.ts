import { Directory, File, Paths } from "expo-file-system";

import { cache, files } from "../files";

// These run the library's own classes over the in-memory native module that it ships for Jest.

jest.mock("expo-file-system/legacy", () => {
  const { Directory: Folder } = jest.requireActual("expo-file-system");
  return {
    readDirectoryAsync: async (uri) => new Folder(uri).list().map(({ name }) => name),
    getInfoAsync: async (uri) => ({ exists: true, size: new Folder(uri).size }),
    getFreeDiskStorageAsync: async () => 5e9,
  };
});

afterEach(() => jest.restoreAllMocks());

function inCache(folder, name) {
  new Directory(Paths.cache, folder).create({ intermediates: true, idempotent: true });
  const file = new File(Paths.cache, folder, name);
  file.write("pixels");
  return file.uri;
}

test("writes into folders that do not exist yet, and lists relative paths", async () => {
  expect(await files.list("stamped")).toEqual([]);
  await files.write("stamped/a.jpg", new Uint8Array([1, 2, 3]));
  expect(await files.list("stamped")).toEqual(["stamped/a.jpg"]);
  expect([...(await files.readBytes("stamped/a.jpg"))]).toEqual([1, 2, 3]);
  expect(files.uri("stamped/a.jpg")).toBe(`${Paths.document.uri}stamped/a.jpg`);
});

test("a move never overwrites, since that would not be atomic", async () => {
  await files.write("new.json", "new");
  await files.write("old.json", "old");
  await expect(files.move("new.json", "old.json")).rejects.toThrow(/exists/);
  await files.move("new.json", "aside/new.json");
  expect([await files.readText("old.json"), await files.readText("aside/new.json")]).toEqual([
    "old",
    "new",
  ]);
});

test("a write that stops short is an error", async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, "write").mockImplementation(function (bytes) {
    write.call(this, bytes.slice(0, 1));
  });
  await expect(files.write("short.jpg", new Uint8Array(9))).rejects.toThrow("partly written");
});

test("removing what is missing is no error", async () => {
  await expect(files.remove("never.jpg")).resolves.toBeUndefined();
  await expect(cache.clearScratch()).resolves.toBeUndefined();
});

test("a photo moves out of the cache, and a named copy goes back into it", async () => {
  const uri = inCache("Camera", "shot.jpg");
  await cache.moveToDocuments(uri, "originals/a.jpg");
  expect(new File(uri).exists).toBe(false);

  await cache.copyToScratch("originals/a.jpg", "Wall.jpg");
  const copy = new File(await cache.copyToScratch("originals/a.jpg", "Wall.jpg"));
  expect([copy.name, await copy.text()]).toEqual(["Wall.jpg", "pixels"]);
});

test("clearing the cache spares what other libraries keep there", async () => {
  const uris = ["Camera", "ImageManipulator", "Outgoing", "Tiles"].map((folder) =>
    inCache(folder, "x"),
  );
  await cache.clear();
  expect(uris.map((uri) => new File(uri).exists)).toEqual([false, false, false, true]);
});

test("reports the space that is used and free", async () => {
  const before = await files.usedBytes();
  await files.write("originals/large.jpg", new Uint8Array(700));
  expect([(await files.usedBytes()) - before, await files.freeBytes()]).toEqual([700, 5e9]);
});
