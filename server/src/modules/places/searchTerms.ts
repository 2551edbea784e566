import { toSearchWords } from './searchKey.ts';

const MAX_SUFFIX_WORD_COUNT = 6;
/** A shorter suffix is a region's code, although "Pa" is also a name of Chongqing. */
const MIN_FALLBACK_NAME_LENGTH = 4;
const STREET_LINE_PATTERN = /^\d+\s[^,]*,/;
const ZIP_CODE_PATTERN = /^\d{5}$/;

/** A place matches if it fits `nameKey` or any of `qualifiedNames`. */
export interface SearchTerms {
  /** All of the words as one name. */
  nameKey: string;
  /** Each split of the words into a whole name and a region, or the start of one. */
  qualifiedNames: { nameKey: string; regionPrefix: string }[];
  /** The query's first words are omitted, so `nameKey` must name a large town. */
  isFallback: boolean;
}

/** The indexes after the first word at which a town or a region may begin. */
function listSuffixIndexes(words: string[]): number[] {
  return [...words.keys()].slice(1).slice(-MAX_SUFFIX_WORD_COUNT);
}

function buildSearchTerms(words: string[], isFallback: boolean): SearchTerms {
  return {
    nameKey: words.join(''),
    qualifiedNames: listSuffixIndexes(words).map((index) => ({
      nameKey: words.slice(0, index).join(''),
      regionPrefix: words.slice(index).join(''),
    })),
    isFallback,
  };
}

/**
 * Returns the searches to try, in order. The gazetteer lacks streets and many neighbourhoods, so
 * each later search omits one more leading word: "Pilsen, Chicago" then finds Chicago.
 */
export function parseSearchTerms(query: string): SearchTerms[] {
  // A house number would be read as a ZIP code.
  const words = toSearchWords(query.replace(STREET_LINE_PATTERN, ''));
  if (words.length === 0) return [];

  const zipCode = words.findLast((word) => ZIP_CODE_PATTERN.test(word));
  if (zipCode) return [buildSearchTerms([zipCode], false)];

  const fallbacks = listSuffixIndexes(words)
    .map((index) => buildSearchTerms(words.slice(index), true))
    .filter(({ nameKey }) => nameKey.length >= MIN_FALLBACK_NAME_LENGTH);
  return [buildSearchTerms(words, false), ...fallbacks];
}
