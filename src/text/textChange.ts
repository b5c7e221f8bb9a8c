/** Replaces the UTF-16 range from `from` to `to` with `insert`. */
export interface TextChange {
  from: number;
  to: number;
  insert: string;
}

/** `changes` are sorted, do not overlap, and use offsets into `text`. */
export function applyTextChanges(
  text: string,
  changes: readonly TextChange[],
): string {
  let result = '';
  let offset = 0;
  for (const { from, to, insert } of changes) {
    result += text.slice(offset, from) + insert;
    offset = to;
  }
  return result + text.slice(offset);
}
