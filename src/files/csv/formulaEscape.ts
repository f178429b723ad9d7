/** Apostrophes are part of the pattern so that text which starts with one survives a round trip. */
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to `text` if a spreadsheet would evaluate it as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text)
    ? text.slice(1)
    : text;
}
