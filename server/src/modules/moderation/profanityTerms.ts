// Adjustments to the obscenity and naughty-words lists. Terms are lowercase, without accents.

function splitTerms(...lines: string[]): string[] {
  return lines.flatMap((line) => line.split(', '));
}

/** obscenity stems that occur inside ordinary words: ballcock, retardant, cumpleaños, Dickson. */
export const AMBIGUOUS_STEMS = new Set(
  splitTerms(
    'abeed, abo, anal, anus, arse, ass, bastard, bitch, boob, boonga, chink, cock, cuck, cum, dick',
    'double penetration, dyke, fag, felch, hooker, kike, lubejob, negro, orgy, penis, piss, prick',
    'bestiality, porn, vagina',
    'pussy, rape, retard, scat, semen, sex, shit, slut, spastic, tit, tranny, turd, twat, wank',
  ),
);

/** naughty-words entries that are allowed. */
export const ORDINARY_TERMS = new Set(
  splitTerms(
    // Tools, materials and cleaning work: butt joint, pipe nipple, concrete vibrator, martillo.
    'bareback, bastard, bung hole, bunghole, butt, cock, cornhole, fecal, hard core, hardcore',
    'humping, jack off, nipple, nipples, pegging, scat, shrimping, skeet, snatch, spic, strap on',
    'throating, vibrator, asno, caca, concha, maciza, martillo, orina, pinche, pis',
    // Everyday words and phrases.
    'big black, domination, escort, girl on, how to kill, huge fat, jelly donut, negro, snowballing',
    'suck, sucks, taste my, tied up, tight white, tongue in a, white power, xx, xxx, sexual',
    'asesinato, drogas, heroina, infierno, maldito, racista, trio',
    // Names of people and places.
    'coon, coons, cumming, dick, guro, hooker, kike, lolita, mong, poon, quim, santorum, shota',
  ),
);

/** Terms that both lists lack, mostly Latin American. */
export const ADDITIONAL_TERMS = splitTerms(
  'cocksucker, dickhead, gook, retard, retarded, suck my cock, suck my dick',
  'cabrona, cabrones, chinga tu madre, chingada, chingar, conchatumadre, culero, hijueputa, joto',
  'malparido, mamaguevo, maricones, mayate, negrata, pendeja, pornografia, puto, sudaca',
);
