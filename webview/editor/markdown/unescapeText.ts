const ESCAPE_OR_ENTITY = /\\([!-/:-@[-`{-~])|&#?\w+;/g;

function decodeEntity(entity: string): string {
  const element = document.createElement('textarea');
  element.innerHTML = entity;
  return element.value;
}

/** Resolves backslash escapes and HTML entities. */
export function unescapeText(text: string): string {
  return text.replace(
    ESCAPE_OR_ENTITY,
    (match, escaped?: string) => escaped ?? decodeEntity(match),
  );
}
