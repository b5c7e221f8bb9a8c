/** Returns `min` if the range is empty. */
export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}
