import { toSearchWords } from './searchKey.ts';

const MAX_REGION_WORD_COUNT = 6;
const STREET_LINE_PATTERN = /^\d+\s[^,]*,/;
const ZIP_CODE_PATTERN = /^\d{5}$/;

/** The readings of a query. A place matches if it fits any of them. */
export interface SearchTerms {
  /** The whole query as a name, or the start of one. */
  namePrefix: string;
  /** Each split of the query into a whole name and a region, or the start of one. */
  qualifiedNames: { nameKey: string; regionPrefix: string }[];
}

/** Returns null when `query` has no letter or digit to search for. */
export function parseSearchTerms(query: string): SearchTerms | null {
  // The gazetteer has no streets, so a pasted address is searched by what follows its first line.
  const words = toSearchWords(query.replace(STREET_LINE_PATTERN, ''));
  if (words.length === 0) return null;

  const zipCode = words.findLast((word) => ZIP_CODE_PATTERN.test(word));
  if (zipCode) return { namePrefix: zipCode, qualifiedNames: [] };

  const splitIndexes = [...words.keys()].slice(1).slice(-MAX_REGION_WORD_COUNT);
  return {
    namePrefix: words.join(''),
    qualifiedNames: splitIndexes.map((index) => ({
      nameKey: words.slice(0, index).join(''),
      regionPrefix: words.slice(index).join(''),
    })),
  };
}
