import {
  StateField,
  type EditorState,
  type Text,
  type Transaction,
} from '@codemirror/state';

const DEFINITION = /^ {0,3}\[([^\]^][^\]]*)\]:[ \t]*(<[^>]*>|\S+)/;

function normalizeLabel(label: string): string {
  return label.trim().replace(/\s+/g, ' ').toLowerCase();
}

function readDefinitions(doc: Text): Map<string, string> {
  const destinationsByLabel = new Map<string, string>();
  for (const text of doc.iterLines()) {
    const [, label, destination] = DEFINITION.exec(text) ?? [];
    if (
      label &&
      destination &&
      !destinationsByLabel.has(normalizeLabel(label))
    ) {
      destinationsByLabel.set(normalizeLabel(label), destination);
    }
  }
  return destinationsByLabel;
}

function hasDefinition(doc: Text, from: number, to: number): boolean {
  return doc
    .sliceString(doc.lineAt(from).from, doc.lineAt(to).to)
    .includes(']:');
}

function changesDefinition({
  changes,
  startState,
  newDoc,
}: Transaction): boolean {
  let isChanged = false;
  changes.iterChangedRanges((oldFrom, oldTo, newFrom, newTo) => {
    isChanged ||=
      hasDefinition(startState.doc, oldFrom, oldTo) ||
      hasDefinition(newDoc, newFrom, newTo);
  });
  return isChanged;
}

/** Caches the `[label]: destination` lines, from the first reference link until one of them is edited. */
export const linkDefinitions = StateField.define<{
  destinationsByLabel?: Map<string, string>;
}>({
  create: () => ({}),
  update: (cache, transaction) => (changesDefinition(transaction) ? {} : cache),
});

export function findDefinedDestination(
  state: EditorState,
  label: string,
): string | undefined {
  const cache = state.field(linkDefinitions);
  cache.destinationsByLabel ??= readDefinitions(state.doc);
  return cache.destinationsByLabel.get(normalizeLabel(label));
}
