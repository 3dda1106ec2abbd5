/**
 * Holds typed text to a number of code points. Only what was just typed or pasted is cut, so an
 * insertion in the middle of a full field does not push its end off.
 */
export function limitEdit(before: string, after: string, limit: number): string {
  const [was, now] = [Array.from(before), Array.from(after)];
  if (now.length <= limit) return after;

  let head = 0;
  while (head < was.length && was[head] === now[head]) head++;
  let tail = 0;
  while (head + tail < was.length && was.at(-1 - tail) === now.at(-1 - tail)) tail++;
  return [...now.slice(0, limit - tail), ...now.slice(now.length - tail)].join("");
}
