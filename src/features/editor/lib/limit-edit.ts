import { truncateText } from "@/lib/text";

/**
 * Limits `newText` to `maxCodePoints`. Only the inserted part is truncated, so an insertion in the
 * middle of a full field keeps the suffix that `newText` shares with `oldText`.
 */
export function limitEdit(oldText: string, newText: string, maxCodePoints: number): string {
  const oldCodePoints = Array.from(oldText);
  const newCodePoints = Array.from(newText);
  if (newCodePoints.length <= maxCodePoints) return newText;

  const prefixLength = getCommonPrefixLength(oldCodePoints, newCodePoints);
  const suffixLength = getCommonPrefixLength(
    oldCodePoints.slice(prefixLength).reverse(),
    newCodePoints.slice(prefixLength).reverse(),
  );
  const suffixIndex = newCodePoints.length - suffixLength;
  const prefix = newCodePoints.slice(0, prefixLength).join("");
  const insertion = newCodePoints.slice(prefixLength, suffixIndex).join("");
  const suffix = newCodePoints.slice(suffixIndex).join("");
  return prefix + truncateText(insertion, maxCodePoints - prefixLength - suffixLength) + suffix;
}

function getCommonPrefixLength(first: string[], second: string[]): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length++;
  return length;
}
