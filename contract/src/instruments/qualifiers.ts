import type { Clef, Key } from './readings.ts';

// The words around an instrument's name, spelled as in aliases.ts.

export const ORDINALS = [
  'first premier premiere premiers premieres erste erster erstes eerste primero primera primer primeros primeras primo prima primi primus',
  'second seconde seconds secondes deuxieme deuxiemes zweite zweiter zweites tweede segundo segunda segundos segundas secondo seconda secondi secundo secunda secundus',
  'third troisieme troisiemes dritte dritter drittes derde tercero tercera tercer terceros terceras terzo terza terzi tertia',
  'fourth quatrieme vierte vierter viertes vierde cuarto cuarta quarto quarta',
  'fifth cinquieme funfte vijfde quinto quinta',
];

export const NUMBER_WORDS = ['one', 'two', 'three', 'four'];

export const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii'];

/** A lone B is German for B♭: no band instrument is pitched in B natural. */
export const KEYS: Record<Key, string> = {
  C: 'c do ut',
  Db: 'dflat reb',
  D: 'd re',
  Eb: 'eb eeb eflat es mib mibemol mibemolle',
  E: 'e mi',
  F: 'f fa',
  G: 'g sol',
  A: 'a la',
  Bb: 'bb bbb bflat b bes sib sibemol sibemolle',
};

export const CLEFS: Record<Clef, string> = {
  treble: `tc trebleclef treble gclef cledesol clefdesol clesol clefsol violinschlussel violinschluessel vioolsleutel solsleutel gsleutel clavedesol clavesol chiavediviolino chiavedisol`,
  bass: `bc bassclef fclef cledefa clefdefa clefa cleffa bassschlussel bassschluessel bassleutel fasleutel fsleutel clavedefa clavefa chiavedibasso chiavedifa`,
  tenor: 'tenorclef cledut clefdut tenorschlussel tenorsleutel clavededo chiaveditenore',
};

export const SMALL_WORDS = {
  solo: 'solo soli solista soliste principal principale pral',
  and: 'and et und u y ed or ou oder of o doubling dbl opt optional',
  to: 'to bis tot tm',
  in: 'in en',
  /** Says nothing more about the part. */
  filler: `part partition partie parte stimme partij particella tutti ripieno rip divisi div
    copy copie kopie copia scan condensed marked bowed bowings corrected revised`,
  /** The number that follows counts something other than parts. */
  counter: `no nr n num op opus mvt mvmt mov movt movement mouvement movimiento movimento satz teil deel dl act acte akt atto vol book page p pag seite blz version ver rev`,
  /** The instruments that follow are the piece's scoring. */
  for: 'for pour fur fuer voor para per with avec mit met con without sans ohne zonder sin senza',
  /** An instrument after one of these is part of a phrase, as in "Sound the Trumpet". */
  article: 'the le les el lo los las il der die das den het de du des del della that my',
  /** Instruments next to one of these belong to the title. */
  genre: `concerto concerti concertino concierto konzert concert sonata sonate sonatina sonatine suite voluntary tune duet duo trio quartet quartett quatuor quintet quintett quintette sextet octet ensemble feature`,
  /** These only seem to name a part: well-known titles, Strauss's catalogue, a section leader. */
  word: 'magicflute fluteenchantee flautamagica flautomagico gabrielsoboe tubamirum 76trombones seventysixtrombones trv chefdepupitre',
} as const;
