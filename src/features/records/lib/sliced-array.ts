import * as v from "valibot";

import { sleep } from "@/lib/sleep";

const SLICE = 500;

/** An array schema that pauses between slices, so that a large library never holds up the shutter. */
export function slicedArray<T>(item: v.GenericSchema<T>): v.GenericSchemaAsync<T[]> {
  return v.customAsync<T[]>(async (input) => {
    if (!Array.isArray(input)) return false;
    for (let start = 0; start < input.length; start += SLICE) {
      if (start > 0) await sleep(0);
      if (!input.slice(start, start + SLICE).every((each) => v.is(item, each))) return false;
    }
    return true;
  });
}
