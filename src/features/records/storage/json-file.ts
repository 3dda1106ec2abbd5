import * as v from "valibot";

import type { Device } from "@/device/device";
import { FixstampError } from "@/lib/errors";

import { FOLDER } from "../lib/paths";
import { tidyAway } from "./tidy-away";

const FORMAT_VERSION = 1;

const Versioned = v.object({ version: v.number() });

type Schema<T> = v.GenericSchema<unknown, T> | v.GenericSchemaAsync<unknown, T>;

export interface JsonFile<T> {
  /** The newest good copy, or null when there is none. Damaged copies are set aside. */
  open(): Promise<{ value: T | null; damaged: boolean }>;
  /** Either the new value is stored whole, or the old one stays. Calls must not overlap. */
  write(value: T): Promise<void>;
  /** Best effort. */
  remove(): Promise<void>;
}

/**
 * Neither system can rename over a file atomically. So a write goes to a temporary file, the
 * current file becomes the backup, and the temporary one takes its place. At every step one of the
 * three is whole.
 */
export function jsonFile<T extends object>(
  { files, system }: Pick<Device, "files" | "system">,
  path: string,
  schema: Schema<T>,
): JsonFile<T> {
  const temporary = `${path}.tmp`;
  const backup = `${path}.bak`;

  async function open(): ReturnType<JsonFile<T>["open"]> {
    const spoilt: string[] = [];
    let readError: unknown = null;
    let value: T | null = null;
    let source: string | null = null;

    for (const copy of [path, temporary, backup]) {
      if (!(await files.exists(copy))) continue;
      // One hiccup must not condemn a good file.
      const text = await files
        .readText(copy)
        .catch(() => files.readText(copy))
        .catch((error: unknown) => void (readError = error));
      value = text === undefined ? null : await parse(text, schema);
      if (value) {
        source = copy;
        break;
      }
      // A torn temporary file is only a write that never happened.
      if (copy !== temporary) spoilt.push(copy);
    }
    // With nothing readable at all, the fault may be the disk's, and the files may be sound.
    if (!value && readError) throw readError;

    for (const copy of spoilt) {
      await files.move(copy, `${FOLDER.damaged}/${system.newId()}-${copy.replaceAll("/", "-")}`);
    }
    await (source === temporary ? files.move(temporary, path) : tidyAway(files, [temporary]));
    return { value, damaged: spoilt.length > 0 };
  }

  async function write(value: T): Promise<void> {
    try {
      await files.write(temporary, JSON.stringify({ version: FORMAT_VERSION, ...value }));
      // Without a current file, the backup is the last good copy and has to stay.
      if (await files.exists(path)) {
        await files.remove(backup);
        await files.move(path, backup);
      }
      await files.move(temporary, path);
    } catch (error) {
      await tidyAway(files, [temporary]);
      throw error;
    }
  }

  return { open, write, remove: async () => void (await tidyAway(files, [backup, path])) };
}

async function parse<T>(text: string, schema: Schema<T>): Promise<T | null> {
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success || !v.is(Versioned, json.output)) return null;
  if (json.output.version > FORMAT_VERSION) throw new FixstampError("newer-format");
  const result = await v.safeParseAsync(schema, json.output, { abortEarly: true });
  return result.success ? result.output : null;
}
