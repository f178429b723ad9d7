/** No-break spaces are left out, so that an amount stays on one line. */
const BREAKABLE_SPACES = /[ \t\r\n]+/;

/** Joins as many consecutive `parts` as fit. Each line has at least one. */
function fillLines(
  parts: string[],
  separator: string,
  maxWidth: number,
  getWidth: (text: string) => number,
): string[] {
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const part of parts) {
    lineWidth += getWidth(separator) + getWidth(part);
    if (lineWidth <= maxWidth) {
      lines[lines.length - 1] += separator + part;
    } else {
      lines.push(part);
      lineWidth = getWidth(part);
    }
  }
  return lines;
}

/** Breaks `text` at spaces, and inside a word that is wider than `maxWidth`. Line breaks count as spaces. */
export function wrapText(
  text: string,
  maxWidth: number,
  getWidth: (text: string) => number,
): string[] {
  const words = text
    .split(BREAKABLE_SPACES)
    .filter(Boolean)
    .flatMap(word =>
      getWidth(word) <= maxWidth
        ? word
        : fillLines([...word], '', maxWidth, getWidth),
    );
  return fillLines(words, ' ', maxWidth, getWidth);
}
