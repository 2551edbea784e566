export const CODE_LENGTH = 6;

/**
 * Returns the code for the `text` of an input that held `previousCode`. Digits that do not fit
 * after `previousCode` replace it: they are a pasted code, or a new attempt after a complete one.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const startIndex = digits.length > CODE_LENGTH ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
