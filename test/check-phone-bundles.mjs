// Run after `npm run build:phone`. Fails if a bundle holds anything meant for development.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";

for (const platform of ["ios", "android"]) {
  const folder = `dist/phone/_expo/static/js/${platform}`;
  const map = readdirSync(folder).find((name) => name.endsWith(".map"));
  const { sources } = JSON.parse(readFileSync(`${folder}/${map}`, "utf8"));
  const own = sources.filter((path) => !path.includes("node_modules"));

  assert.ok(own.some((path) => path.endsWith("src/device/phone/location.ts")));
  assert.deepEqual(
    own.filter((path) => /^\/?(dev|test|bench)\/|__tests__/.test(path)),
    [],
  );
  console.log(
    `${platform}: ${own.length} of the app's own modules, none from dev/, test/ or bench/`,
  );
}
