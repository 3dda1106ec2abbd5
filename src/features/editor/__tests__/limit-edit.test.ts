import { limitEdit } from "../lib/limit-edit";

test.each([
  ["text within the limit is untouched", "abc", "abcd", "abcd"],
  ["a long paste is cut at the limit", "ab", "abcdefgb", "abcde"],
  ["an insertion into a full field keeps its end", "abcde", "abXcde", "abcde"],
  ["a paste in the middle takes only the room left", "abc", "aWXYZbc", "aWXbc"],
  ["an emoji counts once and is never halved", "", "🧱🧱🧱🧱🧱🧱", "🧱🧱🧱🧱🧱"],
])("%s", (_, before, after, kept) => {
  expect(limitEdit(before, after, 5)).toBe(kept);
});
