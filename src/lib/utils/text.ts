/** Counts Unicode code points, as the API's text limits do. `length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the uppercase first code point of the first and the last word of `name`. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}
