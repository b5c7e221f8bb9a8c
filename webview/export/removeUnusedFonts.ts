function removeQuotes(family: string): string {
  return family.replace(/["']/g, '');
}

/** Returns whether anything that this page has laid out uses the rule's family and style. */
function isStyleInUse({ style }: CSSFontFaceRule): boolean {
  const family = removeQuotes(style.getPropertyValue('font-family'));
  return [...document.fonts].some(
    font =>
      font.status !== 'unloaded' &&
      removeQuotes(font.family) === family &&
      font.style === (style.getPropertyValue('font-style') || 'normal'),
  );
}

function coversAnyCharacter({ style }: CSSFontFaceRule, text: string): boolean {
  const unicodeRange = style.getPropertyValue('unicode-range') || 'U+0-10FFFF';
  // "U+20, U+400-45F" becomes "\u{20}\u{400}-\u{45F}".
  const characterClass = unicodeRange
    .replace(/[\da-f]+/gi, '\\u{$&}')
    .replace(/U\+|[,\s]/gi, '');
  return new RegExp(`[${characterClass}]`, 'u').test(text);
}

/** Drops the `@font-face` rules that `text` does not need. The page must have laid that text out. */
export function removeUnusedFonts(css: string, text: string): string {
  // Every subset of a font has the spaces. The digit stands for list numbers, which are not in the text.
  const characters = `0${text}${text.normalize()}`.replace(/\s/g, '');
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  return [...styleSheet.cssRules]
    .filter(
      rule =>
        !(rule instanceof CSSFontFaceRule) ||
        (isStyleInUse(rule) && coversAnyCharacter(rule, characters)),
    )
    .map(rule => rule.cssText)
    .join('');
}
