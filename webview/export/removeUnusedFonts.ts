function normalizeDescriptor(value: string): string {
  return value.replace(/["'\s]/g, '').toLowerCase();
}

function isRuleOfFont({ style }: CSSFontFaceRule, font: FontFace): boolean {
  return Object.entries({
    'font-family': font.family,
    'font-style': font.style,
    'unicode-range': font.unicodeRange,
  }).every(([name, value]) => {
    const ruleValue = normalizeDescriptor(style.getPropertyValue(name));
    return ruleValue === '' || ruleValue === normalizeDescriptor(value);
  });
}

/** Drops the `@font-face` rules of the fonts that nothing laid out in this page has loaded. */
export function removeUnusedFonts(css: string): string {
  const usedFonts = [...document.fonts].filter(
    font => font.status !== 'unloaded',
  );
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  return [...styleSheet.cssRules]
    .filter(
      rule =>
        !(rule instanceof CSSFontFaceRule) ||
        usedFonts.some(font => isRuleOfFont(rule, font)),
    )
    .map(rule => rule.cssText)
    .join('');
}
