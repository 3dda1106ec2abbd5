import { limitEdit } from "../lib/limit-edit";

test.each([
  ["text within the limit is untouched", "abc", "abcd", "abcd"],
  ["a long paste is cut at the limit", "ab", "abcdefgb", "abcde"],
  ["an insertion into a full field keeps its end", "abcde", "abXcde", "abcde"],
  ["a paste in the middle takes only the room left", "abc", "aWXYZbc", "aWXbc"],
  ["an emoji counts once and is never halved", "", "🧱🧱🧱🧱🧱🧱", "🧱🧱🧱🧱🧱"],
  ["a flag that exceeds the limit is removed whole", "", "abcd🇳🇴", "abcd"],
  ["a ZWJ sequence that exceeds the limit is removed whole", "abc", "abc👨‍👩‍👧‍👦", "abc"],
  ["a combining mark typed into a full field keeps its base", "abcde", "abcde\u0301", "abcde"],
])("%s", (_, before, after, expected) => {
  expect(limitEdit(before, after, 5)).toBe(expected);
});
