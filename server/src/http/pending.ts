export function pending(): never {
  throw new Error('route has no handler yet');
}
