/** Returns the largest of 1, 2 and 5 times a power of ten that does not exceed `value`. */
export function floorToTickStep(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find((digit) => digit * power <= value) ?? 1);
}
