const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

/** Splits `text` into lowercase words without accents or punctuation, abbreviating "saint" etc. */
export function toSearchWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .replace(/[\p{Mark}\p{Modifier_Letter}'’‘]/gu, '')
    .toLowerCase();
  const words = foldedText.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
  return words.map((word) => ABBREVIATIONS.get(word) ?? word);
}

/** The gazetteer file stores these keys: run `npm run generate:gazetteer` after changing them. */
export function toSearchKey(text: string): string {
  return toSearchWords(text).join('');
}
