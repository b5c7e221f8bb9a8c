// Line indexes are 0-based, here and in the renderer. Only the bridge's scroll lines are 1-based.

export function countLineBreaks(text: string): number {
  let count = 0;
  let offset = text.indexOf('\n');
  while (offset >= 0) {
    count += 1;
    offset = text.indexOf('\n', offset + 1);
  }
  return count;
}

/** Returns the offset of the first character of `line`, which must exist. */
export function getLineOffset(text: string, line: number): number {
  let offset = 0;
  for (let index = 0; index < line; index += 1) {
    offset = text.indexOf('\n', offset) + 1;
  }
  return offset;
}
