const BASE_INDENT = 18;
const INDENT_PER_LEVEL = 22;
// Deeper levels would leave no room for the name on a narrow phone.
const MAX_INDENT_DEPTH = 5;

export function getTreeIndent(depth: number): number {
  return BASE_INDENT + Math.min(depth, MAX_INDENT_DEPTH) * INDENT_PER_LEVEL;
}
