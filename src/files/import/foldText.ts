/** Returns lowercase words without accents or punctuation, for matching keywords. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/[^a-z0-9€$£]+/g, ' ')
    .trim();
}
