/** The document directory. Paths are relative to it, and missing folders are made as needed. */
export interface Files {
  uri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** Paths of the files directly in a folder, such as "thumbs/a.jpg". None if it is missing. */
  list(folder: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Replaces the file. Not atomic: a failure can leave part of it behind. */
  write(path: string, contents: string | Uint8Array): Promise<void>;
  /** An atomic rename. Rejects when the target exists. */
  move(from: string, to: string): Promise<void>;
  /** Does nothing when the file is missing. */
  remove(path: string): Promise<void>;
  /** Rejects when the system does not say. */
  freeBytes(): Promise<number>;
  usedBytes(): Promise<number>;
}

/** The cache directory, where the camera and the image tool put their output. */
export interface Cache {
  /** Renames a cached file into the document directory. Rejects when the target exists. */
  moveToDocuments(uri: string, path: string): Promise<void>;
  /** Copies a document into the scratch folder, replacing its namesake. Returns the copy's URI. */
  copyToScratch(path: string, fileName: string): Promise<string>;
  /** Does nothing when the file is missing. */
  remove(uri: string): Promise<void>;
  clearScratch(): Promise<void>;
  /** Empties the scratch folder and whatever the camera and the image tool left behind. */
  clear(): Promise<void>;
}
