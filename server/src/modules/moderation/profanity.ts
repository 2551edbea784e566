import englishTerms from 'naughty-words/en.json' with { type: 'json' };
import spanishTerms from 'naughty-words/es.json' with { type: 'json' };
import {
  DataSet,
  RegExpMatcher,
  englishDataset,
  englishRecommendedTransformers,
  type EnglishProfaneWord,
} from 'obscenity';
import { ADDITIONAL_TERMS, AMBIGUOUS_STEMS, ORDINARY_TERMS } from './profanityTerms.ts';

/** Removes accents and case. "ñ" stays distinct from "n", because "cono" is a traffic cone. */
function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('ñ', 'ny')
    .normalize('NFD')
    .replace(/[\p{Mark}\p{Format}]/gu, '')
    .replace(/\s+/g, ' ');
}

/** Matches inside words too, and through digits, look-alike characters and repeated letters. */
const stemMatcher = new RegExpMatcher({
  ...new DataSet<{ originalWord: EnglishProfaneWord }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => AMBIGUOUS_STEMS.has(metadata?.originalWord ?? ''))
    // Fu is a surname, and a floor can be heavily trafficked.
    .addPhrase((phrase) => phrase.addWhitelistedTerm('fu').addWhitelistedTerm('traffick'))
    .build(),
  ...englishRecommendedTransformers,
});

const blockedTerms = [...englishTerms, ...spanishTerms, ...ADDITIONAL_TERMS]
  .map(foldText)
  .filter((term) => !ORDINARY_TERMS.has(term));

/** Matches whole words and their plurals. */
const wordPattern = new RegExp(`\\b(?:${blockedTerms.join('|')})s?\\b`);

/** Reports whether `text` has a slur or a sexual term, in English or Spanish. */
export function containsProfanity(text: string): boolean {
  const foldedText = foldText(text);
  return stemMatcher.hasMatch(foldedText) || wordPattern.test(foldedText);
}
