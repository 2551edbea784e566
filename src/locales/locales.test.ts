import { en } from './en';
import { es } from './es';

/** Returns `[key path, text]` for every string in a translation tree. */
function listEntries(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(tree: object) {
  return Object.fromEntries(
    listEntries(tree).map(([key, text]) => [key, new Set(text.match(/{{\w+}}|<\w+>/g))]),
  );
}

it('has the same keys and placeholders in Spanish as in English', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

it.each([
  ['English', en],
  ['Spanish', es],
])('has no empty string in %s', (_language, tree) => {
  expect(listEntries(tree).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('has an _other form for every _one form', () => {
  const keys = listEntries(en).map(([key]) => key);

  const incompleteKeys = keys.filter(
    (key) => key.endsWith('_one') && !keys.includes(key.replace(/_one$/, '_other')),
  );

  expect(incompleteKeys).toEqual([]);
});
