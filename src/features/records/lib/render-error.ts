import * as v from "valibot";

import { classify } from "@/lib/errors";

import { type RenderError, RenderErrorSchema } from "./model";

export function toRenderError(error: unknown): RenderError {
  const { code } = classify(error, "render-failed");
  return v.is(RenderErrorSchema, code) ? code : "render-failed";
}
